import { parseQuantity } from "./parseQuantity";

test.each([
  ["1,5", ".", 1.5],
  ["1.5", ",", 1.5],
  [" 2\u00A0", ".", 2],
  [".5", ".", 0.5],
  ["2.", ".", 2],
  ["0,500", ".", 0.5],
  ["1,000", ".", 1000],
  ["1,000", ",", 1],
  ["1.000", ",", 1000],
  ["1 000", ",", 1000],
  ["1,234.5", ",", 1234.5],
  ["1.234,5", ".", 1234.5],
  ["١٫٥", "٫", 1.5],
  ["１２", ".", 12],
  ["0.01", ".", 0.01],
  ["9999", ".", 9999],
])(
  "%j with the decimal separator %j is %d",
  (text, decimalSeparator, value) => {
    expect(parseQuantity(text, decimalSeparator)).toEqual({ ok: true, value });
  },
);

test.each(["", "1,5,2", "1,000,5", "two", "-1", "1e3", "1 5", "."])(
  "%j is not a number",
  (text) => {
    expect(parseQuantity(text, ".")).toEqual({
      ok: false,
      message: "Enter a number, such as 2 or 1.5.",
    });
  },
);

test.each(["0", "0.009", "9999.5", "10000", "10,000"])(
  "%j is out of range",
  (text) => {
    expect(parseQuantity(text, ".")).toEqual({
      ok: false,
      message: "Enter a quantity from 0.01 to 9999.",
    });
  },
);

test("a fourth decimal is refused, not rounded", () => {
  expect(parseQuantity("1.2345", ".")).toEqual({
    ok: false,
    message: "Use up to 3 decimal places.",
  });
});
