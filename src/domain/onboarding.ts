/** The onboarding form, and what it previews. */
import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod/v3';
import { createIntegerFieldSchema, priceFieldSchema } from './fieldSchemas';
import { BASELINE_RANGE, PACK_SIZE_RANGE, PLAN_WEEKS_RANGE } from './limits';
import { getDefaultCurrency } from './locale';
import { CURRENCIES } from './model';
import type { PlanParameters } from './quota';

export const packFormSchema = z.object({
  currency: z.enum(CURRENCIES),
  packPrice: priceFieldSchema,
  packSize: createIntegerFieldSchema(PACK_SIZE_RANGE),
});

export const onboardingSchema = packFormSchema
  .extend({
    baselinePerDay: createIntegerFieldSchema(BASELINE_RANGE),
    weekCount: createIntegerFieldSchema(PLAN_WEEKS_RANGE),
    targetPerDay: createIntegerFieldSchema({ min: 0, max: Infinity }),
  })
  .refine(({ baselinePerDay, targetPerDay }) => !(targetPerDay >= baselinePerDay), {
    path: ['targetPerDay'],
    message: 'targetNotBelowBaseline',
  });

export type OnboardingValues = z.input<typeof onboardingSchema>;

/** The price has no default: a guessed one would make every saving wrong. */
export function getOnboardingDefaults(regionCode: string | null): OnboardingValues {
  return {
    baselinePerDay: '20',
    currency: getDefaultCurrency(regionCode),
    packPrice: '',
    packSize: '20',
    weekCount: '8',
    targetPerDay: '0',
  };
}

export function getPlanParameters(values: z.output<typeof onboardingSchema>): PlanParameters {
  const { baselinePerDay, targetPerDay, weekCount } = values;
  return { baselinePerDay, targetPerDay, lengthDays: weekCount * daysInWeek };
}

/** The average step of a falling plan: one fewer every `count` days, or `count` fewer per day. */
export function describePace({ baselinePerDay, targetPerDay, lengthDays }: PlanParameters) {
  const daysPerCigarette = lengthDays / (baselinePerDay - targetPerDay);
  return Math.round(daysPerCigarette) > 1
    ? ({ unit: 'daysPerCigarette', count: Math.round(daysPerCigarette) } as const)
    : ({ unit: 'cigarettesPerDay', count: Math.round(1 / daysPerCigarette) } as const);
}
