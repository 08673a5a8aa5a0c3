import { createItemDraft } from "../items/item";
import { LIST_FULL_MESSAGE } from "../items/duplicates";
import { planAdditions } from "../items/planAdditions";
import type { ShoppingList } from "../lists/types";
import type { StoreIndex } from "../stores/storeIndex";
import type { PastedItem, PreviewRow } from "./types";

type ItemRow = Extract<PreviewRow, { kind: "item" }>;

export function getAddableRows(rows: PreviewRow[]): ItemRow[] {
  return rows
    .filter((row) => row.kind === "item")
    .filter((row) => row.isIncluded && row.error === undefined);
}

export function isFlaggedLine(row: PreviewRow): boolean {
  return row.kind !== "heading" && row.error !== undefined;
}

/** A dry run of the addition, because a duplicate that merges needs no row. */
function canAddItems(
  items: PastedItem[],
  list: ShoppingList,
  storeIndex: StoreIndex,
): boolean {
  let idCount = 0;
  const context = {
    now: 0,
    nonce: "00000000",
    authorId: "",
    createId: () => String((idCount += 1)),
  };
  const drafts = items.map(({ name, amount, isDone }) => ({
    ...createItemDraft({ name, ...amount }),
    checked: isDone,
  }));
  return planAdditions(list, drafts, storeIndex, context).ok;
}

/** Flags the first of `rows` that does not fit into `list`, and all item rows after it. */
export function flagRowsPastItemLimit(
  rows: PreviewRow[],
  list: ShoppingList,
  storeIndex: StoreIndex,
): PreviewRow[] {
  const addableRows = getAddableRows(rows);
  const items = addableRows.map((row) => row.item);
  if (canAddItems(items, list, storeIndex)) return rows;

  // Binary search for the longest prefix of `items` that fits.
  let fittingCount = 0;
  let excessiveCount = items.length;
  while (excessiveCount - fittingCount > 1) {
    const count = Math.floor((fittingCount + excessiveCount) / 2);
    if (canAddItems(items.slice(0, count), list, storeIndex))
      fittingCount = count;
    else excessiveCount = count;
  }
  const excessRows = new Set<PreviewRow>(addableRows.slice(fittingCount));
  return rows.map((row) =>
    excessRows.has(row) ? { ...row, error: LIST_FULL_MESSAGE } : row,
  );
}

/** Returns the flagged lines of `rows`, with their headings and the labels, which include a table's header. */
export function formatFlaggedText(rows: PreviewRow[]): string {
  const lines: string[] = [];
  let headingText = "";
  for (const row of rows) {
    if (row.kind === "heading") headingText = row.text;
    else if (row.kind === "label") lines.push(row.text);
    else if (isFlaggedLine(row)) {
      lines.push(headingText, row.text);
      headingText = "";
    }
  }
  return lines.filter((line) => line !== "").join("\n");
}
