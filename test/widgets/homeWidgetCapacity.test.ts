import fc from "fast-check";

import { buildItem } from "../builders";
import { buildNumberedItems, buildSnapshot } from "./builders";
import {
  findModifier,
  getChildren,
  HOME_WIDGET_FAMILIES,
  renderHomeWidget,
} from "./renderWidget";
import type { WidgetNode } from "./widgetRuntime";

function measureMinHeight(node: WidgetNode): number {
  const frame = findModifier(node, "frame");
  const frameHeight = frame?.height ?? frame?.minHeight;
  if (frameHeight) return Number(frameHeight);

  const childHeights = getChildren(node).map(measureMinHeight);
  const contentHeight =
    node.type === "VStackView"
      ? childHeights.reduce((sum, height) => sum + height)
      : Math.max(0, ...childHeights);
  return (
    contentHeight + 2 * Number(findModifier(node, "padding")?.vertical ?? 0)
  );
}

test.each([
  ["systemSmall", "+997 more"],
  ["systemMedium", "+993 more"],
  ["systemLarge", "+990 more"],
] as const)("%s ends 1,000 items with %s", (family, expectedText) => {
  const snapshot = buildSnapshot(buildNumberedItems(1000));

  expect(renderHomeWidget(snapshot, family).texts.at(-1)).toBe(expectedText);
});

test.each([
  ["systemSmall", 4],
  ["systemMedium", 8],
  ["systemLarge", 11],
] as const)("%s shows all of %i items", (family, itemCount) => {
  const snapshot = buildSnapshot(buildNumberedItems(itemCount));

  expect(renderHomeWidget(snapshot, family).dotColors).toHaveLength(itemCount);
});

test.each([
  ["systemSmall", 141],
  ["systemMedium", 141],
  ["systemLarge", 311],
] as const)("a full %s fits a height of %i points", (family, height) => {
  const { root } = renderHomeWidget(
    buildSnapshot(buildNumberedItems(20)),
    family,
  );

  expect(measureMinHeight(root)).toBeLessThanOrEqual(height);
});

test("a store header is omitted when none of its items fits", () => {
  const snapshot = buildSnapshot([
    buildItem("Milk", { storeId: "Market" }),
    buildItem("Oats", { storeId: "Market" }),
    ...buildNumberedItems(2, { storeId: "Bakery" }),
  ]);

  const { texts } = renderHomeWidget(snapshot, "systemSmall");

  expect(texts).toEqual(["Weekly", "4", "Market", "Milk", "Oats", "+2 more"]);
});

test("a group that continues in the second column repeats its header", () => {
  const snapshot = buildSnapshot(buildNumberedItems(5, { storeId: "Market" }));

  const { texts } = renderHomeWidget(snapshot, "systemMedium");

  expect(texts.slice(-3)).toEqual(["Item 4", "Market", "Item 5"]);
});

test.each(HOME_WIDGET_FAMILIES)(
  "the items of %s and +n more add up to the open items",
  (family) => {
    const storeIdArrays = fc.array(fc.constantFrom("Market", "Bakery", null), {
      maxLength: 16,
    });
    fc.assert(
      fc.property(storeIdArrays, (storeIds) => {
        const items = storeIds.map((storeId, index) =>
          buildItem(`Item ${index}`, { storeId }),
        );

        const { texts, dotColors } = renderHomeWidget(
          buildSnapshot(items),
          family,
        );
        const overflowCount = Number(
          texts.at(-1)?.match(/^\+(\d+) more$/)?.[1] ?? 0,
        );

        expect(dotColors.length + overflowCount).toBe(items.length);
      }),
      { seed: 1 },
    );
  },
);
