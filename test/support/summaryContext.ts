/** Builders for the tests of pure rules. */
import type { DayCounts, SummaryContext } from '../../src/domain/daySummary';
import type { DayKey, Plan } from '../../src/domain/model';

/** 20 a day down to 0 in 56 days. */
export function buildPlan(startDate: DayKey, fields: Partial<Plan> = {}): Plan {
  const parameters = { baselinePerDay: 20, targetPerDay: 0, lengthDays: 56 };
  return {
    id: startDate,
    startDate,
    ...parameters,
    supersededAt: null,
    isTargetKept: false,
    ...fields,
  };
}

/** The default plan and a pack of 20 at 12.00, both from `startDay`. */
export function buildContext(startDay: DayKey, todayKey: DayKey): SummaryContext {
  return {
    plans: [buildPlan(startDay)],
    pauses: [],
    savingsPeriods: [{ startDay, baselinePerDay: 20, packSize: 20, packPriceCents: 1200 }],
    todayKey,
  };
}

export function buildCounts(dayKey: DayKey, smokedCount: number, fields: Partial<DayCounts> = {}) {
  const zeroCounts = { resistedCount: 0, smokedCravingCount: 0, hasSmokeFreeRow: false };
  return { dayKey, smokedCount, ...zeroCounts, ...fields };
}
