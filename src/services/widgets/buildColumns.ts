import { getStoreColor } from "@constants/theme";
import { formatAmount } from "@domain/quantity/formatAmount";
import type { WidgetItem } from "@domain/widgets/types";

import type { HomeWidgetSize } from "./homeWidgetSizes";
import type { WidgetRow } from "./types";

/** Returns at most `rowCount` rows. The first is a store header, and the last is an item. */
function buildRows(
  items: WidgetItem[],
  rowCount: number,
  decimalSeparator: string,
): WidgetRow[] {
  const rows = items.flatMap((item, index): WidgetRow[] => {
    const itemRow: WidgetRow = {
      kind: "item",
      text: item.name,
      amountText: formatAmount(item.amount, decimalSeparator),
      color: getStoreColor(item.colorIndex ?? undefined),
    };
    return item.storeName === items[index - 1]?.storeName
      ? [itemRow]
      : [{ kind: "store", text: item.storeName ?? "No store" }, itemRow];
  });
  return truncateRows(rows, rowCount);
}

function truncateRows(rows: WidgetRow[], rowCount: number): WidgetRow[] {
  const endsWithHeader = rows[rowCount - 1]?.kind === "store";
  return rows.slice(0, endsWithHeader ? rowCount - 1 : rowCount);
}

function countItems(columns: WidgetRow[][]): number {
  return columns.flat().filter((row) => row.kind === "item").length;
}

/** Fills the columns with `items`. If fewer than `openCount` fit, the last row is "+n more". */
export function buildColumns(
  items: WidgetItem[],
  openCount: number,
  { columnCount, rowCount }: HomeWidgetSize,
  decimalSeparator: string,
): WidgetRow[][] {
  const columns: WidgetRow[][] = [];
  while (columns.length < columnCount && countItems(columns) < items.length) {
    const remainingItems = items.slice(countItems(columns));
    columns.push(buildRows(remainingItems, rowCount, decimalSeparator));
  }
  if (countItems(columns) === openCount) return columns;

  const lastColumn = truncateRows(columns.pop() ?? [], rowCount - 1);
  const overflowCount = openCount - countItems([...columns, lastColumn]);
  return [
    ...columns,
    [...lastColumn, { kind: "overflow", text: `+${overflowCount} more` }],
  ];
}
