/** Rules for custom trigger labels, and the trigger ranking. */
import { MAX_ACTIVE_CUSTOM_TRIGGERS, MAX_TRIGGER_LABEL_LENGTH } from './limits';
import type { Trigger } from './model';
import { countCodePoints, normalizeText } from './text';

/** A trigger with its label in the app's language. */
export type LabeledTrigger = Trigger & { label: string };

export type TriggerLabelError = 'labelEmpty' | 'labelTooLong' | 'triggerLimit';

/** How often each trigger was chosen in a range. */
export interface TriggerCounts {
  counts: { triggerId: string; count: number }[];
  /** Cigarettes with at least one trigger. */
  taggedCount: number;
}

export interface RankedTrigger {
  trigger: LabeledTrigger;
  count: number;
  /** Percentage of the tagged cigarettes. The shares of a ranking can sum above 100. */
  share: number;
}

/** Ignores case. Archived triggers match too. */
export function findTriggerByLabel(
  triggers: LabeledTrigger[],
  text: string,
): LabeledTrigger | undefined {
  const lowerCaseLabel = normalizeText(text).toLowerCase();
  return triggers.find(({ label }) => label.toLowerCase() === lowerCaseLabel);
}

export function countActiveCustomTriggers(triggers: Trigger[]): number {
  return triggers.filter(({ builtIn, archived }) => !builtIn && !archived).length;
}

export function isActiveLabel(triggers: LabeledTrigger[], text: string): boolean {
  return findTriggerByLabel(triggers, text)?.archived === false;
}

export function hasReachedTriggerLimit(triggers: Trigger[]): boolean {
  return countActiveCustomTriggers(triggers) >= MAX_ACTIVE_CUSTOM_TRIGGERS;
}

export function validateLabelLength(text: string): TriggerLabelError | null {
  const length = countCodePoints(normalizeText(text));
  if (length === 0) {
    return 'labelEmpty';
  }
  return length > MAX_TRIGGER_LABEL_LENGTH ? 'labelTooLong' : null;
}

/** The label of an active trigger is valid at the limit, because adding it only selects that one. */
export function validateNewTrigger(
  triggers: LabeledTrigger[],
  text: string,
): TriggerLabelError | null {
  const exceedsLimit = !isActiveLabel(triggers, text) && hasReachedTriggerLimit(triggers);
  return validateLabelLength(text) ?? (exceedsLimit ? 'triggerLimit' : null);
}

/** Sorts by count, then by label with `compareLabels`. Unused triggers are omitted. */
export function rankTriggers(
  { counts, taggedCount }: TriggerCounts,
  triggers: LabeledTrigger[],
  compareLabels: (left: string, right: string) => number,
): RankedTrigger[] {
  const countById = new Map(counts.map(({ triggerId, count }) => [triggerId, count]));
  return triggers
    .flatMap((trigger) => {
      const count = countById.get(trigger.id);
      return count ? [{ trigger, count, share: Math.round((100 * count) / taggedCount) }] : [];
    })
    .sort(
      (left, right) =>
        right.count - left.count || compareLabels(left.trigger.label, right.trigger.label),
    );
}
