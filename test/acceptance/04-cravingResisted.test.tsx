import { screen } from '@testing-library/react-native';
import { buildCraving } from '../support/entries';
import { advanceTime, openTab, pressButton, renderApp } from '../support/renderApp';
import { CRAVINGS_CHART, readChartDays } from '../support/tracking';

async function resistCraving(): Promise<void> {
  await pressButton('I want to smoke');
  await advanceTime(120_000);
  await pressButton('I held on');
  await pressButton('Done');
}

test('resisting for 2:00 saves a resisted craving', async () => {
  const { readEntries } = await renderApp();

  await resistCraving();

  expect((await readEntries()).cravings).toMatchObject([
    { outcome: 'resisted', durationSec: 120, dayKey: '2026-03-10' },
  ]);
});

test('a resisted craving raises today’s bar by 1', async () => {
  await renderApp({ cravings: [buildCraving('2026-03-10T09:00+01:00')] });
  await openTab('Tracking');
  expect(readChartDays(CRAVINGS_CHART)).toEqual([
    'Tuesday 10 March: Held on: 1. Ended in a cigarette: 0.',
  ]);

  await openTab('Today');
  await resistCraving();
  await openTab('Tracking');

  expect(screen.getByRole('heading', { name: 'Cravings overcome 2' })).toBeOnTheScreen();
  expect(readChartDays(CRAVINGS_CHART)).toEqual([
    'Tuesday 10 March: Held on: 2. Ended in a cigarette: 0.',
  ]);
});
