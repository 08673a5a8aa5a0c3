import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, sizes } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { Touchable } from "../buttons/Touchable";
import { AppText } from "../typography/AppText";

type SegmentedControlProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="label"
                color={isSelected ? "text" : "mutedText"}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.card,
    backgroundColor: colors.tile,
  },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card - 3,
  },
  selectedSegment: { backgroundColor: colors.selectedSegment },
}));
