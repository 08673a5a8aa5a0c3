const RATE_WINDOW_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 10 * 60_000;

/** Open Food Facts' documented limit on product reads. */
export const MAX_REQUESTS_PER_MINUTE = 15;
/** The retry queue stops here, which leaves the rest of the limit to scans. */
export const MAX_QUEUED_REQUESTS_PER_MINUTE = 10;

/** Returns the `requestTimes` of the minute that ends at `now`, newest first. */
export function listRecentRequestTimes(
  requestTimes: number[],
  now: number,
): number[] {
  return requestTimes
    .filter((time) => time <= now && time > now - RATE_WINDOW_MS)
    .sort((first, second) => second - first);
}

/** Returns the milliseconds until one more request stays within `maxPerMinute`. */
export function getRateLimitDelay(
  requestTimes: number[],
  maxPerMinute: number,
  now: number,
): number {
  const limitingTime = listRecentRequestTimes(requestTimes, now)[
    maxPerMinute - 1
  ];
  return limitingTime === undefined ? 0 : limitingTime + RATE_WINDOW_MS - now;
}

export function getRetryDelay(failureCount: number): number {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}
