import type { EditContext } from "./types";

const TIME_DIGIT_COUNT = 13;

export function getVersionTime(version: string): number {
  return Number(version.slice(0, TIME_DIGIT_COUNT));
}

export function getNewestVersionTime(versions: string[]): number {
  return Math.max(0, ...versions.map(getVersionTime));
}

/**
 * Returns `<13-digit epoch milliseconds>-<nonce>`, which compares as a string.
 * It is greater than each of `replacedVersions` even when `context.now` is
 * behind them, so an edit always beats the values that its author saw.
 */
export function createVersion(
  context: EditContext,
  replacedVersions: string[] = [],
): string {
  const time = Math.max(
    context.now,
    getNewestVersionTime(replacedVersions) + 1,
  );
  return `${String(time).padStart(TIME_DIGIT_COUNT, "0")}-${context.nonce}`;
}
