import { Children, type PropsWithChildren, type ReactElement } from "react";
import { View, type ViewStyle } from "react-native";

import { radii } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { Divider } from "./Divider";

/** A rounded group of rows with a divider between each pair. */
export function Card({
  dividerInset,
  children,
}: PropsWithChildren<{ dividerInset: number }>): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </View>
      ))}
    </View>
  );
}

/** Returns the corners that make the separate rows of a virtualised list read as one card. */
export function getCardRowCorners(
  isFirst: boolean,
  isLast: boolean,
): ViewStyle {
  const topRadius = isFirst ? radii.card : 0;
  const bottomRadius = isLast ? radii.card : 0;
  return {
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
}

const themedStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.card },
}));
