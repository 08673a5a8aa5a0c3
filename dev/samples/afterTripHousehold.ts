import type { Household, SampleItem } from "./loadHousehold";

export const WEEKLY_TRIP_ITEMS: SampleItem[] = [
  { name: "Stamps" },
  { name: "Kitchen roll", unit: "pack" },
  { name: "Shampoo", storeName: "Market" },
  { name: "Olive oil", quantity: 500, unit: "ml", storeName: "Market" },
  { name: "Rice", quantity: 1, unit: "kg", storeName: "Market" },
  { name: "Spaghetti", quantity: 2, unit: "pack", storeName: "Market" },
  { name: "Bagels", quantity: 5, storeName: "Bakery" },
  { name: "Baguette", storeName: "Bakery" },
  { name: "Peanut butter", storeName: "Market" },
  { name: "Garlic", quantity: 2, storeName: "Market" },
  { name: "Onions", quantity: 1, unit: "kg", storeName: "Market" },
  { name: "Potatoes", quantity: 2.5, unit: "kg", storeName: "Market" },
  { name: "Carrots", quantity: 6, storeName: "Market" },
  { name: "Broccoli", storeName: "Market" },
  { name: "Salmon", quantity: 300, unit: "g", storeName: "Market" },
  { name: "Orange juice", quantity: 1.5, unit: "l", storeName: "Market" },
  { name: "Croissants", quantity: 4, storeName: "Bakery" },
  { name: "Apples", quantity: 6, storeName: "Market" },
  { name: "Cheddar", quantity: 250, unit: "g", storeName: "Market" },
  { name: "Hummus", storeName: "Market" },
  { name: "Sourdough bread", storeName: "Bakery" },
  { name: "Coffee", unit: "pack", storeName: "Market" },
  { name: "Bananas", quantity: 6, storeName: "Market" },
  { name: "Eggs", quantity: 10, storeName: "Market" },
  { name: "Milk", quantity: 2, unit: "l", storeName: "Market" },
];

export function createAfterTripHousehold(): Household {
  const doneItems = WEEKLY_TRIP_ITEMS.map((item) => ({
    ...item,
    checked: true,
  }));
  return {
    storeNames: ["Bakery", "Market"],
    lists: [{ name: "Last week", items: doneItems }, { name: "Weekend" }],
    history: WEEKLY_TRIP_ITEMS,
  };
}
