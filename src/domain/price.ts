import { isInRange, PACK_PRICE_CENTS_RANGE } from './limits';

const PRICE_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?$/;

/** Accepts a decimal point or comma. Null when `text` is not a price from 0.01 to 100. */
export function parsePriceCents(text: string): number | null {
  const match = PRICE_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, units = '', decimals = ''] = match;
  const cents = Number(units) * 100 + Number(decimals.padEnd(2, '0'));
  return isInRange(cents, PACK_PRICE_CENTS_RANGE) ? cents : null;
}
