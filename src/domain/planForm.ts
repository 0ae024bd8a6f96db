/** The plan form, and when saving it starts a new plan. */
import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod/v3';
import { addDays } from './calendar';
import { createIntegerFieldSchema } from './fieldSchemas';
import { clampToRange, DAILY_COUNT_RANGE, PLAN_WEEKS_RANGE } from './limits';
import type { DayKey } from './model';
import {
  computeQuota,
  getActivePlan,
  getActiveQuota,
  getPlanDayIndex,
  hasPlanEnded,
  type PlanParameters,
  type QuotaHistory,
} from './quota';

/** Outputs the parameters of a plan that starts today. */
export const planFormSchema = z
  .object({
    baselinePerDay: createIntegerFieldSchema(DAILY_COUNT_RANGE),
    weekCount: createIntegerFieldSchema(PLAN_WEEKS_RANGE),
    targetPerDay: createIntegerFieldSchema(DAILY_COUNT_RANGE),
  })
  .refine(({ baselinePerDay, targetPerDay }) => !(targetPerDay > baselinePerDay), {
    path: ['targetPerDay'],
    message: 'targetAboveStart',
  })
  .transform(({ weekCount, ...counts }): PlanParameters => ({
    ...counts,
    lengthDays: weekCount * daysInWeek,
  }));

export type PlanFormValues = z.input<typeof planFormSchema>;

/** What remains of the active plan, in whole weeks, starting from `baselinePerDay`. */
export function getPlanFormDefaults(
  history: QuotaHistory,
  todayKey: DayKey,
  baselinePerDay = getActiveQuota(history, todayKey),
): PlanFormValues {
  const plan = getActivePlan(history.plans, todayKey);
  const remainingDays = plan.lengthDays - getPlanDayIndex(plan, history.pauses, todayKey);
  return {
    baselinePerDay: String(baselinePerDay),
    weekCount: String(clampToRange(Math.ceil(remainingDays / daysInWeek), PLAN_WEEKS_RANGE)),
    targetPerDay: String(Math.min(plan.targetPerDay, baselinePerDay)),
  };
}

export function hasActivePlanEnded({ plans, pauses }: QuotaHistory, todayKey: DayKey): boolean {
  return hasPlanEnded(getActivePlan(plans, todayKey), pauses, todayKey);
}

/** The form's defaults leave a running plan as it is. After an ended plan, any values start one. */
export function shouldReplan(
  history: QuotaHistory,
  todayKey: DayKey,
  parameters: PlanParameters,
): boolean {
  const defaults = planFormSchema.parse(getPlanFormDefaults(history, todayKey));
  return (
    hasActivePlanEnded(history, todayKey) ||
    parameters.baselinePerDay !== defaults.baselinePerDay ||
    parameters.targetPerDay !== defaults.targetPerDay ||
    parameters.lengthDays !== defaults.lengthDays
  );
}

/** The quotas that Today will show once `parameters` are saved. */
export function previewQuotas(history: QuotaHistory, todayKey: DayKey, parameters: PlanParameters) {
  const getQuota = (dayOffset: number) =>
    shouldReplan(history, todayKey, parameters)
      ? computeQuota(parameters, dayOffset)
      : getActiveQuota(history, addDays(todayKey, dayOffset));
  return { todayQuota: getQuota(0), tomorrowQuota: getQuota(1) };
}
