import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, spacing } from "@constants/theme";
import type { Item } from "@domain/items/types";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { AppText } from "../typography/AppText";
import { ItemPicture } from "./ItemPicture";

type ItemSummaryProps = { item: Item; amountText: string };

/** An item's picture, name, note and amount, in one row. */
export function ItemSummary({
  item,
  amountText,
}: ItemSummaryProps): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.summary}>
      <View style={item.checked && styles.checkedPicture}>
        <ItemPicture name={item.name} />
      </View>
      <View style={styles.text}>
        <AppText
          weight="medium"
          color={item.checked ? "mutedText" : "text"}
          numberOfLines={3}
          style={item.checked && styles.checkedName}
        >
          {item.name}
        </AppText>
        {item.note !== null && (
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {item.note}
          </AppText>
        )}
      </View>
      {amountText !== "" && (
        <View style={styles.amountPill}>
          <AppText variant="label" style={styles.amount}>
            {amountText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  checkedPicture: { opacity: 0.55 },
  text: { flex: 1 },
  checkedName: { textDecorationLine: "line-through" },
  amountPill: {
    maxWidth: "36%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.tile,
  },
  amount: { textAlign: "center" },
}));
