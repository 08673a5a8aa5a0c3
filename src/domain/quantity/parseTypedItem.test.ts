import { parseTypedItem } from "./parseTypedItem";

test.each([
  ["2 kg potatoes", "potatoes", 2, "kg"],
  ["500g mince", "mince", 500, "g"],
  ["milk x2", "milk", 2, "pcs"],
  ["milk × 2", "milk", 2, "pcs"],
  ["milk 2x", "milk", 2, "pcs"],
  ["2x milk", "milk", 2, "pcs"],
  ["x2 milk", "milk", 2, "pcs"],
  ["x 2 milk", "milk", 2, "pcs"],
  ["3 - lemons", "lemons", 3, "pcs"],
  ["3- lemons", "lemons", 3, "pcs"],
  ["1.5 lt juice", "juice", 1.5, "l"],
  ["1,5 l juice", "juice", 1.5, "l"],
  ["potatoes 2kg", "potatoes", 2, "kg"],
  ["Lemons: 3", "Lemons", 3, "pcs"],
  ["6 eggs", "eggs", 6, "pcs"],
  ["2 lemons", "lemons", 2, "pcs"],
  ["2 packs of rice", "rice", 2, "pack"],
  ["½ kg carrots", "carrots", 0.5, "kg"],
  ["1½ kg carrots", "carrots", 1.5, "kg"],
  ["1 1/2 kg carrots", "carrots", 1.5, "kg"],
  ["half a kilo of carrots", "carrots", 0.5, "kg"],
  ["a dozen eggs", "eggs", 12, "pcs"],
  ["half a dozen eggs", "eggs", 6, "pcs"],
  ["three packs of rice", "rice", 3, "pack"],
  ["2 lb beef", "beef", 907, "g"],
  ["cheddar 8 oz", "cheddar", 227, "g"],
  ["25 lbs. rice", "rice", 11.34, "kg"],
  ["75cl wine", "wine", 750, "ml"],
  ["1,000 g flour", "flour", 1000, "g"],
  ["1 000 g flour", "flour", 1000, "g"],
  [" 2\u00A0KG  Potatoes ", "Potatoes", 2, "kg"],
  ["٢ خبز", "خبز", 2, "pcs"],
  ["2 tins tomatoes", "tins of tomatoes", 2, "pcs"],
  ["4 pints of milk", "pints of milk", 4, "pcs"],
  ["2 x 400g tomatoes", "400g tomatoes", 2, "pcs"],
  ["2 packs 500g mince", "500g mince", 2, "pack"],
  ["500g mince x2", "500g mince", 2, "pcs"],
  ["2 7up", "7up", 2, "pcs"],
  ["7 up 2l", "7 up", 2, "l"],
  ["1 kg 00 flour", "00 flour", 1, "kg"],
  ["Omega 3 x2", "Omega 3", 2, "pcs"],
])("%j is %j, %d %s", (text, name, quantity, unit) => {
  expect(parseTypedItem(text, ".")).toEqual({
    ok: true,
    value: { name, amount: { quantity, unit } },
  });
});

test.each([
  "milk",
  "7up",
  "2027 calendar",
  "7 up",
  "2% milk",
  "2 % milk",
  "00 flour",
  "5 spice",
  "Omega 3",
  "Factor 50",
  "size 4 nappies",
  "Weetabix 24",
  "3 in 1 coffee",
  "4 cheese pizza",
  "1000 island dressing",
  "9 inch cake tin",
  "6 pack beer",
  "beer 6 pack",
  "2-3 lemons",
  "2 - 3 lemons",
  "2 or 3 lemons",
  "1 lb 8 oz beef",
  "1 lb. 8 oz. beef",
  "beef 1 pound 8 ounces",
  "1 kg 500 g beef",
  "1 kg 500 gm beef",
  "1 litre 500 millilitres milk",
  "milk 2l 500ml",
  "cola 6 x 330ml",
  "photo paper 6 x 4",
  "2 kg",
  "12",
  "3017620422003",
])("%j stays a name", (name) => {
  expect(parseTypedItem(name, ".")).toEqual({
    ok: true,
    value: { name, amount: undefined },
  });
});

test("the phone's decimal separator decides an ambiguous number", () => {
  expect(parseTypedItem("1,250 kg beef", ",")).toMatchObject({
    value: { amount: { quantity: 1.25 } },
  });
});

test.each([
  ["0 kg potatoes", "Enter a quantity from 0.01 to 9999."],
  ["flour 10000 g", "Enter a quantity from 0.01 to 9999."],
  ["1,5,2 l juice", "Enter a number, such as 2 or 1.5."],
  [`2 kg ${"a".repeat(81)}`, "Use up to 80 characters. This has 81."],
  [" ", "Give the item a name."],
])("%j is refused", (text, message) => {
  expect(parseTypedItem(text, ".")).toEqual({ ok: false, message });
});
