import {
  backdateCigarette,
  logCigarette,
  logCraving,
  updateCigarette,
} from '../../src/store/loggingActions';
import { createTestStore } from '../support/createTestStore';
import { buildCigarette, buildCigarettes } from '../support/entries';

const YESTERDAY_AT_9 = Date.parse('2026-03-09T09:00+01:00');
const smokedCraving = {
  startedAt: Date.parse('2026-03-10T14:28+01:00'),
  durationSec: 120,
  outcome: 'smoked',
} as const;

test('a cigarette at 21:00 in Chicago stays on that day', async () => {
  const { store, readEntries } = await createTestStore({
    now: '2026-06-10T21:00-05:00',
    timeZone: 'America/Chicago',
  });
  await logCigarette(store);
  expect((await readEntries()).cigarettes).toMatchObject([{ dayKey: '2026-06-10', source: 'tap' }]);
});

test('200 concurrent actions store exactly 100 cigarettes', async () => {
  const { store, readEntries } = await createTestStore();
  await Promise.allSettled(Array.from({ length: 200 }, () => logCigarette(store)));
  expect((await readEntries()).cigarettes).toHaveLength(100);
});

test('a time in the future is refused', async () => {
  const { store } = await createTestStore();
  await expect(backdateCigarette(store, Date.now() + 1)).rejects.toMatchObject({
    code: 'futureTime',
  });
});

describe('when yesterday has 100 cigarettes', () => {
  const createFullStore = () =>
    createTestStore({
      cigarettes: [
        buildCigarette('2026-03-10T08:00+01:00', { id: 'today' }),
        buildCigarette('2026-03-09T08:00+01:00', { id: 'yesterday' }),
        ...buildCigarettes(99, '2026-03-09T08:00+01:00'),
      ],
    });

  test('backdating to it is refused', async () => {
    const { store } = await createFullStore();
    await expect(backdateCigarette(store, YESTERDAY_AT_9)).rejects.toMatchObject({
      code: 'dailyLimit',
    });
  });

  test('moving a cigarette to it is refused', async () => {
    const { store } = await createFullStore();
    await expect(
      updateCigarette(store, 'today', { smokedAt: YESTERDAY_AT_9 }),
    ).rejects.toMatchObject({ code: 'dailyLimit' });
  });

  test('a cigarette can still move within it', async () => {
    const { store, readEntries } = await createFullStore();
    await updateCigarette(store, 'yesterday', { smokedAt: YESTERDAY_AT_9 });
    expect((await readEntries()).cigarettes[99]?.smokedAt).toBe(YESTERDAY_AT_9);
  });
});

describe('a cigarette backdated to a smoke-free day', () => {
  test('removes the smoke-free row', async () => {
    const { store, readEntries } = await createTestStore({ smokeFreeDays: ['2026-03-09'] });
    await backdateCigarette(store, YESTERDAY_AT_9);
    expect((await readEntries()).smokeFreeDays).toEqual([]);
  });

  test('restores the row on undo', async () => {
    const { store, readEntries } = await createTestStore({ smokeFreeDays: ['2026-03-09'] });
    const { undo } = await backdateCigarette(store, YESTERDAY_AT_9);
    await undo();
    expect(await readEntries()).toEqual({
      cigarettes: [],
      cravings: [],
      smokeFreeDays: ['2026-03-09'],
    });
  });
});

describe('a smoked craving', () => {
  test('keeps its link when the cigarette is tagged', async () => {
    const { store, readEntries } = await createTestStore();
    const { change } = await logCraving(store, smokedCraving);
    const cigaretteId = change.added!.cigarettes![0]!.id;

    await updateCigarette(store, cigaretteId, { triggerIds: ['coffee'] });

    expect((await readEntries()).cravings).toMatchObject([{ cigaretteId }]);
  });

  test('belongs to the day of its start, and its cigarette to the day of the answer', async () => {
    const { store, readEntries } = await createTestStore({ now: '2026-03-11T00:01+01:00' });
    await logCraving(store, { ...smokedCraving, startedAt: Date.parse('2026-03-10T23:59+01:00') });
    expect(await readEntries()).toMatchObject({
      cravings: [{ dayKey: '2026-03-10' }],
      cigarettes: [{ dayKey: '2026-03-11', source: 'craving' }],
    });
  });
});
