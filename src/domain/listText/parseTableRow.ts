import { isUnit, parseAmount } from "../quantity/parseAmount";
import { createTypedItem, parseTypedItem } from "../quantity/parseTypedItem";
import type { Amount } from "../quantity/types";
import { createFailure, createSuccess, type Result } from "../result";
import { parseStoreText } from "./parseHeading";
import { attachNote } from "./parseItemText";
import { CHECKBOX_CELL, type ColumnRole, DONE_CELL } from "./tableColumns";
import type { PastedItem } from "./types";

const EMPTY_CELL = /^[-–—]?$/;

/** An undefined `role` is a column that items have no field for, such as a price. */
export type Column = { role: ColumnRole | undefined; header?: string };

/** A unit that the app lacks, as in "2 tins", becomes `note`. */
function parseAmountCells(
  quantityText: string,
  unitText: string,
  decimalSeparator: string,
): { amount?: Result<Amount>; note?: string } {
  if (EMPTY_CELL.test(quantityText))
    return isUnit(unitText) ? {} : { note: unitText };

  const text = `${quantityText} ${unitText}`.trim();
  const amount = parseAmount(text, decimalSeparator);
  if (amount) return { amount };

  const count = parseTypedItem(text, decimalSeparator);
  if (count.ok && count.value.amount && !isUnit(unitText))
    return {
      amount: createSuccess(count.value.amount),
      note: count.value.name,
    };
  return {
    amount: createFailure(
      `“${text}” isn't a quantity. Use a number, such as 2.`,
    ),
  };
}

/** Parses normalised `cells`. Those of an unknown column are kept in the note, after their header. */
export function parseTableRow(
  cells: string[],
  columns: Column[],
  decimalSeparator: string,
): Result<PastedItem> {
  const roles = cells.map((cell, index) => {
    const { role, header } = columns[index] ?? {};
    return !header && CHECKBOX_CELL.test(cell) ? "done" : role;
  });
  const getText = (role: ColumnRole): string =>
    cells
      .filter((cell, index) => cell !== "" && roles[index] === role)
      .join(", ");
  const otherCells = cells.flatMap((cell, index) => {
    if (roles[index] || cell === "") return [];
    const header = columns[index]?.header;
    return header ? `${header}: ${cell}` : cell;
  });

  const { amount, note } = parseAmountCells(
    getText("quantity"),
    getText("unit"),
    decimalSeparator,
  );
  const item = attachNote(
    amount
      ? createTypedItem(getText("name"), amount)
      : parseTypedItem(getText("name"), decimalSeparator),
    [note, getText("note"), ...otherCells].filter(Boolean).join(", "),
  );
  if (!item.ok) return item;

  const store = parseStoreText(getText("store"));
  if (!store.ok) return store;
  return createSuccess({
    ...item.value,
    storeName: store.value,
    isDone: DONE_CELL.test(getText("done")),
  });
}
