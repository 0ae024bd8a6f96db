/** The daily quota, and the position of a day in its plan. */
import { addDays, countDaysBetween } from './calendar';
import { clampToRange } from './limits';
import type { DayKey, Plan, PlanHistory, PlanPause } from './model';

export type QuotaHistory = Pick<PlanHistory, 'plans' | 'pauses'>;
export type PlanParameters = Pick<Plan, 'baselinePerDay' | 'targetPerDay' | 'lengthDays'>;

/** Multiplies before dividing: floating-point error would otherwise shift a step by a day. */
export function computeQuota(plan: PlanParameters, dayIndex: number): number {
  const elapsedDays = clampToRange(dayIndex, { min: 0, max: plan.lengthDays });
  const totalReduction = plan.baselinePerDay - plan.targetPerDay;
  return plan.baselinePerDay - Math.floor((totalReduction * elapsedDays) / plan.lengthDays);
}

/** The plan that covers `dayKey`; undefined before the first plan. */
function findPlan(plans: Plan[], dayKey: DayKey): Plan | undefined {
  return plans.find(
    ({ startDate, supersededAt }) =>
      startDate <= dayKey && (supersededAt === null || dayKey < supersededAt),
  );
}

/** The plan that starts on the onboarding day. */
export function getFirstPlan(plans: Plan[]): Plan {
  const [firstPlan] = plans;
  if (!firstPlan) {
    throw new Error('plans is empty: onboarding has not stored a plan');
  }
  return firstPlan;
}

/** The plan for today. A clock set back to before the first plan gets that plan. */
export function getActivePlan(plans: Plan[], todayKey: DayKey): Plan {
  return findPlan(plans, todayKey) ?? getFirstPlan(plans);
}

function listPlanPauses(plan: Plan, pauses: PlanPause[]): PlanPause[] {
  return pauses.filter(({ startDay }) => startDay >= plan.startDate);
}

/** The number of unpaused days of `plan` before `dayKey`. */
export function getPlanDayIndex(plan: Plan, pauses: PlanPause[], dayKey: DayKey): number {
  let dayIndex = countDaysBetween(plan.startDate, dayKey);
  for (const { startDay, dayCount } of listPlanPauses(plan, pauses)) {
    dayIndex -= clampToRange(countDaysBetween(startDay, dayKey), { min: 0, max: dayCount });
  }
  return dayIndex;
}

/** The first day on which the latest plan has ended and its quota is the target. */
export function getPlanEndDay(plan: Plan, pauses: PlanPause[]): DayKey {
  const pausedDays = listPlanPauses(plan, pauses).reduce((sum, pause) => sum + pause.dayCount, 0);
  return addDays(plan.startDate, plan.lengthDays + pausedDays);
}

export function hasPlanEnded(plan: Plan, pauses: PlanPause[], dayKey: DayKey): boolean {
  return getPlanDayIndex(plan, pauses, dayKey) >= plan.lengthDays;
}

/** The quota of today or of a later day, which always has one. */
export function getActiveQuota({ plans, pauses }: QuotaHistory, dayKey: DayKey): number {
  const plan = getActivePlan(plans, dayKey);
  return computeQuota(plan, getPlanDayIndex(plan, pauses, dayKey));
}

/** The quota of any day; null for a past day before the first plan. */
export function getDayQuota(
  history: QuotaHistory,
  dayKey: DayKey,
  todayKey: DayKey,
): number | null {
  const isBeforePlans = dayKey < todayKey && dayKey < getFirstPlan(history.plans).startDate;
  return isBeforePlans ? null : getActiveQuota(history, dayKey);
}
