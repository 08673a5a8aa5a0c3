import { BARCODES } from "../products/cannedReplies";
import type { Household, SampleItem } from "./loadHousehold";

function createItems(
  storeName: string | undefined,
  names: string[],
  checked = false,
): SampleItem[] {
  return names.map((name) => ({ name, storeName, checked }));
}

export function createTypicalHousehold(): Household {
  const weeklyItems: SampleItem[] = [
    { name: "Milk", quantity: 2, unit: "l", storeName: "Market" },
    {
      name: "Avocados",
      quantity: 3,
      note: "Ripe ones, for tonight",
      storeName: "Market",
    },
    {
      name: "Oat granola",
      storeName: "Market",
      barcode: BARCODES.granola,
      productId: BARCODES.granola,
    },
    { name: "Tomatoes", quantity: 500, unit: "g", storeName: "Market" },
    { name: "Sourdough bread", storeName: "Bakery" },
    { name: "Croissants", quantity: 4, storeName: "Bakery" },
    { name: "Freezer labels", unit: "pack" },
    { name: "Bananas", quantity: 6, storeName: "Market", checked: true },
    ...createItems("Market", ["Butter", "Coffee", "Spinach", "Lemons"], true),
  ];
  return {
    storeNames: ["Market", "Bakery", "Corner shop", "Butcher", "Chemist"],
    lists: [
      { name: "Weekly shop", icon: "basket", items: weeklyItems },
      {
        name: "Saturday barbecue",
        icon: "barbecue",
        items: [
          ...createItems("Butcher", ["Sausages", "Chicken thighs", "Burgers"]),
          ...createItems("Market", [
            "Corn on the cob",
            "Halloumi",
            "Peppers",
            "Watermelon",
          ]),
          ...createItems("Corner shop", ["Charcoal", "Ice"]),
          ...createItems("Market", ["Ketchup", "Napkins"], true),
        ],
      },
      {
        name: "Pharmacy",
        icon: "pharmacy",
        items: [
          ...createItems("Chemist", ["Plasters", "Sun cream"]),
          { name: "Soap", quantity: 2, storeName: "Chemist", checked: true },
        ],
      },
      {
        name: "Birthday cake",
        icon: "cake",
        items: createItems(
          "Corner shop",
          ["Flour", "Sugar", "Dark chocolate", "Candles"],
          true,
        ),
      },
      {
        name: "Hardware",
        icon: "tools",
        items: createItems(undefined, [
          "Light bulbs",
          "Batteries",
          "Wood glue",
          "Picture hooks",
        ]),
      },
    ],
    history: [
      ...weeklyItems,
      { name: "Eggplant", storeName: "Market" },
      {
        name: "Fresh egg noodles",
        quantity: 250,
        unit: "g",
        storeName: "Corner shop",
      },
      { name: "Eggs", quantity: 10, storeName: "Market" },
    ],
  };
}
