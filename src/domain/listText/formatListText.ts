import type { ItemDraft } from "../items/types";
import { formatAmount } from "../quantity/formatAmount";
import { DEFAULT_AMOUNT } from "../quantity/types";
import { NO_STORE_HEADING, quoteText, TITLE_PREFIX } from "./lineSyntax";
import { parseNoteLines } from "./parseNoteLines";
import type { PastedLine } from "./types";

type TextItem = Pick<ItemDraft, "name" | "quantity" | "unit" | "note"> & {
  checked: boolean;
};

/** The part of an `ItemGroup` that the text holds. */
export type TextGroup = {
  store: { name: string } | undefined;
  items: TextItem[];
};

/** "1.125" is 1125 on a phone with the other decimal separator, and "1.1250" is not. */
const AMBIGUOUS_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}/;

/** Whether `line`, below a title, parses as `isExpected` requires with both decimal separators. */
function isParsedAsExpected(
  line: string,
  isExpected: (line: PastedLine) => boolean,
): boolean {
  return [".", ","].every((decimalSeparator) =>
    parseNoteLines([`${TITLE_PREFIX}List`, line], decimalSeparator, []).some(
      isExpected,
    ),
  );
}

function isSameItem(line: PastedLine, item: TextItem): boolean {
  if (line.kind !== "item") return false;
  const { name, amount = DEFAULT_AMOUNT, note, isDone } = line.item;
  return (
    name === item.name &&
    amount.quantity === item.quantity &&
    amount.unit === item.unit &&
    note === item.note &&
    isDone === item.checked
  );
}

function formatItem(item: TextItem, decimalSeparator: string): string {
  const amount = formatAmount(item, decimalSeparator).replace(
    AMBIGUOUS_DECIMAL,
    (number) => `${number}0`,
  );
  const amountSuffix =
    amount && (item.unit === "pcs" ? ` ×${amount}` : `, ${amount}`);
  const formatLine = (name: string, note: string | null): string =>
    `${item.checked ? "✓" : "•"} ${name}${amountSuffix}${note === null ? "" : ` — ${note}`}`;

  const plainLine = formatLine(item.name, item.note);
  return isParsedAsExpected(plainLine, (line) => isSameItem(line, item))
    ? plainLine
    : formatLine(quoteText(item.name), item.note && quoteText(item.note));
}

function formatHeading(store: TextGroup["store"]): string {
  if (!store) return `${NO_STORE_HEADING}:`;
  const plainLine = `${store.name}:`;
  return isParsedAsExpected(
    plainLine,
    (line) => line.kind === "heading" && line.storeName === store.name,
  )
    ? plainLine
    : `${quoteText(store.name)}:`;
}

/** Formats a list for a chat. Text is quoted only where `parseListText` would otherwise misread it. */
export function formatListText(
  listName: string,
  groups: TextGroup[],
  decimalSeparator: string,
): string {
  const hasStores = groups.some((group) => group.store);
  const paragraphs = groups.map(({ store, items }) =>
    [
      ...(hasStores ? [formatHeading(store)] : []),
      ...items.map((item) => formatItem(item, decimalSeparator)),
    ].join("\n"),
  );
  return [`${TITLE_PREFIX}${listName}`, ...paragraphs].join("\n\n");
}
