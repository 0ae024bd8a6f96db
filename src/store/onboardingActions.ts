import { getDayKey } from '../domain/calendar';
import { getPlanParameters, onboardingSchema, type OnboardingValues } from '../domain/onboarding';
import { insertRows, updateRows } from '../services/storage/statements';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';

/** Stores the profile, the first plan and the first savings period, or none of them. */
export async function completeOnboarding(store: AppStore, values: OnboardingValues): Promise<void> {
  const parsedValues = onboardingSchema.parse(values);
  const { baselinePerDay, currency, packPrice, packSize } = parsedValues;
  const onboardedAt = Date.now();
  const { timeZone } = store.getState();
  const todayKey = getDayKey(onboardedAt, timeZone);

  await commitTransaction(store, async (database, generateId) => {
    await insertRows(database, 'profile', [
      { id: generateId(), currency, language: 'system', theme: 'system', onboardedAt },
    ]);
    await insertRows(database, 'plans', [
      {
        ...getPlanParameters(parsedValues),
        id: generateId(),
        startDate: todayKey,
        isTargetKept: false,
      },
    ]);
    await insertRows(database, 'savingsPeriods', [
      { startDay: todayKey, baselinePerDay, packSize, packPriceCents: packPrice },
    ]);
    await updateRows(database, 'settings', { dayKeyTimeZone: timeZone });
  });
}
