import { savePreference } from '../../src/store/preferenceActions';
import { createTestStore } from '../support/createTestStore';

test('a commit keeps the objects of the state that it did not change', async () => {
  const { store } = await createTestStore();
  const { plans, triggers } = store.getState();

  await savePreference(store, { theme: 'dark' });

  expect(store.getState().plans).toBe(plans);
  expect(store.getState().triggers).toBe(triggers);
});
