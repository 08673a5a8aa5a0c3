export type Sortable = { id: string; sortIndex: number };

/** The gap between neighbours allows 20 drops into one position before a renumbering. */
export const SORT_INDEX_STEP = 2 ** 20;

export function compareBySortIndex(first: Sortable, second: Sortable): number {
  return first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1);
}

export function getNextSortIndex(records: Sortable[]): number {
  const lastSortIndex = records.reduce(
    (maximum, record) => Math.max(maximum, record.sortIndex),
    0,
  );
  return lastSortIndex + SORT_INDEX_STEP;
}

/** Returns undefined when no integer lies between the two neighbours. */
export function findSortIndexBetween(
  previous: Sortable | undefined,
  next: Sortable | undefined,
): number | undefined {
  if (!next) return (previous?.sortIndex ?? 0) + SORT_INDEX_STEP;
  if (!previous) return next.sortIndex - SORT_INDEX_STEP;
  if (next.sortIndex - previous.sortIndex < 2) return undefined;
  return Math.floor((previous.sortIndex + next.sortIndex) / 2);
}

/**
 * Returns the `sortIndex` changes that move record `id` to `targetIndex` of
 * `sortedRecords`, clamped to its bounds. Only the moved record changes, unless
 * its new neighbours leave no gap.
 */
export function planMove<Value extends Sortable>(
  sortedRecords: Value[],
  id: string,
  targetIndex: number,
): { record: Value; sortIndex: number }[] {
  const movedRecord = sortedRecords.find((record) => record.id === id);
  const index = Math.max(0, Math.min(targetIndex, sortedRecords.length - 1));
  if (!movedRecord || sortedRecords[index] === movedRecord) return [];

  const others = sortedRecords.filter((record) => record !== movedRecord);
  const sortIndex = findSortIndexBetween(others[index - 1], others[index]);
  if (sortIndex !== undefined) return [{ record: movedRecord, sortIndex }];

  return [...others.slice(0, index), movedRecord, ...others.slice(index)].map(
    (record, position) => ({
      record,
      sortIndex: (position + 1) * SORT_INDEX_STEP,
    }),
  );
}
