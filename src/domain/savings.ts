/** Money saved, in integer cents. */
import type { DayKey, SavingsPeriod } from './model';

type PackPricing = Pick<SavingsPeriod, 'packSize' | 'packPriceCents'>;

/** Multiplies before dividing, so that the price of one cigarette is never rounded. */
export function computeCostCents(pricing: PackPricing, cigaretteCount: number): number {
  return Math.round((cigaretteCount * pricing.packPriceCents) / pricing.packSize);
}

export function computeAvoidedCount(baselinePerDay: number, smokedCount: number): number {
  return Math.max(0, baselinePerDay - smokedCount);
}

export function computeDailySavingsCents(
  period: Omit<SavingsPeriod, 'startDay'>,
  smokedCount: number,
): number {
  return computeCostCents(period, computeAvoidedCount(period.baselinePerDay, smokedCount));
}

/** The period that covers `dayKey`; undefined before onboarding. */
export function findSavingsPeriod(
  periods: SavingsPeriod[],
  dayKey: DayKey,
): SavingsPeriod | undefined {
  return periods.filter(({ startDay }) => startDay <= dayKey).at(-1);
}

/** The period whose values Profile shows. */
export function getLatestSavingsPeriod(periods: SavingsPeriod[]): SavingsPeriod {
  const latestPeriod = periods.at(-1);
  if (!latestPeriod) {
    throw new Error('periods is empty: onboarding has not stored a savings period');
  }
  return latestPeriod;
}
