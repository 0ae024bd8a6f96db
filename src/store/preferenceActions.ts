import type { Profile } from '../domain/model';
import { updateRows } from '../services/storage/statements';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';

export function savePreference(
  store: AppStore,
  preference: Pick<Profile, 'language'> | Pick<Profile, 'theme'>,
): Promise<void> {
  return commitTransaction(store, (database) => updateRows(database, 'profile', preference));
}
