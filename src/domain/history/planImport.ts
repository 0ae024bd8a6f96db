/** Computes the rows that an import adds. The preview and the write use the same plan. */
import { getTimestamp, NOON_MINUTE_OF_DAY, type ZonedNow } from '../calendar';
import type { Cigarette, Craving, EntrySet, Trigger } from '../model';
import type { LabeledTrigger } from '../triggers';
import type { CigaretteRecord } from './historyRows';
import { mapTriggerLabels } from './mapTriggerLabels';
import type { ParsedHistory } from './parseHistoryFile';
import { selectNewRecords } from './selectNewRecords';

export const SKIP_REASONS = [
  'alreadyPresent',
  'future',
  'overLimit',
  'unreadable',
  'ignored',
] as const;

interface ImportContext extends ZonedNow {
  /** Must include every entry of the days that the file covers. */
  storedEntries: EntrySet;
  triggers: Trigger[];
  generateId: () => string;
}

export interface ImportPlan {
  added: EntrySet;
  newTriggers: LabeledTrigger[];
  /** Labels that cannot become triggers. Their cigarettes are added without them. */
  droppedLabels: string[];
  /** Rows of the file, by reason. */
  skippedCounts: Record<(typeof SKIP_REASONS)[number], number>;
}

function createCigarettes(
  { dayKey, timestamp, count, triggerLabels }: CigaretteRecord,
  triggerIdByLabel: Map<string, string>,
  { now, timeZone, generateId }: ImportContext,
): Cigarette[] {
  const triggerIds = [
    ...new Set(triggerLabels.flatMap((label) => triggerIdByLabel.get(label) ?? [])),
  ];
  return Array.from({ length: count }, () => ({
    id: generateId(),
    smokedAt: timestamp ?? Math.min(getTimestamp(dayKey, NOON_MINUTE_OF_DAY, timeZone), now),
    dayKey,
    source: timestamp === null ? 'backfilled' : 'backdated',
    triggerIds,
    createdAt: now,
  }));
}

export function planImport(history: ParsedHistory, context: ImportContext): ImportPlan {
  const { storedEntries, triggers, generateId } = context;
  const { newRecords, skippedCounts } = selectNewRecords(history.records, storedEntries, context);
  const cigaretteRecords = newRecords.filter((record) => record.kind === 'cigarettes');
  const smokedRecords = cigaretteRecords.filter(({ count }) => count > 0);

  const labels = smokedRecords.flatMap(({ triggerLabels }) => triggerLabels);
  const { triggerIdByLabel, ...triggerChanges } = mapTriggerLabels(labels, triggers, generateId);
  const cigarettes = smokedRecords.flatMap((record) =>
    createCigarettes(record, triggerIdByLabel, context),
  );
  const cravings = newRecords
    .filter((record) => record.kind === 'craving')
    .map(({ timestamp, dayKey, outcome, durationSec }): Craving => ({
      id: generateId(),
      startedAt: timestamp,
      dayKey,
      durationSec,
      outcome,
      cigaretteId: null,
    }));
  const smokedDays = new Set(smokedRecords.map(({ dayKey }) => dayKey));
  const smokeFreeDays = cigaretteRecords
    .map(({ dayKey }) => dayKey)
    .filter((dayKey) => !smokedDays.has(dayKey));
  return {
    added: { cigarettes, cravings, smokeFreeDays },
    ...triggerChanges,
    skippedCounts: {
      ...skippedCounts,
      unreadable: history.unreadableRows.length,
      ignored: history.ignoredRowCount,
    },
  };
}
