/** The backup of Smoking Tracker 2. Its times are local. */
import { z } from 'zod/v3';
import { createCigaretteContent, type SourceFile } from '../historyRows';
import { parseJsonRows } from './parseJsonRows';

const fileSchema = z.object({ history: z.custom<unknown[]>(Array.isArray) });

const entrySchema = z.object({
  createdAt: z.string(),
  trigger: z.string().nullish(),
  isLent: z.boolean().nullish(),
});

/** Its other trigger names are ours too. `Routine` is a word in both of the app's languages. */
const LABELS_BY_TRIGGER = new Map([
  ['SOCIAL', ['Party']],
  ['HABIT', ['Routine']],
  ['NO_REASON', []],
]);

/** Null when `json` is in another format. */
export function parseSmokingTrackerJson(json: unknown): SourceFile | null {
  const items = fileSchema.safeParse(json).data?.history;
  if (!items) {
    return null;
  }
  const rows = parseJsonRows(items, entrySchema, ({ createdAt, trigger, isLent }) => ({
    dateText: createdAt,
    content: isLent
      ? { kind: 'ignored' }
      : createCigaretteContent(1, trigger ? (LABELS_BY_TRIGGER.get(trigger) ?? [trigger]) : []),
  }));
  return { format: 'smokingTracker', rows };
}
