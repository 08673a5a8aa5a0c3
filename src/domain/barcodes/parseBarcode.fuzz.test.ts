import fc from "fast-check";

import { isNamedByBarcode, parseBarcode } from "./parseBarcode";
import { SYMBOLOGIES } from "./types";
import { expandUpcE } from "./upcE";

fc.configureGlobal({ seed: 1, numRuns: 500 });

function generateDigits(length: number) {
  const unit = fc.constantFrom(..."0123456789");
  return fc.string({ unit, minLength: length, maxLength: length });
}

/** The GS1 algorithm, written independently of the parser's. */
function computeCheckDigit(payload: string) {
  let sum = 0;
  for (const [index, digit] of [...payload.padStart(12, "0")].entries())
    sum += Number(digit) * (index % 2 === 0 ? 1 : 3);
  return (10 - (sum % 10)) % 10;
}

function parseValidBarcode(text: string, symbology?: string) {
  const result = parseBarcode(text, symbology);
  if (!result.ok) throw new Error(`"${text}" was rejected: ${result.message}`);
  return result.value;
}

const validCodes = fc
  .constantFrom(7, 11, 12)
  .chain(generateDigits)
  .map((payload) => payload + computeCheckDigit(payload));
const upcECodes = fc
  .tuple(fc.constantFrom("0", "1"), generateDigits(6))
  .map((parts) => parts.join(""))
  .map(
    (payload) =>
      payload + computeCheckDigit(expandUpcE(`${payload}0`)!.slice(0, -1)),
  );
const symbologies = fc.constantFrom(...SYMBOLOGIES, undefined);

test("any text gives a cache key of 8 or 13 digits, or Invalid barcode", () => {
  const texts = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.nat(15).chain(generateDigits),
    validCodes,
    upcECodes,
  );
  fc.assert(
    fc.property(texts, symbologies, (text, symbology) => {
      const result = parseBarcode(text, symbology);
      expect(result.ok ? result.value.barcode : result.message).toMatch(
        /^(\d{8}|\d{13}|Invalid barcode\. .+)$/,
      );
    }),
  );
});

test("a valid code keeps its numeric value", () => {
  fc.assert(
    fc.property(validCodes, (code) => {
      expect(Number(parseValidBarcode(code).barcode)).toBe(Number(code));
    }),
  );
});

test("a separator at any index is ignored", () => {
  const separators = fc.constantFrom(" ", "-", "\u00A0", "\u2011");
  fc.assert(
    fc.property(
      validCodes,
      fc.nat(13),
      separators,
      (code, index, separator) => {
        const text = code.slice(0, index) + separator + code.slice(index);
        expect(parseValidBarcode(text).digits).toBe(code);
      },
    ),
  );
});

test("one wrong digit in a UPC-A or EAN-13 code is rejected", () => {
  const longCodes = validCodes.filter((code) => code.length > 8);
  const offsets = fc.integer({ min: 1, max: 9 });
  fc.assert(
    fc.property(longCodes, fc.nat(11), offsets, (code, index, offset) => {
      const wrongDigit = (Number(code[index]) + offset) % 10;
      const text = code.slice(0, index) + wrongDigit + code.slice(index + 1);
      expect(parseBarcode(text).ok).toBe(false);
    }),
  );
});

test.each([12, 13])(
  "a UPC-E code that the decoder expanded to %d digits is also looked up in its short form",
  (length) => {
    fc.assert(
      fc.property(upcECodes, (code) => {
        const upcA = expandUpcE(code)!;
        const scan = parseValidBarcode(upcA.padStart(length, "0"), "upc_e");
        expect(expandUpcE(scan.fallbackBarcode ?? "")).toBe(upcA);
      }),
    );
  },
);

test("the digits of any scan are recognised as a placeholder name", () => {
  const codes = fc.oneof(validCodes, upcECodes);
  fc.assert(
    fc.property(codes, symbologies, (code, symbology) => {
      fc.pre(parseBarcode(code, symbology).ok);
      const { digits, barcode } = parseValidBarcode(code, symbology);
      expect(isNamedByBarcode({ name: digits, barcode })).toBe(true);
    }),
  );
});
