/** Coping plans, personal reasons, and the cards of the craving screen. */
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { z } from 'zod/v3';
import { getMinuteOfDay } from './calendar';
import { MAX_COPING_PLAN_LENGTH, MAX_REASON_LENGTH } from './limits';
import type { Reason, Trigger } from './model';
import { Tally } from './Tally';
import { countCodePoints, normalizeText } from './text';
import type { LabeledTrigger, RankedTrigger, TriggerCounts } from './triggers';

/** The number of trailing days in which triggers are counted. */
export const TRIGGER_DAY_COUNT = 30;
/** A trigger that was chosen fewer times is not called frequent. */
export const MIN_TRIGGER_COUNT = 3;
/** "Around this hour" extends this far before and after the time of the craving. */
const WINDOW_RADIUS_MINUTES = 90;

const TIP_KEYS = ['walk', 'water', 'hands', 'room', 'message', 'senses'] as const;

/** Outputs normalized text. Empty text removes the plan. */
export const copingPlanSchema = z
  .string()
  .transform(normalizeText)
  .refine((text) => countCodePoints(text) <= MAX_COPING_PLAN_LENGTH, 'copingPlanTooLong');

/** Outputs normalized text. */
export const reasonTextSchema = z
  .string()
  .transform(normalizeText)
  .refine((text) => text !== '', 'reasonEmpty')
  .refine((text) => countCodePoints(text) <= MAX_REASON_LENGTH, 'reasonTooLong');

/** A cigarette that has a real time and at least one trigger. */
export interface TaggedCigarette {
  smokedAt: number;
  triggerIds: string[];
}

export type CopingCard =
  | { kind: 'plan'; trigger: LabeledTrigger }
  | { kind: 'reason'; text: string }
  | { kind: 'tip'; tipKey: (typeof TIP_KEYS)[number] };

/** A built-in trigger without a plan of the user's has a suggested one. */
export function getCopingPlanSource(trigger: Trigger): 'user' | 'suggestion' | 'none' {
  if (trigger.copingPlan) {
    return 'user';
  }
  return trigger.builtIn ? 'suggestion' : 'none';
}

/** The active triggers of `ranking` that reach `MIN_TRIGGER_COUNT`, most frequent first. */
export function listFrequentTriggers(ranking: RankedTrigger[]): LabeledTrigger[] {
  return ranking
    .filter(({ trigger, count }) => !trigger.archived && count >= MIN_TRIGGER_COUNT)
    .map(({ trigger }) => trigger);
}

/** Counts the triggers of the cigarettes near the wall-clock time of `timestamp`, across midnight. */
export function countTriggersNearTime(
  cigarettes: TaggedCigarette[],
  timestamp: number,
  timeZone: string,
): TriggerCounts {
  const minuteOfDay = getMinuteOfDay(timestamp, timeZone);
  const nearbyCigarettes = cigarettes.filter(({ smokedAt }) => {
    const distance = Math.abs(getMinuteOfDay(smokedAt, timeZone) - minuteOfDay);
    return Math.min(distance, minutesInDay - distance) <= WINDOW_RADIUS_MINUTES;
  });
  const countById = new Tally(nearbyCigarettes.flatMap(({ triggerIds }) => triggerIds));
  return {
    counts: countById.listCounts().map(([triggerId, count]) => ({ triggerId, count })),
    taggedCount: nearbyCigarettes.length,
  };
}

function rotateItems<Item>(items: readonly Item[], offset: number): Item[] {
  const startIndex = offset % Math.max(1, items.length);
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

/**
 * The plan of the most frequent trigger in `ranking` that has one, then the reasons, then the tips.
 * Reasons and tips rotate with `startedAt`, so that cravings do not all open on the same sentence.
 */
export function listCopingCards(
  ranking: RankedTrigger[],
  reasons: Reason[],
  startedAt: number,
): CopingCard[] {
  const offset = Math.floor(startedAt / millisecondsInMinute);
  const trigger = listFrequentTriggers(ranking).find(
    (candidate) => getCopingPlanSource(candidate) !== 'none',
  );
  return [
    ...(trigger ? [{ kind: 'plan', trigger } as const] : []),
    ...rotateItems(reasons, offset).map(({ text }) => ({ kind: 'reason', text }) as const),
    ...rotateItems(TIP_KEYS, offset).map((tipKey) => ({ kind: 'tip', tipKey }) as const),
  ];
}
