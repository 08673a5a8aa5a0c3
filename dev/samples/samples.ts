import {
  MAX_ITEM_COUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_LIST_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_STORE_NAME_LENGTH,
} from "@constants/limits";

import { createAfterTripHousehold } from "./afterTripHousehold";
import type { Household, SampleItem } from "./loadHousehold";
import { createTypicalHousehold } from "./typicalHousehold";

function createLongestNamesHousehold(): Household {
  const storeName = "Wholesale market on the old harbour road".padEnd(
    MAX_STORE_NAME_LENGTH,
    "s",
  );
  const unbrokenStoreName = "".padEnd(MAX_STORE_NAME_LENGTH, "W");
  const items: SampleItem[] = [
    {
      name: "Extra mature farmhouse cheddar with caramelised red onion and cracked peppercorn".padEnd(
        MAX_ITEM_NAME_LENGTH,
        "s",
      ),
      note: "".padEnd(
        MAX_NOTE_LENGTH,
        "Ask at the counter for the one in black wax. ",
      ),
      quantity: MAX_QUANTITY,
      unit: "pack",
      storeName,
    },
    {
      name: "Ex".padEnd(MAX_ITEM_NAME_LENGTH, "W"),
      quantity: 1.125,
      unit: "kg",
      storeName: unbrokenStoreName,
    },
  ];
  return {
    storeNames: [storeName, unbrokenStoreName],
    lists: [
      {
        name: "Everything for the long weekend at the lake with the cousins".padEnd(
          MAX_LIST_NAME_LENGTH,
          "!",
        ),
        items,
      },
      { name: "".padEnd(MAX_LIST_NAME_LENGTH, "W") },
    ],
    history: items,
  };
}

function createFullListHousehold(): Household {
  const storeNames = ["Market", "Bakery", "Corner shop", "Butcher", "Chemist"];
  const items = Array.from({ length: MAX_ITEM_COUNT }, (_, index) => ({
    name: `Item ${index + 1}`,
    storeName:
      storeNames[Math.floor((index * storeNames.length) / MAX_ITEM_COUNT)],
  }));
  return { storeNames, lists: [{ name: "Full list", items }] };
}

export const SAMPLES = [
  {
    key: "1",
    label: "a typical household",
    createHousehold: createTypicalHousehold,
  },
  {
    key: "trip",
    label: "a finished weekly trip",
    createHousehold: createAfterTripHousehold,
  },
  {
    key: "longest",
    label: "the longest names",
    createHousehold: createLongestNamesHousehold,
  },
  {
    key: "full",
    label: "a list of 1,000 items",
    createHousehold: createFullListHousehold,
  },
];
