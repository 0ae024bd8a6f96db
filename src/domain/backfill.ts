/** Rules of Catch-up, which replaces the cigarettes of a past day with a count. */
import { z } from 'zod/v3';
import { addDays, clampDay } from './calendar';
import type { DaySummary, SummaryContext } from './daySummary';
import { createIntegerFieldSchema } from './fieldSchemas';
import { DAILY_COUNT_RANGE } from './limits';
import type { DayKey, DayRange } from './model';
import { getFirstPlan } from './quota';

export interface Backfill {
  dayKey: DayKey;
  count: number;
  triggerIds: string[];
}

type BackfillContext = Pick<SummaryContext, 'plans' | 'todayKey'>;

export const backfillFormSchema = z.object({ count: createIntegerFieldSchema(DAILY_COUNT_RANGE) });

/** From the first plan's start through yesterday; null until that plan has a past day. */
export function getBackfillRange({ plans, todayKey }: BackfillContext): DayRange | null {
  const startDay = getFirstPlan(plans).startDate;
  return startDay < todayKey ? { startDay, endDay: addDays(todayKey, -1) } : null;
}

export function canBackfillDay(dayKey: DayKey, context: BackfillContext): boolean {
  const range = getBackfillRange(context);
  return range !== null && clampDay(dayKey, range) === dayKey;
}

/** True when a backfill of `day` replaces a count that the user gave, which needs a confirmation. */
export function hasLoggedCount({ smokedCount, isSmokeFree }: DaySummary): boolean {
  return smokedCount > 0 || isSmokeFree;
}

/** The initial value of the stepper: the logged count, or else the quota. */
export function getDefaultBackfillCount(day: DaySummary): number {
  return hasLoggedCount(day) ? day.smokedCount : (day.quota ?? 0);
}
