/** Input limits, shared by the forms, the store actions and the file readers. */

/** Both bounds are inclusive. */
export interface IntegerRange {
  min: number;
  max: number;
}

export const MAX_CIGARETTES_PER_DAY = 100;
export const DAILY_COUNT_RANGE: IntegerRange = { min: 0, max: MAX_CIGARETTES_PER_DAY };
export const BASELINE_RANGE: IntegerRange = { min: 1, max: MAX_CIGARETTES_PER_DAY };
export const PACK_SIZE_RANGE: IntegerRange = { min: 1, max: 50 };
export const PACK_PRICE_CENTS_RANGE: IntegerRange = { min: 1, max: 10_000 };
export const PLAN_WEEKS_RANGE: IntegerRange = { min: 2, max: 26 };

export const MAX_ACTIVE_CUSTOM_TRIGGERS = 20;
export const MAX_REASON_COUNT = 5;

// Text lengths are in code points.
export const MAX_TRIGGER_LABEL_LENGTH = 24;
export const MAX_COPING_PLAN_LENGTH = 140;
export const MAX_REASON_LENGTH = 80;

export function isInRange(value: number, { min, max }: IntegerRange): boolean {
  return value >= min && value <= max;
}

export function clampToRange(value: number, { min, max }: IntegerRange): number {
  return Math.min(Math.max(value, min), max);
}
