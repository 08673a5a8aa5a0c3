import type { ReactElement } from "react";
import { View } from "react-native";

import { LIST_ICONS } from "@constants/listIcons";
import { radii } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { FormSection } from "../forms/FormSection";
import { OptionGrid } from "../forms/OptionGrid";
import { Icon } from "../media/Icon";

type ListIconPickerProps = {
  value: string;
  onChange: (iconKey: string) => void;
};

export function ListIconPicker({
  value,
  onChange,
}: ListIconPickerProps): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <FormSection label="Icon">
      <OptionGrid
        label="Icon"
        options={LIST_ICONS}
        selectedIndex={LIST_ICONS.findIndex((icon) => icon.key === value)}
        onSelect={(icon) => onChange(icon.key)}
        renderOption={(icon, isSelected) => (
          <View style={[styles.option, isSelected && styles.selectedOption]}>
            <Icon name={icon.glyph} color={isSelected ? "primary" : "text"} />
          </View>
        )}
      />
    </FormSection>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  option: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedOption: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
