import type { Instant } from './records';

interface Identified {
  id: string;
}

/** The id settles a tie, so that every phone puts records in the same order. */
export function oldestFirst<T extends Identified>(
  records: readonly T[],
  timeOf: (record: T) => Instant,
): T[] {
  return [...records].sort((a, b) => timeOf(a) - timeOf(b) || (a.id < b.id ? -1 : 1));
}

export function newest<T extends Identified>(
  records: readonly T[],
  timeOf: (record: T) => Instant,
): T | null {
  return oldestFirst(records, timeOf).at(-1) ?? null;
}
