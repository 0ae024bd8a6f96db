import type { AppStore } from '../../src/store/createAppStore';
import {
  addCustomTrigger,
  archiveTrigger,
  renameTrigger,
  restoreTrigger,
} from '../../src/store/triggerActions';
import { createTestStore } from '../support/createTestStore';

function listCustomTriggers(store: AppStore) {
  return store.getState().triggers.filter(({ builtIn }) => !builtIn);
}

/** Has one archived trigger, "Driving", and `activeCount` active ones. */
async function createTriggerStore(activeCount = 0) {
  const { store } = await createTestStore();
  const archivedId = await addCustomTrigger(store, 'Driving');
  await archiveTrigger(store, archivedId);
  for (let index = 0; index < activeCount; index++) {
    await addCustomTrigger(store, `Trigger ${index}`);
  }
  return { store, archivedId };
}

test.each([
  ['is trimmed and NFC-normalized', '  E\u0301nervement ', '\u00c9nervement'],
  ['can have 24 code points', '🚗'.repeat(24), '🚗'.repeat(24)],
  ['stays text in SQL', "'); DROP TABLE plans; --", "'); DROP TABLE plans; --"],
  ['can be the current one in another case', 'DRIVING', 'DRIVING'],
])('a new label %s', async (_, text, customLabel) => {
  const { store, archivedId } = await createTriggerStore();

  await renameTrigger(store, archivedId, text);

  expect(listCustomTriggers(store)).toMatchObject([{ customLabel }]);
});

test.each([' ', 'a'.repeat(25), 'coffee', 'DRIVING'])(
  'renaming to "%s" is refused',
  async (text) => {
    const { store } = await createTriggerStore();
    const id = await addCustomTrigger(store, 'Phone');

    await expect(renameTrigger(store, id, text)).rejects.toMatchObject({ code: 'invalidInput' });
  },
);

test('adding the label of an active trigger in another case selects it', async () => {
  const { store } = await createTestStore();

  expect(await addCustomTrigger(store, 'COFFEE')).toBe('coffee');
  expect(listCustomTriggers(store)).toEqual([]);
});

test('adding the label of an archived trigger restores it', async () => {
  const { store, archivedId } = await createTriggerStore();

  await addCustomTrigger(store, 'driving');

  expect(listCustomTriggers(store)).toMatchObject([
    { id: archivedId, customLabel: 'Driving', archived: false },
  ]);
});

test('an archived trigger does not count toward the limit of 20', async () => {
  const { store } = await createTriggerStore(20);

  expect(listCustomTriggers(store)).toHaveLength(21);
});

test.each(['Phone', 'Driving'])('adding "%s" to 20 active triggers is refused', async (text) => {
  const { store } = await createTriggerStore(20);

  await expect(addCustomTrigger(store, text)).rejects.toMatchObject({ code: 'invalidInput' });
});

test('of two concurrent writes for the 20th trigger, the second is refused', async () => {
  const { store, archivedId } = await createTriggerStore(19);

  const results = await Promise.allSettled([
    addCustomTrigger(store, 'Phone'),
    restoreTrigger(store, archivedId),
  ]);

  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'triggerLimit' } }]);
});
