import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FormSection } from "@components/forms/FormSection";
import { OptionGrid } from "@components/forms/OptionGrid";
import { Icon } from "@components/media/Icon";
import { radii, STORE_COLORS } from "@constants/theme";

type StoreColorPickerProps = {
  colorIndex: number;
  onChange: (colorIndex: number) => void;
};

export function StoreColorPicker({
  colorIndex,
  onChange,
}: StoreColorPickerProps): ReactElement {
  return (
    <FormSection label="Colour">
      <OptionGrid
        label="Colour"
        options={STORE_COLORS}
        selectedIndex={colorIndex}
        onSelect={(_color, index) => onChange(index)}
        renderOption={(color, isSelected) => (
          <View style={[styles.ring, isSelected && { borderColor: color.hex }]}>
            <View style={[styles.swatch, { backgroundColor: color.hex }]}>
              {isSelected && (
                <Icon name="check-bold" size={22} color="onStoreColor" />
              )}
            </View>
          </View>
        )}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  ring: {
    flex: 1,
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: "transparent",
  },
  swatch: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
