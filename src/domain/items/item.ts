import { DEFAULT_AMOUNT } from "../quantity/types";
import {
  createRecord,
  pickChangedFields,
  stampFields,
} from "../records/editRecord";
import type { EditContext } from "../records/types";
import { formatCount } from "../text/formatCount";
import type { Item, ItemDraft, ItemFields } from "./types";

/** Each pair is stamped together, so that a merge never combines halves of two edits. */
const COUPLED_FIELDS = [
  ["quantity", "unit"],
  ["checked", "checkedAt"],
  ["barcode", "productId"],
] as const;

export function createItemDraft(
  fields: Partial<ItemDraft> & { name: string },
): ItemDraft {
  return {
    name: fields.name,
    quantity: fields.quantity ?? DEFAULT_AMOUNT.quantity,
    unit: fields.unit ?? DEFAULT_AMOUNT.unit,
    storeId: fields.storeId ?? null,
    note: fields.note ?? null,
    barcode: fields.barcode ?? null,
    productId: fields.productId ?? null,
  };
}

export function getItemFields(item: Item): ItemFields {
  const { checked, checkedAt, sortIndex } = item;
  return { ...createItemDraft(item), checked, checkedAt, sortIndex };
}

export function createItem(
  listId: string,
  fields: ItemFields,
  context: EditContext,
): Item {
  return {
    ...createRecord({ ...fields, modifiedBy: context.authorId }, context),
    listId,
  };
}

/** Stamps the `fields` that differ, their coupled fields and `modifiedBy`. */
export function editItem(
  item: Item,
  fields: Partial<ItemFields>,
  context: EditContext,
): Item {
  let changedFields = pickChangedFields(item, fields);
  if (Object.keys(changedFields).length === 0) return item;

  for (const [first, second] of COUPLED_FIELDS) {
    if (first in changedFields || second in changedFields) {
      changedFields = {
        [first]: item[first],
        [second]: item[second],
        ...changedFields,
      };
    }
  }
  return stampFields(
    item,
    { ...changedFields, modifiedBy: context.authorId },
    context,
  );
}

/** Returns the name of a single item, else a count such as "3 items". */
export function describeItems(items: Item[]): string {
  const [item] = items;
  return item && items.length === 1
    ? item.name
    : formatCount(items.length, "item");
}
