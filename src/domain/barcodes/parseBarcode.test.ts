import { isNamedByBarcode, parseBarcode } from "./parseBarcode";
import { compressToUpcE, expandUpcE } from "./upcE";

test.each([
  ["EAN-13", "3017620422003", "ean13", "3017620422003", null],
  ["EAN-8", "96385074", "ean8", "96385074", null],
  ["UPC-A", "042563008123", "upc_a", "0042563008123", null],
  ["UPC-A as iOS reports it", "042563008123", "ean13", "0042563008123", null],
  ["zero-padded EAN-8", "0000096385074", undefined, "96385074", null],
  ["scanned UPC-E", "04963406", "upc_e", "0049000006346", "04963406"],
  ["UPC-E with inner zeros", "01000054", "upc_e", "0010000000054", "01000054"],
  ["typed UPC-E", "04963406", undefined, "0049000006346", "04963406"],
  ["typed EAN-8 or UPC-E", "02468150", undefined, "02468150", "0024681000050"],
  [
    "UPC-E that is also a valid EAN-8",
    "02468150",
    "upc_e",
    "0024681000050",
    "02468150",
  ],
  ["EAN-8 that is also a valid UPC-E", "02468150", "ean8", "02468150", null],
])(
  "%s %s gives its lookup codes",
  (_, text, symbology, barcode, fallbackBarcode) => {
    expect(parseBarcode(text, symbology)).toEqual({
      ok: true,
      value: { digits: text, barcode, fallbackBarcode },
    });
  },
);

test.each([
  " 3 017620 422003\n",
  "3-017620-422003",
  "3\u00A0017620\u2011422003",
  "\u200E3017620422003",
  "٣٠١٧٦٢٠٤٢٢٠٠٣",
])("%j equals the clean digits", (text) => {
  expect(parseBarcode(text)).toMatchObject({
    value: { barcode: "3017620422003" },
  });
});

test.each([
  ["", undefined, "8, 12 or 13 digits"],
  ["496340", undefined, "8, 12 or 13 digits"],
  ["03017620422003", undefined, "8, 12 or 13 digits"],
  ["3O17620422003", undefined, "digits only"],
  ["3017620422004", undefined, "Check the digits"],
  ["04963407", undefined, "Check the digits"],
  ["04963406", "ean8", "Check the digits"],
])("%j (%s) is invalid: %s", (text, symbology, cause) => {
  expect(parseBarcode(text, symbology)).toEqual({
    ok: false,
    message: expect.stringMatching(`^Invalid barcode.*${cause}`),
  });
});

describe.each([
  ["09876519", "098100007659"],
  ["09876539", "098700000659"],
  ["09876549", "098760000059"],
  ["19876579", "198765000079"],
])("UPC-E %s", (upcE, upcA) => {
  test(`expands to ${upcA}`, () => {
    expect(expandUpcE(upcE)).toBe(upcA);
  });

  test("is recovered from its lookup code", () => {
    expect(compressToUpcE(`0${upcA}`)).toBe(upcE);
  });
});

test("a UPC-E code that the decoder expanded equals the printed one", () => {
  expect(parseBarcode("0049000006346", "upc_e")).toEqual(
    parseBarcode("04963406", "upc_e"),
  );
});

test("an EAN-13 code has no UPC-E form", () => {
  expect(compressToUpcE("3017620422003")).toBeUndefined();
});

test.each([
  ["04963406", true],
  ["049000006346", true],
  ["3017620422003", false],
  ["Cola", false],
])("the name %s stands in for 0049000006346: %s", (name, expected) => {
  expect(isNamedByBarcode({ name, barcode: "0049000006346" })).toBe(expected);
});
