import type { ReactElement } from "react";
import { View } from "react-native";

import { CHECK_ROW_INSET, CheckRow } from "@components/forms/CheckRow";
import { OptionRow } from "@components/forms/OptionRow";
import { ItemSummary } from "@components/items/ItemSummary";
import { getCardRowCorners } from "@components/layout/Card";
import { Divider } from "@components/layout/Divider";
import { Icon } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { radii, sizes, spacing } from "@constants/theme";
import type { PreviewRow } from "@domain/listText/types";
import { formatAmount } from "@domain/quantity/formatAmount";
import { DEFAULT_AMOUNT } from "@domain/quantity/types";
import { useDecimalSeparator } from "@hooks/useDecimalSeparator";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

type PreviewRowViewProps = {
  row: PreviewRow;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (row: PreviewRow) => void;
};

function describeHeading(isIncluded: boolean, isNewStore: boolean): string {
  if (!isIncluded) return "Heading. Check to make it a store.";
  return isNewStore ? "New store" : "Store";
}

export function PreviewRowView({
  row,
  isFirst,
  isLast,
  onToggle,
}: PreviewRowViewProps): ReactElement {
  const styles = useStyles(themedStyles);
  const decimalSeparator = useDecimalSeparator();
  const toggleRow = (): void => onToggle(row);

  function renderContent(): ReactElement {
    switch (row.kind) {
      case "item": {
        const { name, note, amount, isDone } = row.item;
        const amountText = formatAmount(
          amount ?? DEFAULT_AMOUNT,
          decimalSeparator,
        );
        return (
          <CheckRow
            aria-label={name}
            accessibilityValue={{
              text: [amountText, note, isDone && "already done"]
                .filter(Boolean)
                .join(", "),
            }}
            isChecked={row.isIncluded}
            onPress={toggleRow}
          >
            <ItemSummary
              item={{ name, note, checked: isDone }}
              amountText={amountText}
            />
          </CheckRow>
        );
      }
      case "heading":
        return row.storeName === null ? (
          <AppText role="heading" weight="bold" style={styles.noStore}>
            No store
          </AppText>
        ) : (
          <OptionRow
            label={row.storeName}
            caption={describeHeading(row.isIncluded, row.isNewStore)}
            isBold
            isChecked={row.isIncluded}
            onChange={toggleRow}
          />
        );
      case "label":
        return (
          <OptionRow
            label={row.text}
            caption={
              row.canBeItem ? "Title. Check to make it an item." : "Not an item"
            }
            isChecked={false}
            disabled={!row.canBeItem}
            onChange={toggleRow}
          />
        );
      case "invalid":
        return (
          <View style={styles.invalid}>
            <Icon name="alert-outline" color="warningText" />
            <AppText
              weight="medium"
              numberOfLines={3}
              style={styles.invalidText}
            >
              {row.text}
            </AppText>
          </View>
        );
    }
  }

  const isHeading = row.kind === "heading";
  return (
    <View
      style={[
        styles.row,
        isHeading
          ? styles.heading
          : [styles.card, getCardRowCorners(isFirst, isLast)],
      ]}
    >
      {!isHeading && !isFirst && <Divider inset={CHECK_ROW_INSET} />}
      {renderContent()}
      {row.error !== undefined && (
        <View style={styles.error}>
          <AppText variant="caption" weight="medium">
            {row.error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  row: { marginHorizontal: spacing.lg },
  card: { backgroundColor: colors.card },
  heading: { marginTop: spacing.xs },
  noStore: { paddingVertical: spacing.md, paddingLeft: CHECK_ROW_INSET },
  invalid: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  invalidText: { flex: 1 },
  error: {
    marginLeft: CHECK_ROW_INSET,
    marginRight: 14,
    marginBottom: 10,
    padding: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
}));
