import { MAX_ITEM_NAME_LENGTH } from "@constants/limits";

/** Returns `productName`, shortened at a word and with an ellipsis when it exceeds an item name's limit. */
export function getItemName(productName: string): string {
  const codePoints = Array.from(productName);
  if (codePoints.length <= MAX_ITEM_NAME_LENGTH) return productName;

  const spaceIndex = codePoints.lastIndexOf(" ", MAX_ITEM_NAME_LENGTH - 1);
  const endIndex =
    spaceIndex > MAX_ITEM_NAME_LENGTH / 2
      ? spaceIndex
      : MAX_ITEM_NAME_LENGTH - 1;
  const prefix = codePoints.slice(0, endIndex).join("");
  return `${prefix.replace(/[\s,\-–]+$/, "")}…`;
}
