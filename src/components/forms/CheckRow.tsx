import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getStoreColor, sizes, spacing } from "@constants/theme";

import { Touchable, type TouchableProps } from "../buttons/Touchable";
import { CheckMark } from "./CheckMark";

/** The width of a CheckRow's check mark column, and so the inset of its divider. */
export const CHECK_ROW_INSET = 56;

type CheckRowProps = PropsWithChildren<
  Omit<TouchableProps, "children" | "style"> & {
    "aria-label": string;
    isChecked: boolean;
    /** The store colour of the unchecked mark. */
    colorIndex?: number;
    isLarge?: boolean;
  }
>;

/** A row that is a checkbox from edge to edge. */
export function CheckRow({
  isChecked,
  colorIndex,
  isLarge,
  children,
  ...touchableProps
}: CheckRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={[styles.row, isLarge && styles.largeRow]}
      {...touchableProps}
    >
      <View style={styles.mark}>
        <CheckMark
          isChecked={isChecked}
          isLarge={isLarge}
          outlineColor={getStoreColor(colorIndex)}
        />
      </View>
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: sizes.row },
  largeRow: { minHeight: 72 },
  mark: { alignItems: "center", width: CHECK_ROW_INSET },
  content: { flex: 1, paddingVertical: spacing.sm, paddingRight: 14 },
});
