/** Chooses the one card that Today shows under the ring. */
import { addDays } from './calendar';
import { isOverQuota, type DaySummary } from './daySummary';
import type { AppSettings, DayKey } from './model';
import { canStartPause } from './planPause';
import { getActivePlan, getFirstPlan, hasPlanEnded, type QuotaHistory } from './quota';

/** How many past days Today looks at. */
export const RECENT_DAY_COUNT = 14;
const OVER_QUOTA_DAY_COUNT = 3;

export type TodayNotice =
  { kind: 'planEnded' } | { kind: 'slowerPace' } | { kind: 'unloggedDays'; dayKeys: DayKey[] };

interface NoticeContext extends QuotaHistory {
  settings: Pick<AppSettings, 'unloggedDismissedDay' | 'paceOfferDismissedDay'>;
  todayKey: DayKey;
}

/** Empty, which sorts before every day, without a dismissal or for one made with the clock ahead. */
function resolveDismissedDay(storedDay: DayKey | null, todayKey: DayKey): string {
  return storedDay !== null && storedDay <= todayKey ? storedDay : '';
}

/** The unlogged days of `days` since onboarding that the user has not dismissed. */
function listUnloggedDays(days: DaySummary[], context: NoticeContext): DayKey[] {
  const { plans, settings, todayKey } = context;
  const onboardingDay = getFirstPlan(plans).startDate;
  const dismissedDay = resolveDismissedDay(settings.unloggedDismissedDay, todayKey);
  return days
    .filter(({ isLogged, dayKey }) => !isLogged && dayKey >= onboardingDay && dayKey > dismissedDay)
    .map(({ dayKey }) => dayKey);
}

/**
 * True after three completed days in a row over the quota of the active plan. It is offered once
 * per plan, and not when the quota is already paused or cannot fall.
 */
function shouldOfferSlowerPace(days: DaySummary[], context: NoticeContext): boolean {
  const { plans, pauses, settings, todayKey } = context;
  const plan = getActivePlan(plans, todayKey);
  const startDay = addDays(todayKey, -OVER_QUOTA_DAY_COUNT);
  const overQuotaDays = days.filter(
    (day) => day.dayKey >= startDay && day.isCompleted && isOverQuota(day),
  );
  return (
    overQuotaDays.length === OVER_QUOTA_DAY_COUNT &&
    plan.startDate <= startDay &&
    canStartPause(context, todayKey) &&
    resolveDismissedDay(settings.paceOfferDismissedDay, todayKey) <= plan.startDate &&
    pauses.every((pause) => addDays(pause.startDay, pause.dayCount) <= startDay)
  );
}

/** `days` are the recent days before today. */
export function selectTodayNotice(days: DaySummary[], context: NoticeContext): TodayNotice | null {
  const plan = getActivePlan(context.plans, context.todayKey);
  if (hasPlanEnded(plan, context.pauses, context.todayKey) && !plan.isTargetKept) {
    return { kind: 'planEnded' };
  }
  if (shouldOfferSlowerPace(days, context)) {
    return { kind: 'slowerPace' };
  }
  const dayKeys = listUnloggedDays(days, context);
  return dayKeys.length > 0 ? { kind: 'unloggedDays', dayKeys } : null;
}
