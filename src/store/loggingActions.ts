/** Logs cigarettes and cravings as they happen. */
import { getDayKey, getSingleDayRange } from '../domain/calendar';
import { MAX_CIGARETTES_PER_DAY } from '../domain/limits';
import type { Cigarette, Craving } from '../domain/model';
import { RuleError } from '../domain/RuleError';
import { selectDayCounts } from '../services/storage/countQueries';
import { selectCigarette } from '../services/storage/entryQueries';
import { commitEntryChange, type CommittedChange } from './commit';
import type { AppStore } from './createAppStore';

function assertNotFuture(smokedAt: number): void {
  if (smokedAt > Date.now()) {
    throw new RuleError('futureTime', `smokedAt ${smokedAt} is after the current time`);
  }
}

function buildCigarette(
  store: AppStore,
  fields: Pick<Cigarette, 'id' | 'smokedAt' | 'source'>,
): Cigarette {
  const dayKey = getDayKey(fields.smokedAt, store.getState().timeZone);
  return { ...fields, dayKey, triggerIds: [], createdAt: Date.now() };
}

function addCigarette(store: AppStore, smokedAt: number, source: Cigarette['source']) {
  return commitEntryChange(store, (_database, generateId) => ({
    added: { cigarettes: [buildCigarette(store, { id: generateId(), smokedAt, source })] },
  }));
}

export function logCigarette(store: AppStore): Promise<CommittedChange> {
  return addCigarette(store, Date.now(), 'tap');
}

export async function backdateCigarette(
  store: AppStore,
  smokedAt: number,
): Promise<CommittedChange> {
  assertNotFuture(smokedAt);
  return addCigarette(store, smokedAt, 'backdated');
}

/** The outcome `smoked` also logs a linked cigarette, unless today is at the daily limit. */
export function logCraving(
  store: AppStore,
  fields: Pick<Craving, 'startedAt' | 'durationSec' | 'outcome'>,
): Promise<CommittedChange> {
  const smokedAt = Date.now();
  return commitEntryChange(store, async (database, generateId) => {
    const dayKey = getDayKey(fields.startedAt, store.getState().timeZone);
    const craving = { ...fields, id: generateId(), dayKey, cigaretteId: null };
    const cigarette = buildCigarette(store, { id: generateId(), smokedAt, source: 'craving' });
    const [counts] = await selectDayCounts(database, getSingleDayRange(cigarette.dayKey));
    if (fields.outcome === 'resisted' || (counts?.smokedCount ?? 0) >= MAX_CIGARETTES_PER_DAY) {
      return { added: { cravings: [craving] } };
    }
    return {
      added: { cigarettes: [cigarette], cravings: [{ ...craving, cigaretteId: cigarette.id }] },
    };
  });
}

/** Changes the triggers, the time or both. A new time can move the cigarette to another day. */
export async function updateCigarette(
  store: AppStore,
  cigaretteId: string,
  { triggerIds, smokedAt }: Partial<Pick<Cigarette, 'triggerIds' | 'smokedAt'>>,
): Promise<CommittedChange> {
  if (smokedAt !== undefined) {
    assertNotFuture(smokedAt);
  }
  return commitEntryChange(store, async (database) => {
    const stored = await selectCigarette(database, cigaretteId);
    if (!stored) {
      throw new RuleError('invalidInput', `No cigarette has the id ${cigaretteId}`);
    }
    const updated = { ...stored, triggerIds: triggerIds ?? stored.triggerIds };
    if (smokedAt !== undefined) {
      updated.smokedAt = smokedAt;
      updated.dayKey = getDayKey(smokedAt, store.getState().timeZone);
      updated.source = stored.source === 'backfilled' ? 'backdated' : stored.source;
    }
    return { removed: { cigarettes: [stored] }, added: { cigarettes: [updated] } };
  });
}
