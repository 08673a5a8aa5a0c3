import { formatHomeWidgetProps } from "@services/widgets/formatWidgetProps";
import { HomeWidget } from "@services/widgets/HomeWidget";

import { buildItem } from "../builders";
import { buildNumberedItems, buildSnapshot } from "./builders";
import {
  findModifier,
  HOME_WIDGET_FAMILIES,
  renderHomeWidget,
  renderWidget,
} from "./renderWidget";

const [GREEN, ORANGE, GREY] = ["#2E9457", "#D66E12", "#7F8880"];

const weeklySnapshot = buildSnapshot([
  buildItem("Labels", { unit: "pack" }),
  buildItem("Bread", { storeId: "Bakery" }),
  buildItem("Rolls", { storeId: "Bakery", quantity: 4 }),
  buildItem("Milk", { storeId: "Market", quantity: 1.5, unit: "l" }),
  buildItem("Oats", { storeId: "Market" }),
  buildItem("Pears", { storeId: "Market" }),
  ...buildNumberedItems(2, { checked: true }),
]);

function findTextNode(text: string) {
  const { nodes } = renderHomeWidget(weeklySnapshot, "systemMedium");
  return nodes.find((node) => node.props.text === text)!;
}

test.each([
  ["systemSmall", "Weekly|6|Market|Milk|Oats|Pears|+3 more"],
  [
    "systemMedium",
    "Weekly|6 left|Market|Milk|1.5 L|Oats|Pears|Bakery|Bread|Rolls|4|No store|Labels|1 pack",
  ],
  [
    "systemLarge",
    "Weekly|6 left|Market|Milk|1.5 L|Oats|Pears|Bakery|Bread|Rolls|4|No store|Labels|1 pack",
  ],
] as const)("%s groups the open items by store", (family, expectedText) => {
  const { texts } = renderHomeWidget(weeklySnapshot, family);

  expect(texts.join("|")).toBe(expectedText);
});

test.each([
  ["systemSmall", [GREEN, GREEN, GREEN]],
  ["systemMedium", [GREEN, GREEN, GREEN, ORANGE, ORANGE, GREY]],
  ["systemLarge", [GREEN, GREEN, GREEN, ORANGE, ORANGE, GREY]],
] as const)(
  "%s marks items with their store's colour",
  (family, expectedColors) => {
    const { dotColors } = renderHomeWidget(weeklySnapshot, family);

    expect(dotColors).toEqual(expectedColors);
  },
);

test("the large widget's bar shows the progress", () => {
  expect(renderHomeWidget(weeklySnapshot, "systemLarge").doneFraction).toBe(
    0.25,
  );
});

test("an item's name is limited to one line", () => {
  const name = findTextNode("Milk");

  expect(findModifier(name, "lineLimit")?.limit).toBe(1);
});

test("an item's name is truncated before its amount", () => {
  const priorities = ["Milk", "1.5 L"].map(
    (text) => findModifier(findTextNode(text), "layoutPriority")?.priority,
  );

  expect(priorities).toEqual([0, 1]);
});

test.each([
  ["iOS 16", "#FFFFFF", undefined],
  ["iOS 17", "clear", { top: 16, bottom: 16, leading: 16, trailing: 16 }],
])("the content's background on %s is %s", (_, color, widgetContentMargins) => {
  const props = formatHomeWidgetProps(weeklySnapshot, ".");

  const { root } = renderWidget(HomeWidget, props, {
    widgetFamily: "systemSmall",
    widgetContentMargins,
  });

  expect(findModifier(root, "background")?.style).toMatchObject({ color });
});

describe.each(HOME_WIDGET_FAMILIES)("%s", (family) => {
  test("a tap opens the list", () => {
    expect(renderHomeWidget(weeklySnapshot, family).url).toBe(
      "punnet://lists/list",
    );
  });

  test.each([
    [
      "light",
      "#FFFFFF",
      { Weekly: "#1B6B47", Market: "#5F685F", Milk: "#18211B" },
    ],
    [
      "dark",
      "#1A231D",
      { Weekly: "#4CCB8E", Market: "#9FACA2", Milk: "#F2F1EA" },
    ],
  ] as const)(
    "the %s scheme has its theme's colours",
    (colorScheme, backgroundColor, colorsByText) => {
      const widget = renderHomeWidget(weeklySnapshot, family, colorScheme);

      expect(widget).toMatchObject({ backgroundColor, colorsByText });
    },
  );

  test("an empty list shows No items yet", () => {
    const { texts } = renderHomeWidget(buildSnapshot([]), family);

    expect(texts).toEqual(["Weekly", "No items yet", "Tap to add one"]);
  });

  test("a list with only done items shows All done", () => {
    const snapshot = buildSnapshot(buildNumberedItems(3, { checked: true }));

    const { texts } = renderHomeWidget(snapshot, family);

    expect(texts).toEqual(["Weekly", "All done", "3 items bought"]);
  });

  test("a null snapshot shows No list and links to Lists home", () => {
    expect(renderHomeWidget(null, family)).toMatchObject({
      texts: ["Punnet", "No list", "Tap to create one"],
      url: "punnet://",
    });
  });

  test("empty props show No list and link to Lists home", () => {
    expect(
      renderWidget(HomeWidget, {}, { widgetFamily: family }),
    ).toMatchObject({
      texts: ["No list"],
      backgroundColor: "white",
      url: "punnet://",
    });
  });
});
