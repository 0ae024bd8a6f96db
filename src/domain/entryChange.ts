/** A write to the log, as the rows to remove and the rows to add. Its inverse is the Undo. */
import type { DayKey, EntrySet } from './model';
import { Tally } from './Tally';

/** An edit lists the old row in `removed` and the new one, with the same id, in `added`. */
export interface EntryChange {
  removed?: Partial<EntrySet>;
  added?: Partial<EntrySet>;
  /** An Undo restores rows that existed, even on a day that a zone change took over the limit. */
  isUndo?: boolean;
}

export function invertEntryChange({ removed, added }: EntryChange): EntryChange {
  return { removed: added, added: removed, isUndo: true };
}

/** The number of cigarettes that the change adds, for each day whose count increases. */
export function computeCountIncreases({ removed, added }: EntryChange): Map<DayKey, number> {
  const deltaByDay = new Tally(added?.cigarettes?.map(({ dayKey }) => dayKey));
  removed?.cigarettes?.forEach(({ dayKey }) => deltaByDay.addCount(dayKey, -1));
  return new Map(deltaByDay.listCounts().filter(([, delta]) => delta > 0));
}
