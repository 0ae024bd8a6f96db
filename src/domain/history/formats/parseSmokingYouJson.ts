/** The backup of SmokingYou, in its current layout and in the older one. */
import { z } from 'zod/v3';
import { createCigaretteContent, type SourceFile } from '../historyRows';
import { parseJsonRows } from './parseJsonRows';

const fileSchema = z.object({
  entries: z.custom<unknown[]>(Array.isArray).nullish(),
  smokingEntries: z.custom<unknown[]>(Array.isArray).nullish(),
  entryTriggers: z.record(z.unknown()).nullish(),
});

const entrySchema = z.object({
  timestamp: z.union([z.number(), z.string()]),
  trigger: z.string().nullish(),
  isResisted: z.boolean().nullish(),
});

/** Its other trigger names are ours too, or custom text. */
const LABEL_BY_TRIGGER = new Map([
  ['Food/Coffee', 'Coffee'],
  ['Social', 'Party'],
]);

/** Null when `json` is in another format. */
export function parseSmokingYouJson(json: unknown): SourceFile | null {
  const { entries, smokingEntries, entryTriggers } = fileSchema.safeParse(json).data ?? {};
  const legacyEntries = smokingEntries?.map((timestamp) => ({
    timestamp,
    trigger: entryTriggers?.[String(timestamp)],
  }));
  const items = entries?.length ? entries : (legacyEntries ?? entries);
  if (!items) {
    return null;
  }
  const rows = parseJsonRows(items, entrySchema, ({ timestamp, trigger, isResisted }) => ({
    dateText: String(timestamp),
    content: isResisted
      ? { kind: 'craving', outcome: 'resisted', durationSec: 0 }
      : createCigaretteContent(1, trigger ? [LABEL_BY_TRIGGER.get(trigger) ?? trigger] : []),
  }));
  return { format: 'smokingYou', rows };
}
