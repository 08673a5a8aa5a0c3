import { buildContext, LIST_ID } from "@test/builders";

import { EMPTY_HISTORY, recordItemUses } from "./history";
import { recordPurchases } from "./purchases";

/** Adds 2 lemons, then checks off `quantity` of them `delayMs` later. */
function readRememberedQuantity(quantity: number, delayMs: number) {
  const context = { ...buildContext(), now: Date.UTC(2027, 0, 1) };
  const name = "Lemons";
  const history = recordItemUses(
    EMPTY_HISTORY,
    [{ name, amount: { quantity: 2, unit: "pcs" } }],
    context,
  );
  const checkedAt = context.now + delayMs;
  return recordPurchases(
    history,
    [{ name, listId: LIST_ID, quantity, unit: "pcs", checkedAt }],
    context,
  ).entries[0]?.lastQuantity;
}

test("a merged row is remembered with the quantity bought", () => {
  expect(readRememberedQuantity(5, 1000)).toBe(5);
});

test("buying a row with the default amount keeps the remembered quantity", () => {
  expect(readRememberedQuantity(1, 1000)).toBe(2);
});

test("a quantity added after the purchase is kept", () => {
  expect(readRememberedQuantity(5, -1000)).toBe(2);
});
