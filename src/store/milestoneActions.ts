import { insertRows } from '../services/storage/statements';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';

/** Ignores the ids that are already acknowledged. */
export function acknowledgeMilestones(store: AppStore, milestoneIds: string[]): Promise<void> {
  return commitTransaction(store, (database) => {
    const { acknowledgedMilestoneIds } = store.getState();
    const newIds = milestoneIds.filter((id) => !acknowledgedMilestoneIds.includes(id));
    return insertRows(
      database,
      'acknowledgedMilestones',
      newIds.map((id) => ({ id })),
    );
  });
}
