/** Totals and averages over several days. */
import type { DaySummary } from './daySummary';

type SummableField =
  'smokedCount' | 'resistedCount' | 'smokedCravingCount' | 'avoidedCount' | 'savedCents';

export function sumDays(days: DaySummary[], field: SummableField): number {
  return days.reduce((sum, day) => sum + day[field], 0);
}

/** Cigarettes per completed day; null when `days` has none. */
export function computeDailyAverage(days: DaySummary[]): number | null {
  const completedDays = days.filter(({ isCompleted }) => isCompleted);
  return completedDays.length === 0
    ? null
    : sumDays(completedDays, 'smokedCount') / completedDays.length;
}
