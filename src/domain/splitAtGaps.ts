/** Splits `sortedValues` wherever the times of two neighbours are more than `maxGapMs` apart. */
export function splitAtGaps<Value>(
  sortedValues: Value[],
  getTime: (value: Value) => number,
  maxGapMs: number,
): Value[][] {
  const runs: Value[][] = [];
  let previousTime = Infinity;
  for (const value of sortedValues) {
    if (Math.abs(getTime(value) - previousTime) > maxGapMs) runs.push([]);
    runs.at(-1)?.push(value);
    previousTime = getTime(value);
  }
  return runs;
}
