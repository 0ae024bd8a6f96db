/** The figures that the preview of an import shows. */
import type { DayKey, DayRange, EntrySet } from '../model';
import { Tally } from './Tally';

export interface ImportSummary {
  cigaretteCount: number;
  cravingCount: number;
  smokeFreeDayCount: number;
  /** Null when the import adds nothing. */
  range: DayRange | null;
  /** Cigarettes per day in date order; zero for a smoke-free day. */
  dailyCounts: [DayKey, number][];
}

/** Null when `dayKeys` is empty. */
export function getCoveringRange(dayKeys: DayKey[]): DayRange | null {
  const sortedDays = [...new Set(dayKeys)].sort();
  const [startDay] = sortedDays;
  const endDay = sortedDays.at(-1);
  return startDay && endDay ? { startDay, endDay } : null;
}

export function summarizeImport({ cigarettes, cravings, smokeFreeDays }: EntrySet): ImportSummary {
  const countByDay = new Tally<DayKey>();
  cigarettes.forEach(({ dayKey }) => countByDay.addCount(dayKey));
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
