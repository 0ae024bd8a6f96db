/** Edits of the sequence of plans, pauses and savings periods. */
import { countDaysBetween } from './calendar';
import type { DayKey, Plan, PlanHistory, PlanPause } from './model';
import type { QuotaHistory } from './quota';
import { getLatestSavingsPeriod } from './savings';
import { appendPeriod } from './savingsForms';

export type ChangeSubject = 'plan' | 'savings';

/**
 * True when a plan or a pause starts after `todayKey`: the clock is behind, or it was ahead when
 * they were saved. A change that starts on `todayKey` would have to overwrite them.
 */
export function isBeforeLatestChange({ plans, pauses }: QuotaHistory, todayKey: DayKey): boolean {
  return (
    plans.some(({ startDate }) => startDate > todayKey) ||
    pauses.some(({ startDay }) => startDay > todayKey)
  );
}

/** True when the form of `subject` would refuse a change that starts on `todayKey`. */
export function hasLaterChanges(
  history: PlanHistory,
  todayKey: DayKey,
  subject: ChangeSubject,
): boolean {
  return subject === 'plan'
    ? isBeforeLatestChange(history, todayKey)
    : getLatestSavingsPeriod(history.savingsPeriods).startDay > todayKey;
}

/** The paused days before `endDay`, which keeps every quota up to that day. */
export function truncatePauses(pauses: PlanPause[], endDay: DayKey): PlanPause[] {
  return pauses
    .filter(({ startDay }) => startDay < endDay)
    .map(({ startDay, dayCount }) => ({
      startDay,
      dayCount: Math.min(dayCount, countDaysBetween(startDay, endDay)),
    }));
}

/** A new plan replaces the plans and the paused days from its `startDate` on. */
export function appendPlan(
  { plans, pauses }: QuotaHistory,
  plan: Omit<Plan, 'supersededAt' | 'isTargetKept'>,
): QuotaHistory {
  const earlierPlans = plans.filter(({ startDate }) => startDate < plan.startDate);
  return {
    plans: [...earlierPlans, { ...plan, isTargetKept: false }].map((item, index, sequence) => ({
      ...item,
      supersededAt: sequence[index + 1]?.startDate ?? null,
    })),
    pauses: truncatePauses(pauses, plan.startDate),
  };
}

/**
 * Makes the latest plan, its latest pause and the latest savings period start on `todayKey` if they
 * start later, and drops every other later row. Only the user knows that `todayKey` is right, so
 * this needs their confirmation.
 */
export function moveLaterChanges(history: PlanHistory, todayKey: DayKey): PlanHistory {
  const { plans, pauses, savingsPeriods } = history;
  const laterPlan = plans.filter(({ startDate }) => startDate > todayKey).at(-1);
  const laterPause = pauses
    .filter(({ startDay }) => (laterPlan ? startDay >= laterPlan.startDate : startDay > todayKey))
    .at(-1);
  const latestPeriod = getLatestSavingsPeriod(savingsPeriods);
  return {
    ...(laterPlan ? appendPlan(history, { ...laterPlan, startDate: todayKey }) : { plans, pauses }),
    ...(laterPause && {
      pauses: [...truncatePauses(pauses, todayKey), { ...laterPause, startDay: todayKey }],
    }),
    savingsPeriods:
      latestPeriod.startDay > todayKey
        ? appendPeriod(savingsPeriods, { ...latestPeriod, startDay: todayKey })
        : savingsPeriods,
  };
}
