const flushPromises = () => new Promise((resolve) => process.nextTick(resolve));

/** Like `jest.advanceTimersByTimeAsync`, without its real delay of about 1 ms per timer. */
export async function runTimers(milliseconds = 0) {
  let hasElapsed = false;
  await flushPromises();
  setTimeout(() => (hasElapsed = true), milliseconds);
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}

export function createDelay(milliseconds: number) {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}
