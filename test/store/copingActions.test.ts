import {
  addReason,
  deleteReason,
  saveCopingPlan,
  updateReason,
} from '../../src/store/copingActions';
import type { AppStore } from '../../src/store/createAppStore';
import { createTestStore } from '../support/createTestStore';

const listReasonTexts = (store: AppStore) => store.getState().reasons.map(({ text }) => text);
const getCoffeePlan = (store: AppStore) =>
  store.getState().triggers.find(({ id }) => id === 'coffee')?.copingPlan;

async function createStoreWithReasons(texts: string[]) {
  const { store } = await createTestStore();
  for (const text of texts) {
    await addReason(store, text);
  }
  return store;
}

test('a plan is stored as one normalized line, with its quotes as text', async () => {
  const { store } = await createTestStore();

  await saveCopingPlan(store, 'coffee', ` I'll say "no";\n-- {{then}} walk `);

  expect(getCoffeePlan(store)).toBe(`I'll say "no"; -- {{then}} walk`);
});

test('a blank plan removes the stored one', async () => {
  const { store } = await createTestStore();
  await saveCopingPlan(store, 'coffee', 'I walk.');

  await saveCopingPlan(store, 'coffee', '  ');

  expect(getCoffeePlan(store)).toBeNull();
});

test('a plan holds 140 code points and no more', async () => {
  const { store } = await createTestStore();
  await saveCopingPlan(store, 'coffee', '🚲'.repeat(140));

  await expect(saveCopingPlan(store, 'coffee', 'a'.repeat(141))).rejects.toMatchObject({
    code: 'invalidInput',
  });
  expect(getCoffeePlan(store)).toBe('🚲'.repeat(140));
});

test.each([
  ['blank', ' '],
  ['81 characters long', 'a'.repeat(81)],
])('a reason that is %s is refused', async (_, text) => {
  const store = await createStoreWithReasons(['a'.repeat(80)]);
  const reasonId = store.getState().reasons[0]!.id;

  await expect(addReason(store, text)).rejects.toMatchObject({ code: 'invalidInput' });
  await expect(updateReason(store, reasonId, text)).rejects.toMatchObject({ code: 'invalidInput' });
  expect(listReasonTexts(store)).toEqual(['a'.repeat(80)]);
});

test('a sixth reason is refused, even when all six are added at once', async () => {
  const { store } = await createTestStore();

  const results = await Promise.allSettled(
    ['1', '2', '3', '4', '5', '6'].map((text) => addReason(store, text)),
  );

  expect(results[5]).toMatchObject({ reason: { code: 'invalidInput' } });
  expect(listReasonTexts(store)).toEqual(['1', '2', '3', '4', '5']);
});

test('undoing a delete restores the reason at its index', async () => {
  const store = await createStoreWithReasons(['First', 'Second', 'Third']);
  const undo = await deleteReason(store, store.getState().reasons[1]!);
  expect(listReasonTexts(store)).toEqual(['First', 'Third']);

  await undo();

  expect(listReasonTexts(store)).toEqual(['First', 'Second', 'Third']);
});
