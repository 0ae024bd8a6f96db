import {
  importHistory,
  previewImport,
  shareHistoryCsv,
} from '../../src/store/historyTransferActions';
import { syncWithDevice } from '../../src/store/lifecycleActions';
import { logCigarette, updateCigarette } from '../../src/store/loggingActions';
import { createTestStore } from '../support/createTestStore';
import { buildCigarette, buildCigarettes, buildCraving } from '../support/entries';
import { createPickedFile } from '../support/FakeFileService';
import { parseText } from '../support/historyFiles';

const HISTORY_TEXT =
  'Date,Time,Trigger\n2026-02-02,8:00,Bus\n2026-02-02,8:00,\n2026-02-03,9:00,Work';

test('a preview writes nothing', async () => {
  const { store, readEntries } = await createTestStore();

  const preview = await previewImport(store, createPickedFile('a.csv', HISTORY_TEXT), 'dayFirst');

  expect(preview).toMatchObject({ summary: { cigaretteCount: 3 } });
  expect((await readEntries()).cigarettes).toEqual([]);
});

test('importing a file twice adds nothing', async () => {
  const { store, readEntries } = await createTestStore();
  await importHistory(store, parseText(HISTORY_TEXT));

  await importHistory(store, parseText(HISTORY_TEXT));

  expect((await readEntries()).cigarettes).toHaveLength(3);
  expect(store.getState().triggers.filter(({ builtIn }) => !builtIn)).toHaveLength(1);
});

test('an import takes account of a cigarette logged after the file was read', async () => {
  const { store } = await createTestStore();
  const history = parseText('Date,Cigarettes\n2026-03-09,4\n2026-03-10,6');
  await logCigarette(store);

  const { summary } = await importHistory(store, history);

  expect(summary.dailyCounts).toEqual([['2026-03-09', 4]]);
});

test('undo restores the log, its smoke-free days and its triggers', async () => {
  const { store, readEntries, readStoredState } = await createTestStore({
    cigarettes: [buildCigarette('2026-02-03T07:00+01:00')],
    smokeFreeDays: ['2026-02-02'],
  });
  const expectedData = [await readEntries(), await readStoredState()];
  const { undo } = await importHistory(store, parseText(HISTORY_TEXT));

  await undo();

  expect([await readEntries(), await readStoredState()]).toEqual(expectedData);
});

test('undo keeps an imported trigger that another cigarette has since received', async () => {
  const cigarette = buildCigarette('2026-03-10T09:00+01:00');
  const { store, readEntries } = await createTestStore({ cigarettes: [cigarette] });
  const { undo } = await importHistory(store, parseText(HISTORY_TEXT));
  const triggerIds = [store.getState().triggers.at(-1)!.id];
  await updateCigarette(store, cigarette.id, { triggerIds });

  await undo();

  expect((await readEntries()).cigarettes).toEqual([{ ...cigarette, triggerIds }]);
});

test('an import uses the days of a time zone that changed after the preview', async () => {
  const { store, device, readEntries } = await createTestStore();
  const history = parseText('Date,Time\n2026-02-02,1:00');
  device.timeZone = 'America/Toronto';
  await syncWithDevice(store);

  await importHistory(store, history);

  expect((await readEntries()).cigarettes).toMatchObject([{ dayKey: '2026-02-01' }]);
});

test.each(['en-US', 'fr-FR'])('an export in %s imports into a new log', async (languageTag) => {
  const source = await createTestStore({
    languageTag,
    cigarettes: [
      ...buildCigarettes(2, '2026-03-02T12:00+01:00', { source: 'backfilled' }),
      buildCigarette('2026-03-04T00:05:09.250+01:00', { triggerIds: ['afterMeal', 'party'] }),
    ],
    cravings: [buildCraving('2026-03-03T10:00+01:00', { durationSec: 45 })],
    smokeFreeDays: ['2026-03-03'],
  });
  await shareHistoryCsv(source.store);
  const { store, readEntries } = await createTestStore();

  await importHistory(store, parseText(source.files.sharedTextFiles[0]!.content));

  expect(await readEntries()).toMatchObject({
    cigarettes: [
      { dayKey: '2026-03-02', source: 'backfilled' },
      { dayKey: '2026-03-02', source: 'backfilled' },
      { smokedAt: Date.parse('2026-03-04T00:05:09+01:00'), triggerIds: ['afterMeal', 'party'] },
    ],
    cravings: [{ dayKey: '2026-03-03', outcome: 'resisted', durationSec: 45 }],
    smokeFreeDays: ['2026-03-03'],
  });
});
