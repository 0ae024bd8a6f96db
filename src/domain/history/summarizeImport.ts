/** The figures that the preview of an import shows. */
import { getCoveringRange } from '../calendar';
import type { DayKey, DayRange, EntrySet } from '../model';
import { Tally } from '../Tally';

export interface ImportSummary {
  cigaretteCount: number;
  cravingCount: number;
  smokeFreeDayCount: number;
  /** Null when the import adds nothing. */
  range: DayRange | null;
  /** Cigarettes per day in date order; zero for a smoke-free day. */
  dailyCounts: [DayKey, number][];
}

export function summarizeImport({ cigarettes, cravings, smokeFreeDays }: EntrySet): ImportSummary {
  const countByDay = new Tally(cigarettes.map(({ dayKey }) => dayKey));
  smokeFreeDays.forEach((dayKey) => countByDay.addCount(dayKey, 0));
  const dailyCounts = countByDay.listCounts().sort(([left], [right]) => (left < right ? -1 : 1));
  return {
    cigaretteCount: cigarettes.length,
    cravingCount: cravings.length,
    smokeFreeDayCount: smokeFreeDays.length,
    range: getCoveringRange([
      ...dailyCounts.map(([dayKey]) => dayKey),
      ...cravings.map(({ dayKey }) => dayKey),
    ]),
    dailyCounts,
  };
}
