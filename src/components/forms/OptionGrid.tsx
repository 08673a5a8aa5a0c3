import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "../buttons/Touchable";

const COLUMN_COUNT = 6;
const CELL_PADDING = 3;

type OptionGridProps<Option> = {
  label: string;
  options: readonly Option[];
  selectedIndex: number;
  onSelect: (option: Option, index: number) => void;
  renderOption: (option: Option, isSelected: boolean) => ReactNode;
};

/** A single choice among square cells, six to a row. */
export function OptionGrid<Option extends { label: string }>({
  label,
  options,
  selectedIndex,
  onSelect,
  renderOption,
}: OptionGridProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(option, index)}
          style={styles.cell}
        >
          <View style={styles.square}>
            {renderOption(option, index === selectedIndex)}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  // Just under an exact share, so that rounding never wraps the last column.
  cell: { width: `${99.9 / COLUMN_COUNT}%`, padding: CELL_PADDING },
  square: { width: "100%", aspectRatio: 1 },
});
