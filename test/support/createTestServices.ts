import { createDeviceLocale, FakeDevice } from '../../dev/fakes/FakeDevice';
import { FakeScheduler } from '../../dev/fakes/FakeScheduler';
import { insertProfile, type ProfileOptions } from '../../dev/scenarios/insertProfile';
import { ALL_DAYS, getDayKey } from '../../src/domain/calendar';
import type { EntrySet } from '../../src/domain/model';
import { selectEntries } from '../../src/services/storage/entryQueries';
import { insertEntries } from '../../src/services/storage/entryWrites';
import { createRepository } from '../../src/services/storage/Repository';
import type { DatabaseCallback } from '../../src/services/storage/SqlDatabase';
import { selectStoredState } from '../../src/services/storage/storedState';
import { FakeFileService } from './FakeFileService';
import { TestDatabase } from './TestDatabase';

export interface TestOptions extends Partial<EntrySet> {
  /** An ISO instant. The default is Tuesday 10 March 2026, 14:30 in Paris. */
  now?: string;
  timeZone?: string;
  languageTag?: string;
  permission?: FakeScheduler['permission'];
  /** Overrides of the default profile, whose plan starts today. Null is a fresh install. */
  profile?: ProfileOptions | null;
  /** Writes any other rows before launch. */
  seed?: DatabaseCallback<void>;
  database?: TestDatabase;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Installs fake timers at `now`, and builds fake services around the real repository. */
export async function createTestServices(options: TestOptions = {}) {
  const { now = '2026-03-10T14:30+01:00', timeZone = 'Europe/Paris', profile = {} } = options;
  const { languageTag = 'en-GB', database = new TestDatabase() } = options;
  jest.useFakeTimers({ now: new Date(now) });

  const repository = createRepository(() => Promise.resolve(database));
  if (profile) {
    await repository.runTransaction(async (handle, generateId) => {
      const startDate = getDayKey(Date.now(), timeZone);
      await insertProfile(handle, { startDate, timeZone, ...profile });
      await options.seed?.(handle, generateId);
      await insertEntries(handle, options);
    });
  }
  return {
    repository,
    scheduler: new FakeScheduler(options.permission),
    device: new FakeDevice(timeZone, createDeviceLocale(languageTag)),
    files: new FakeFileService(),
    database,
    readEntries: () => repository.runQuery((handle) => selectEntries(handle, ALL_DAYS)),
    readStoredState: () => repository.runQuery(selectStoredState),
  };
}
