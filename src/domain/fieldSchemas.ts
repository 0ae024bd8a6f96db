/**
 * Schemas of form fields, which hold the text as typed. Each message is a key under
 * `errors.fields` in the translations.
 */
import { z } from 'zod/v3';
import { isInRange, type IntegerRange } from './limits';
import { parsePriceCents } from './price';

/** NaN unless `text` is a whole number. */
export function parseWholeNumber(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

export function createIntegerFieldSchema(range: IntegerRange) {
  return z
    .string()
    .transform(parseWholeNumber)
    .refine((value) => isInRange(value, range), 'wholeNumber');
}

/** Outputs cents. */
export const priceFieldSchema = z
  .string()
  .transform((text) => parsePriceCents(text) ?? NaN)
  .refine((cents) => !Number.isNaN(cents), 'price');
