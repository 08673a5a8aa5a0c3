import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@constants/theme";
import { stepQuantity } from "@domain/quantity/arithmetic";
import { formatQuantity, formatUnit } from "@domain/quantity/formatAmount";
import { parseQuantity } from "@domain/quantity/parseQuantity";
import { DEFAULT_AMOUNT, type Unit, UNITS } from "@domain/quantity/types";
import { useDecimalSeparator } from "@hooks/useDecimalSeparator";

import { IconButton } from "../buttons/IconButton";
import { FormSection } from "../forms/FormSection";
import { SegmentedControl } from "../forms/SegmentedControl";
import { TextField } from "../forms/TextField";
import { AppText } from "../typography/AppText";

const UNIT_OPTIONS = UNITS.map((unit) => ({
  value: unit,
  label: formatUnit(unit),
}));

type AmountFieldProps = {
  quantityText: string;
  unit: Unit;
  error: string | undefined;
  onChange: (fields: { quantityText: string } | { unit: Unit }) => void;
};

export function AmountField({
  quantityText,
  unit,
  error,
  onChange,
}: AmountFieldProps): ReactElement {
  const decimalSeparator = useDecimalSeparator();

  function handleStep(direction: 1 | -1): void {
    const quantity = parseQuantity(quantityText, decimalSeparator);
    const nextQuantity = quantity.ok
      ? stepQuantity({ quantity: quantity.value, unit }, direction)
      : DEFAULT_AMOUNT.quantity;
    onChange({ quantityText: formatQuantity(nextQuantity, decimalSeparator) });
  }

  return (
    <View style={styles.field}>
      <FormSection error={error}>
        <View style={styles.row}>
          <AppText variant="label" color="mutedText" style={styles.label}>
            Quantity
          </AppText>
          <View style={styles.stepper}>
            <IconButton
              icon="minus"
              label="Decrease quantity"
              onPress={() => handleStep(-1)}
            />
            <TextField
              aria-label="Quantity"
              inputMode="decimal"
              selectTextOnFocus
              value={quantityText}
              hasError={error !== undefined}
              onChangeText={(text) => onChange({ quantityText: text })}
              style={styles.input}
            />
            <IconButton
              icon="plus"
              label="Increase quantity"
              onPress={() => handleStep(1)}
            />
          </View>
        </View>
      </FormSection>
      <SegmentedControl
        label="Unit"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(value) => onChange({ unit: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  label: { flexGrow: 4, paddingLeft: spacing.xs },
  stepper: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  input: {
    flex: 1,
    width: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    textAlign: "center",
  },
});
