import { screen } from '@testing-library/react-native';
import { buildCigarettes } from '../support/entries';
import { advanceTime, openTab, pressButton, renderApp } from '../support/renderApp';
import { CIGARETTES_CHART, readChartDays } from '../support/tracking';

/** Only Tracking and Insights count triggers. */
const isTriggerCountQuery = (sql: string) => sql.includes('taggedCount');

async function visitTracking() {
  const services = await renderApp({ cigarettes: buildCigarettes(3, '2026-03-10T10:00+01:00') });
  await advanceTime(1000);
  await openTab('Tracking');
  await openTab('Today');
  services.database.statements.length = 0;
  return services;
}

test('a second visit with no write in between runs no query', async () => {
  const { database } = await visitTracking();

  await openTab('Tracking');

  expect(database.statements).toEqual([]);
});

test('a write does not reload a tab that is not selected', async () => {
  const { database } = await visitTracking();

  await pressButton(/^\+1/);

  expect(database.statements.filter(isTriggerCountQuery)).toEqual([]);
});

test('the next visit to a tab shows a write that was made elsewhere', async () => {
  await visitTracking();
  await pressButton(/^\+1/);
  await pressButton('Skip');

  await openTab('Tracking');

  expect(readChartDays(CIGARETTES_CHART).at(-1)).toMatch(/: 4 /);
});

test('the next visit to a tab retries a query that failed', async () => {
  const { database } = await renderApp();
  database.shouldFail = isTriggerCountQuery;
  await openTab('Tracking');
  await openTab('Today');
  database.shouldFail = () => false;

  await openTab('Tracking');

  expect(screen.getByText(/^Log your first cigarette/)).toBeOnTheScreen();
});
