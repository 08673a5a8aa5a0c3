import { z } from "zod";

import { createFailure, createSuccess, type Result } from "../result";
import { normalizeDigits } from "../text/normalizeDigits";
import { normalizeText } from "../text/normalizeText";
import type { Scan } from "./types";
import { compressToUpcE, expandUpcE } from "./upcE";

const SEPARATORS = /[\s\-\u2010-\u2015\u2212]/g;

const digitsSchema = z
  .string()
  .regex(/^\d*$/, "Use digits only.")
  .regex(
    /^(\d{8}|\d{12,13})$/,
    "It needs 8, 12 or 13 digits, counting the small ones at each end.",
  );

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1),
      0,
    );
  return weightedSum % 10 === 0;
}

/** Converts `digits` to the normal form of Open Food Facts. */
function normalizeBarcode(digits: string): string {
  const significantDigits = digits.replace(/^0+/, "");
  return significantDigits.padStart(significantDigits.length > 8 ? 13 : 8, "0");
}

/** Returns the codes to look up, most likely first, or none when the check digit is wrong. */
function listCandidateCodes(digits: string, symbology?: string): string[] {
  const isValidAsRead = hasValidCheckDigit(digits);
  const upcA = symbology === "ean8" ? undefined : expandUpcE(digits);
  // The check digit of a UPC-E code belongs to its expansion.
  if (!upcA || !hasValidCheckDigit(upcA)) return isValidAsRead ? [digits] : [];
  return isValidAsRead && symbology !== "upc_e"
    ? [digits, upcA]
    : [upcA, digits];
}

/** `symbology` is the camera's `type`, or undefined for typed text. It only tells UPC-E from EAN-8. */
export function parseBarcode(text: string, symbology?: string): Result<Scan> {
  const code = normalizeDigits(normalizeText(text)).replace(SEPARATORS, "");
  // Some decoders report a UPC-E code already expanded.
  const isExpanded = symbology === "upc_e" && code.length > 8;
  const digits = isExpanded ? (compressToUpcE(code) ?? code) : code;
  const issue = digitsSchema.safeParse(digits).error?.issues[0];
  if (issue) return createFailure(`Invalid barcode. ${issue.message}`);

  const [barcode, fallbackBarcode = null] = listCandidateCodes(
    digits,
    symbology,
  ).map(normalizeBarcode);
  return barcode
    ? createSuccess({ digits, barcode, fallbackBarcode })
    : createFailure("Invalid barcode. Check the digits against the pack.");
}

/** Tells whether `name` is only a form of `barcode`, and so stands in for a real name. */
export function isNamedByBarcode({
  name,
  barcode,
}: {
  name: string;
  barcode?: string | null;
}): boolean {
  if (!barcode) return false;
  const scan = parseBarcode(name);
  return (
    scan.ok &&
    [scan.value.barcode, scan.value.fallbackBarcode].includes(barcode)
  );
}
