import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@components/typography/AppText";
import { NUTRIENT_LEVEL_COLORS, radii, spacing } from "@constants/theme";
import { formatNutrientValue } from "@domain/products/formatProduct";
import type {
  Nutrient,
  NutrientLevel,
  NutrientValue,
} from "@domain/products/types";
import { useDecimalSeparator } from "@hooks/useDecimalSeparator";

const NUTRIENT_LABELS: Record<Nutrient, string> = {
  "energy-kcal": "Energy",
  fat: "Fat",
  "saturated-fat": "Saturated fat",
  carbohydrates: "Carbohydrates",
  sugars: "Sugars",
  fiber: "Fibre",
  proteins: "Protein",
  salt: "Salt",
};

const LEVEL_LABELS: Record<NutrientLevel, string> = {
  low: "Low",
  moderate: "Medium",
  high: "High",
};

type NutrientRowProps = {
  nutrient: Nutrient;
  value: NutrientValue | undefined;
};

export function NutrientRow({
  nutrient,
  value,
}: NutrientRowProps): ReactElement {
  const decimalSeparator = useDecimalSeparator();
  const label = NUTRIENT_LABELS[nutrient];
  const amountText =
    value && formatNutrientValue(nutrient, value, decimalSeparator);
  const level = value?.level;
  const isIndented = nutrient === "saturated-fat" || nutrient === "sugars";
  const accessibilityLabel = [
    label,
    amountText ?? "not listed",
    level && LEVEL_LABELS[level],
  ]
    .filter(Boolean)
    .join(", ");
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      <AppText
        variant="label"
        weight="regular"
        color={isIndented ? "mutedText" : "text"}
        style={isIndented && styles.indentedLabel}
      >
        {label}
      </AppText>
      <View style={styles.value}>
        {level && (
          <>
            <View
              style={[
                styles.dot,
                { backgroundColor: NUTRIENT_LEVEL_COLORS[level] },
              ]}
            />
            <AppText variant="caption" color="mutedText">
              {LEVEL_LABELS[level]}
            </AppText>
          </>
        )}
        <AppText variant="label" style={styles.amount}>
          {amountText ?? "–"}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  indentedLabel: { paddingLeft: spacing.md },
  value: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginLeft: "auto",
  },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  amount: { minWidth: 64, textAlign: "right" },
});
