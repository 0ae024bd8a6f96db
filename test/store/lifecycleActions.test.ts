import { createAppStore } from '../../src/store/createAppStore';
import { launchApp, syncWithDevice } from '../../src/store/lifecycleActions';
import { createTestServices } from '../support/createTestServices';
import { createTestStore } from '../support/createTestStore';
import { buildCigarette, buildCigarettes, buildCraving } from '../support/entries';

const parisLog = {
  now: '2026-06-12T15:00+02:00',
  cigarettes: [buildCigarette('2026-06-10T01:00+02:00')],
  cravings: [buildCraving('2026-06-10T02:00+02:00')],
};

async function changeTimeZone(app: Awaited<ReturnType<typeof createTestStore>>, timeZone: string) {
  app.device.timeZone = timeZone;
  await syncWithDevice(app.store);
}

test('entries of 10 June at night in Paris are on 9 June in Toronto', async () => {
  const app = await createTestStore(parisLog);
  await changeTimeZone(app, 'America/Toronto');
  expect(await app.readEntries()).toMatchObject({
    cigarettes: [{ dayKey: '2026-06-09' }],
    cravings: [{ dayKey: '2026-06-09' }],
  });
});

test('returning to the first zone restores every row', async () => {
  const app = await createTestStore({ ...parisLog, smokeFreeDays: ['2026-06-09'] });
  const expected = await app.readEntries();
  await changeTimeZone(app, 'America/Toronto');
  await changeTimeZone(app, 'Europe/Paris');
  expect(await app.readEntries()).toEqual(expected);
});

test('a backfilled cigarette keeps its day', async () => {
  const cigarettes = [buildCigarette('2026-06-10T12:00+02:00', { source: 'backfilled' })];
  const app = await createTestStore({ ...parisLog, cigarettes });
  await changeTimeZone(app, 'Pacific/Kiritimati');
  expect((await app.readEntries()).cigarettes).toMatchObject([{ dayKey: '2026-06-10' }]);
});

test('each entry uses the UTC offset of its own season', async () => {
  const cigarettes = [buildCigarette('2026-01-10T04:30Z'), buildCigarette('2026-06-10T04:30Z')];
  const app = await createTestStore({ ...parisLog, cigarettes });
  await changeTimeZone(app, 'America/Toronto');
  expect((await app.readEntries()).cigarettes).toMatchObject([
    { dayKey: '2026-01-09' },
    { dayKey: '2026-06-10' },
  ]);
});

test('a zone change makes no Intl call per entry', async () => {
  const cigarettes = buildCigarettes(1000, '2026-06-10T01:00+02:00');
  const app = await createTestStore({ ...parisLog, cigarettes });
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  await changeTimeZone(app, 'Asia/Tokyo');
  expect(formatToParts.mock.calls.length).toBeLessThan(20);
});

test('a zone that changed while the app was closed is applied at launch', async () => {
  const services = await createTestServices(parisLog);
  services.device.timeZone = 'America/Toronto';
  await launchApp(createAppStore(services));
  expect((await services.readEntries()).cigarettes).toMatchObject([{ dayKey: '2026-06-09' }]);
});

test('the app stays in the zone of its day keys while they cannot be rewritten', async () => {
  const app = await createTestStore(parisLog);
  app.database.setWritesFailing(true);
  await changeTimeZone(app, 'America/Toronto');
  expect(app.store.getState().timeZone).toBe('Europe/Paris');
});
