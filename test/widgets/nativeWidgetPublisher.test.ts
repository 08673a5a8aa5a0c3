import type { WidgetSnapshot } from "@domain/widgets/types";
import { createNativeWidgetPublisher } from "@services/widgets/nativeWidgetPublisher";

import { buildItem } from "../builders";
import { buildSnapshot } from "./builders";
import { renderWidget } from "./renderWidget";

const mockWidgetsByName = new Map<string, { layout: string; props: object }>();

jest.mock("expo-widgets", () => ({
  createWidget: (name: string, layout: string) => ({
    updateSnapshot: (props: object) =>
      mockWidgetsByName.set(name, { layout, props }),
  }),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ decimalSeparator: "," }],
}));

const flourSnapshot = buildSnapshot([
  buildItem("Flour", { quantity: 1.5, unit: "kg" }),
]);

function getLeafValues(value: unknown): unknown[] {
  return typeof value === "object" && value !== null
    ? Object.values(value).flatMap(getLeafValues)
    : [value];
}

function publishToWidget(name: string, snapshot: WidgetSnapshot | null) {
  mockWidgetsByName.clear();
  createNativeWidgetPublisher().publishSnapshot(snapshot);
  return mockWidgetsByName.get(name)!;
}

test("the home widget gets the items, with the locale's decimal separator", () => {
  const { layout, props } = publishToWidget("HomeWidget", flourSnapshot);

  const { texts } = renderWidget(layout, props, {
    widgetFamily: "systemLarge",
  });

  expect(texts).toEqual(["Weekly", "1 left", "No store", "Flour", "1,5 kg"]);
});

test("the lock widget gets the progress", () => {
  const { layout, props } = publishToWidget("LockWidget", flourSnapshot);

  expect(renderWidget(layout, props, {}).texts).toEqual(["0/1"]);
});

describe.each(["HomeWidget", "LockWidget"])("%s", (name) => {
  test.each([
    ["an item without a store", flourSnapshot],
    ["an empty list", buildSnapshot([])],
    ["no list", null],
  ])("the props for %s hold no null or undefined", (_, snapshot) => {
    const values = getLeafValues(publishToWidget(name, snapshot).props);

    expect(values).not.toContain(null);
    expect(values).not.toContain(undefined);
  });
});
