/** The sample data of `?scenario=`, dated relative to today. */
import { addDays, getDayKey } from '../../src/domain/calendar';
import { computeQuota, type PlanParameters } from '../../src/domain/quota';
import { insertEntries } from '../../src/services/storage/entryWrites';
import type { SqlDatabase } from '../../src/services/storage/SqlDatabase';
import { insertRows, updateRows } from '../../src/services/storage/statements';
import { createRandom, generateHistory } from './generateHistory';
import { insertProfile, type ProfileOptions } from './insertProfile';

interface Scenario {
  pastDayCount: number;
  plan?: PlanParameters & ProfileOptions;
  /** The count of the day `daysAgo`, given a count near its quota. Null leaves it unlogged. */
  getCount: (daysAgo: number, typicalCount: number) => number | null;
  reasons?: string[];
}

const DEFAULT_PLAN = { baselinePerDay: 20, targetPerDay: 0, lengthDays: 56 };
const STEADY_PLAN = { baselinePerDay: 30, targetPerDay: 21, lengthDays: 14, isTargetKept: true };
/** Old gaps of the sample data, which Today's card does not mention. */
const DISMISSED_DAYS_AGO = 7;

const SCENARIOS = {
  'first-day': { pastDayCount: 0, getCount: () => null },
  'week-4': {
    pastDayCount: 22,
    getCount: (daysAgo, count) => ([10, 11].includes(daysAgo) ? null : count),
    reasons: ['Keep up with the kids on the bike.', 'A week by the sea next summer.'],
  },
  'unlogged-days': {
    pastDayCount: 22,
    getCount: (daysAgo, count) => ([1, 2].includes(daysAgo) ? null : count),
  },
  'over-quota': {
    pastDayCount: 22,
    getCount: (daysAgo, count) => (daysAgo <= 3 ? count + 14 : count),
  },
  'plan-ended': { pastDayCount: 60, getCount: (daysAgo, count) => (daysAgo <= 4 ? 0 : count) },
  'daily-limit': {
    pastDayCount: 1,
    plan: { baselinePerDay: 100, targetPerDay: 95, lengthDays: 182, packPriceCents: 10_000 },
    getCount: () => 100,
  },
  'three-months': { pastDayCount: 90, plan: STEADY_PLAN, getCount: () => 20 },
  'ten-years': { pastDayCount: 3650, plan: STEADY_PLAN, getCount: () => 20 },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return name in SCENARIOS;
}

export async function seedScenario(
  database: SqlDatabase,
  name: ScenarioName,
  { now, timeZone, seed = 1 }: { now: number; timeZone: string; seed?: number },
): Promise<void> {
  const scenario: Scenario = SCENARIOS[name];
  const { pastDayCount, plan = DEFAULT_PLAN, getCount, reasons = [] } = scenario;
  const todayKey = getDayKey(now, timeZone);
  const startDay = addDays(todayKey, -pastDayCount);
  const getRandom = createRandom(seed);
  const dailyCounts = Array.from({ length: pastDayCount + 1 }, (_, dayIndex) => {
    const deviation = getRandom(7) === 0 ? 2 : -getRandom(3);
    const typicalCount = Math.max(0, computeQuota(plan, dayIndex) + deviation);
    return getCount(pastDayCount - dayIndex, typicalCount);
  });
  const history = generateHistory({ startDay, dailyCounts, now, timeZone, seed });

  await insertProfile(database, { ...plan, startDate: startDay, timeZone });
  await insertEntries(database, {
    ...history,
    smokeFreeDays: history.smokeFreeDays.filter((dayKey) => dayKey < todayKey),
  });
  await insertRows(
    database,
    'reasons',
    reasons.map((text, index) => ({ id: `reason-${index}`, text })),
  );
  await updateRows(database, 'settings', {
    unloggedDismissedDay: addDays(todayKey, -DISMISSED_DAYS_AGO),
  });
}
