import { backfillDay, deleteDayEntry } from '../../src/store/historyActions';
import { updateCigarette } from '../../src/store/loggingActions';
import { loadDayEntries } from '../../src/store/trackingQueries';
import type { TestOptions } from '../support/createTestServices';
import { createTestStore } from '../support/createTestStore';
import { buildCigarette, buildCigarettes, buildCraving } from '../support/entries';

const dayKey = '2026-03-09';
const cigarette = buildCigarette('2026-03-09T09:02+01:00', { triggerIds: ['coffee'] });
const craving = buildCraving('2026-03-09T09:00+01:00', {
  outcome: 'smoked',
  cigaretteId: cigarette.id,
});
const linkedRows = { cigarettes: [cigarette], cravings: [craving], smokeFreeDays: [] };
const unlinkedCraving = { ...craving, cigaretteId: null };

async function createStore(options: TestOptions = linkedRows) {
  const services = await createTestStore({ profile: { startDate: '2026-03-01' }, ...options });
  const entries = await services.repository.runQuery((database) =>
    loadDayEntries(database, dayKey),
  );
  return { ...services, entries };
}

describe('backfillDay', () => {
  test('replaces the cigarettes with backfilled ones at 12:00, and keeps the cravings', async () => {
    const { store, readEntries } = await createStore();

    await backfillDay(store, { dayKey, count: 2, triggerIds: ['party'] });

    const smokedAt = Date.parse('2026-03-09T12:00+01:00');
    const expectedRow = { dayKey, smokedAt, source: 'backfilled', triggerIds: ['party'] };
    expect(await readEntries()).toMatchObject({
      cigarettes: [expectedRow, expectedRow],
      cravings: [unlinkedCraving],
    });
  });

  test('with 0 marks the day smoke-free, also when it already is', async () => {
    const { store, readEntries } = await createStore();

    await backfillDay(store, { dayKey, count: 0, triggerIds: [] });
    await backfillDay(store, { dayKey, count: 0, triggerIds: [] });

    expect(await readEntries()).toMatchObject({ cigarettes: [], smokeFreeDays: [dayKey] });
  });

  test('with a count removes the smoke-free row, which Undo restores', async () => {
    const { store, readEntries } = await createStore({ smokeFreeDays: [dayKey] });

    const { undo } = await backfillDay(store, { dayKey, count: 1, triggerIds: [] });
    expect((await readEntries()).smokeFreeDays).toEqual([]);

    await undo();
    expect(await readEntries()).toEqual({ cigarettes: [], cravings: [], smokeFreeDays: [dayKey] });
  });

  test.each([0, 100])('with %i is undone with its triggers and craving links', async (count) => {
    const { store, readEntries } = await createStore();
    const { undo } = await backfillDay(store, { dayKey, count, triggerIds: [] });

    await undo();

    expect(await readEntries()).toEqual(linkedRows);
  });

  test('is undone on a day that a time-zone change has taken above 100', async () => {
    const cigarettes = buildCigarettes(120, '2026-03-09T10:00+01:00');
    const { store, readEntries } = await createStore({ cigarettes });
    const { undo } = await backfillDay(store, { dayKey, count: 10, triggerIds: [] });

    await undo();

    expect((await readEntries()).cigarettes).toEqual(cigarettes);
  });

  test.each([
    ['2026-03-10', 5, 'dayOutOfRange'],
    ['2026-02-28', 5, 'dayOutOfRange'],
    [dayKey, 101, 'invalidInput'],
    [dayKey, -1, 'invalidInput'],
    [dayKey, 1.5, 'invalidInput'],
  ])('refuses %s with a count of %d as %s', async (invalidDay, count, code) => {
    const { store, readEntries } = await createStore();

    const result = backfillDay(store, { dayKey: invalidDay, count, triggerIds: [] });

    await expect(result).rejects.toMatchObject({ code });
    expect(await readEntries()).toEqual(linkedRows);
  });
});

describe('deleteDayEntry', () => {
  test('nulls the link of a deleted cigarette’s craving, and Undo restores it', async () => {
    const { store, entries, readEntries } = await createStore();

    const { undo } = await deleteDayEntry(store, entries[0]!);
    expect(await readEntries()).toMatchObject({ cigarettes: [], cravings: [unlinkedCraving] });

    await undo();
    expect(await readEntries()).toEqual(linkedRows);
  });

  test('keeps the cigarette of a deleted craving', async () => {
    const { store, entries, readEntries } = await createStore();

    await deleteDayEntry(store, entries[1]!);

    expect(await readEntries()).toMatchObject({ cigarettes: [cigarette], cravings: [] });
  });

  test('restores the stored triggers on Undo, not those of an outdated entry', async () => {
    const { store, entries, readEntries } = await createStore();
    await updateCigarette(store, cigarette.id, { triggerIds: ['work'] });
    const { undo } = await deleteDayEntry(store, entries[0]!);

    await undo();

    expect((await readEntries()).cigarettes).toMatchObject([{ triggerIds: ['work'] }]);
  });

  test('refuses an entry that no longer exists', async () => {
    const { store, entries } = await createStore();
    await deleteDayEntry(store, entries[0]!);

    await expect(deleteDayEntry(store, entries[0]!)).rejects.toMatchObject({ name: 'RuleError' });
  });
});

describe('updateCigarette with a new time', () => {
  const smokedAt = Date.parse('2026-03-08T23:00+01:00');

  test('is refused when the destination day has 100', async () => {
    const { store } = await createStore({
      cigarettes: [cigarette, ...buildCigarettes(100, '2026-03-08T10:00+01:00')],
    });

    const result = updateCigarette(store, cigarette.id, { smokedAt });

    await expect(result).rejects.toMatchObject({ code: 'dailyLimit' });
  });

  test('is accepted within a day that has 100', async () => {
    const cigarettes = buildCigarettes(100, '2026-03-08T10:00+01:00');
    const { store, readEntries } = await createStore({ cigarettes });

    await updateCigarette(store, cigarettes[0]!.id, { smokedAt });

    expect((await readEntries()).cigarettes[99]).toMatchObject({ smokedAt });
  });

  test('removes the destination day’s smoke-free row and keeps the craving link', async () => {
    const { store, readEntries } = await createStore({
      ...linkedRows,
      smokeFreeDays: ['2026-03-08'],
    });

    await updateCigarette(store, cigarette.id, { smokedAt });

    expect(await readEntries()).toMatchObject({ cravings: [craving], smokeFreeDays: [] });
  });
});
