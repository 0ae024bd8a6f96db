import { acknowledgeMilestones } from '../../src/store/milestoneActions';
import { createTestStore } from '../support/createTestStore';

test('acknowledging a milestone twice stores it once', async () => {
  const { store } = await createTestStore();
  await acknowledgeMilestones(store, ['resistedCount-5']);

  await acknowledgeMilestones(store, ['resistedCount-5', 'avoidedCount-20']);

  expect(store.getState().acknowledgedMilestoneIds).toEqual(['resistedCount-5', 'avoidedCount-20']);
});
