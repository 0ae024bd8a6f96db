/** When the quota can be paused or re-planned, and what ending a pause leaves of it. */
import { addDays, countDaysBetween } from './calendar';
import type { DayKey, PlanPause } from './model';
import { getActivePlan, getActiveQuota, type QuotaHistory } from './quota';

export const PAUSE_DAY_COUNTS = [3, 7] as const;
export type PauseDayCount = (typeof PAUSE_DAY_COUNTS)[number];

/**
 * True when the clock or the zone was set back to before the latest plan or pause. A change that
 * starts on `todayKey` would then have to overwrite it.
 */
export function isBeforeLatestChange({ plans, pauses }: QuotaHistory, todayKey: DayKey): boolean {
  return (
    plans.some(({ startDate }) => startDate > todayKey) ||
    pauses.some(({ startDay }) => startDay > todayKey)
  );
}

/** The pause that keeps tomorrow's quota equal to today's. */
export function findRunningPause(pauses: PlanPause[], todayKey: DayKey): PlanPause | undefined {
  return pauses.find(
    ({ startDay, dayCount }) => startDay <= todayKey && todayKey < addDays(startDay, dayCount),
  );
}

/** True while the quota can still fall and a pause from today would overlap no other. */
export function canStartPause(history: QuotaHistory, todayKey: DayKey): boolean {
  return (
    getActiveQuota(history, todayKey) > getActivePlan(history.plans, todayKey).targetPerDay &&
    !findRunningPause(history.pauses, todayKey) &&
    !isBeforeLatestChange(history, todayKey)
  );
}

/** The days of `pause` before `endDay`, which keeps every quota up to that day. Null if none. */
export function truncatePause({ startDay }: PlanPause, endDay: DayKey): PlanPause | null {
  const dayCount = countDaysBetween(startDay, endDay);
  return dayCount > 0 ? { startDay, dayCount } : null;
}
