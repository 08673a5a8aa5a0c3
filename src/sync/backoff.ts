const FIRST_BACKOFF_MS = 1000;
export const MAX_BACKOFF_MS = 30_000;

/** Doubles with `failureCount`. The jitter, down to half, prevents synchronised retries. */
export function getBackoffDelay(failureCount: number): number {
  const maxDelayMs = Math.min(
    FIRST_BACKOFF_MS * 2 ** (failureCount - 1),
    MAX_BACKOFF_MS,
  );
  return Math.round(maxDelayMs * (1 - Math.random() / 2));
}

export type RetryTimer = {
  /** Calls `retry` after the next backoff delay, in place of any scheduled call. */
  scheduleRetry: (retry: () => void) => void;
  /** Cancels the scheduled call and restarts the backoff. */
  resetBackoff: () => void;
};

export function createRetryTimer(): RetryTimer {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    scheduleRetry(retry) {
      clearTimeout(timer);
      failureCount += 1;
      timer = setTimeout(retry, getBackoffDelay(failureCount));
    },
    resetBackoff() {
      clearTimeout(timer);
      failureCount = 0;
    },
  };
}
