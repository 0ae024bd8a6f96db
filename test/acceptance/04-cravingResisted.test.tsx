import { screen } from '@testing-library/react-native';
import { buildCraving } from '../support/entries';
import { advanceTime, openTab, pressButton, renderApp } from '../support/renderApp';
import { CRAVINGS_CHART, readChartDays } from '../support/tracking';

test('resisting for 2:00 saves a resisted craving and raises today’s bar by 1', async () => {
  const services = await renderApp({ cravings: [buildCraving('2026-03-10T09:00+01:00')] });
  await openTab('Tracking');
  expect(readChartDays(CRAVINGS_CHART)).toEqual([
    'Tuesday 10 March: Held on: 1. Ended in a cigarette: 0.',
  ]);

  await openTab('Today');
  await pressButton('I want to smoke');
  await advanceTime(120_000);
  await pressButton('I held on');
  await pressButton('Done');
  await openTab('Tracking');

  expect((await services.readEntries()).cravings[1]).toMatchObject({
    outcome: 'resisted',
    durationSec: 120,
    dayKey: '2026-03-10',
  });
  expect(screen.getByRole('heading', { name: 'Cravings overcome 2' })).toBeOnTheScreen();
  expect(readChartDays(CRAVINGS_CHART)).toEqual([
    'Tuesday 10 March: Held on: 2. Ended in a cigarette: 0.',
  ]);
});
