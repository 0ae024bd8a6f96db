/** When the quota can be paused. */
import { addDays } from './calendar';
import type { DayKey, PlanPause } from './model';
import { isBeforeLatestChange } from './planHistory';
import { getActivePlan, getActiveQuota, type QuotaHistory } from './quota';

export const PAUSE_DAY_COUNTS = [3, 7] as const;
export type PauseDayCount = (typeof PAUSE_DAY_COUNTS)[number];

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
