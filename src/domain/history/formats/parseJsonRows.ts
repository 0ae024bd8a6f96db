import type { z } from 'zod/v3';
import { assertRowLimit, type SourceRow } from '../historyRows';

/** Validates each item separately, so that an invalid one is an unreadable row and not a refusal. */
export function parseJsonRows<Item>(
  items: unknown[],
  itemSchema: z.ZodType<Item, z.ZodTypeDef, unknown>,
  readItem: (item: Item) => Omit<SourceRow, 'rowNumber'>,
): SourceRow[] {
  assertRowLimit(items.length);
  return items.map((item, index) => {
    const rowNumber = index + 1;
    const result = itemSchema.safeParse(item);
    return result.success
      ? { rowNumber, ...readItem(result.data) }
      : { rowNumber, dateText: '', content: { kind: 'unreadable', value: JSON.stringify(item) } };
  });
}
