/** Totals and averages over several days. */
import { isWithinQuota, type DaySummary } from './daySummary';

type SummableField =
  'smokedCount' | 'resistedCount' | 'smokedCravingCount' | 'avoidedCount' | 'savedCents';

export function sumDays(days: DaySummary[], field: SummableField): number {
  return days.reduce((sum, day) => sum + day[field], 0);
}

export function listCompletedDays(days: DaySummary[]): DaySummary[] {
  return days.filter(({ isCompleted }) => isCompleted);
}

/** Only a completed day counts, because the total of any other one is partial. */
export function countDaysWithinQuota(days: DaySummary[]): number {
  return listCompletedDays(days).filter(isWithinQuota).length;
}

/** Cigarettes per completed day; null when `days` has none. */
export function computeDailyAverage(days: DaySummary[]): number | null {
  const completedDays = listCompletedDays(days);
  return completedDays.length === 0
    ? null
    : sumDays(completedDays, 'smokedCount') / completedDays.length;
}
