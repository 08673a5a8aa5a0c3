/** Returns the 12-digit UPC-A code that the UPC-E code `digits` abbreviates, if it has that form. */
export function expandUpcE(digits: string): string | undefined {
  if (!/^[01]\d{7}$/.test(digits)) return undefined;

  const patternDigit = digits.charAt(6);
  const checkDigit = digits.charAt(7);
  if (patternDigit <= "2")
    return `${digits.slice(0, 3)}${patternDigit}0000${digits.slice(3, 6)}${checkDigit}`;
  if (patternDigit === "3")
    return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (patternDigit === "4")
    return `${digits.slice(0, 5)}00000${digits.slice(5, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${patternDigit}${checkDigit}`;
}

/** Returns the UPC-E code that expands to the 12- or 13-digit `barcode`, if there is one. */
export function compressToUpcE(barcode: string): string | undefined {
  const upcA = barcode.padStart(13, "0").replace(/^0/, "");
  const candidates = [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA.charAt(3)}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA.charAt(10)}4`,
    `${upcA.slice(0, 6)}${upcA.charAt(10)}`,
  ];
  return candidates
    .map((candidate) => candidate + upcA.charAt(11))
    .find((candidate) => expandUpcE(candidate) === upcA);
}
