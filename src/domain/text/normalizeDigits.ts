// Arabic-Indic, Persian and full-width digits. Each range starts at a multiple of 16.
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** Replaces the digits that localised number pads type with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
}
