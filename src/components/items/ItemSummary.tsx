import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, spacing, typography } from "@constants/theme";
import type { Item } from "@domain/items/types";
import type { ProductDetails } from "@domain/products/types";
import { useFontScale } from "@hooks/useFontScale";
import { useIsNarrowScreen } from "@hooks/useIsNarrowScreen";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { ProductCaption } from "../products/ProductCaption";
import { AppText } from "../typography/AppText";
import { ItemPicture } from "./ItemPicture";

const MIN_TEXT_WIDTH = 88;
/** The mean width of a letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.55;
const LARGE_NAME_FONT_SIZE = 20;
const LARGE_PICTURE_SIZE = 46;

export type ItemSummaryProps = {
  item: Pick<Item, "name" | "note" | "checked">;
  amountText: string;
  productDetails?: ProductDetails;
  isLarge?: boolean;
};

/** Estimates the width that keeps each word of `name` whole. The amount wraps below text that would get less. */
function getMinTextWidth(name: string, fontSize: number): number {
  const letterCount = Math.max(...name.split(" ").map((word) => word.length));
  const wordWidth = letterCount * fontSize * LETTER_WIDTH_RATIO;
  return Math.max(MIN_TEXT_WIDTH, wordWidth);
}

/** An item's picture, name, product, note and amount, in one row. */
export function ItemSummary({
  item,
  amountText,
  productDetails,
  isLarge,
}: ItemSummaryProps): ReactElement {
  const styles = useStyles(themedStyles);
  const fontScale = useFontScale();
  const hasLargeDetails = !useIsNarrowScreen() && isLarge;
  const nameFontSize = isLarge
    ? LARGE_NAME_FONT_SIZE
    : typography.body.fontSize;
  return (
    <View style={styles.summary}>
      <View style={item.checked && styles.checkedPicture}>
        <ItemPicture
          name={item.name}
          imageUrl={productDetails?.thumbnailUrl}
          size={hasLargeDetails ? LARGE_PICTURE_SIZE : undefined}
        />
      </View>
      <View style={styles.details}>
        <View
          style={[
            styles.text,
            { flexBasis: getMinTextWidth(item.name, nameFontSize) * fontScale },
          ]}
        >
          <AppText
            weight="medium"
            color={item.checked ? "mutedText" : "text"}
            numberOfLines={3}
            style={[
              isLarge && styles.largeName,
              item.checked && styles.checkedName,
            ]}
          >
            {item.name}
          </AppText>
          {productDetails && <ProductCaption details={productDetails} />}
          {item.note !== null && (
            <AppText variant="caption" color="mutedText" numberOfLines={2}>
              {item.note}
            </AppText>
          )}
        </View>
        {amountText !== "" && (
          <View
            style={[
              styles.amountPill,
              hasLargeDetails && styles.largeAmountPill,
            ]}
          >
            <AppText
              variant={hasLargeDetails ? "body" : "label"}
              weight="semibold"
              style={styles.amount}
            >
              {amountText}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  checkedPicture: { opacity: 0.55 },
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  largeName: { fontSize: LARGE_NAME_FONT_SIZE, lineHeight: 25 },
  checkedName: { textDecorationLine: "line-through" },
  amountPill: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.tile,
  },
  largeAmountPill: { paddingHorizontal: spacing.md, paddingVertical: 5 },
  amount: { textAlign: "center" },
}));
