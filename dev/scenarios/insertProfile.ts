import { getTimestamp } from '../../src/domain/calendar';
import type { DayKey, Plan, Profile, SavingsPeriod } from '../../src/domain/model';
import type { SqlDatabase } from '../../src/services/storage/SqlDatabase';
import { insertRows, updateRows } from '../../src/services/storage/statements';

export type ProfileOptions = Partial<Omit<Profile & Plan & SavingsPeriod, 'id' | 'startDay'>>;

/** Stores what onboarding stores. The defaults: 20 a day down to 0 in 56 days, 20 for 12.00 EUR. */
export async function insertProfile(
  database: SqlDatabase,
  options: ProfileOptions & { startDate: DayKey; timeZone: string },
): Promise<void> {
  const { startDate, timeZone } = options;
  const fields = {
    currency: 'EUR',
    language: 'system',
    theme: 'system',
    onboardedAt: getTimestamp(startDate, 0, timeZone),
    baselinePerDay: 20,
    targetPerDay: 0,
    lengthDays: 56,
    isTargetKept: false,
    packSize: 20,
    packPriceCents: 1200,
    ...options,
  };
  await insertRows(database, 'profile', [{ ...fields, id: 'profile' }]);
  await insertRows(database, 'plans', [{ ...fields, id: 'first-plan' }]);
  await insertRows(database, 'savingsPeriods', [{ ...fields, startDay: startDate }]);
  await updateRows(database, 'settings', { dayKeyTimeZone: timeZone });
}
