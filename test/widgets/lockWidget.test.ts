import { LockWidget } from "@services/widgets/LockWidget";

import { buildItem } from "../builders";
import { buildNumberedItems, buildSnapshot } from "./builders";
import { renderLockWidget, renderWidget } from "./renderWidget";

const NO_LIST = { texts: ["No list"], doneFraction: 0, url: "punnet://" };

const weeklySnapshot = buildSnapshot([
  buildItem("Milk", { checked: true }),
  ...buildNumberedItems(3),
]);

test("one done item of four shows 1/4 and a quarter ring", () => {
  expect(renderLockWidget(weeklySnapshot)).toMatchObject({
    texts: ["1/4"],
    doneFraction: 0.25,
  });
});

test("an empty list shows 0/0 and an empty ring", () => {
  expect(renderLockWidget(buildSnapshot([]))).toMatchObject({
    texts: ["0/0"],
    doneFraction: 0,
  });
});

test("a list with only done items shows a full ring", () => {
  const snapshot = buildSnapshot(buildNumberedItems(3, { checked: true }));

  expect(renderLockWidget(snapshot)).toMatchObject({
    texts: ["3/3"],
    doneFraction: 1,
  });
});

test("a tap opens the list", () => {
  expect(renderLockWidget(weeklySnapshot).url).toBe("punnet://lists/list");
});

test("the accessibility label names the list and its progress", () => {
  expect(renderLockWidget(weeklySnapshot).accessibilityLabel).toBe(
    "Weekly, 1 of 4 done",
  );
});

test("a null snapshot shows No list", () => {
  expect(renderLockWidget(null)).toMatchObject(NO_LIST);
});

test("empty props show No list", () => {
  expect(
    renderWidget(LockWidget, {}, { widgetFamily: "accessoryCircular" }),
  ).toMatchObject(NO_LIST);
});
