import { fireEvent, screen } from '@testing-library/react-native';
import type { TestOptions } from '../../support/createTestServices';
import { buildCigarette, buildCigarettes, buildCraving } from '../../support/entries';
import {
  getTab,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  resumeAppAt,
} from '../../support/renderApp';
import {
  CIGARETTES_CHART,
  getChart,
  readChartDays,
  readRanking,
  SAVINGS_CHART,
} from '../../support/tracking';

/** Today is 10 March. The 7-day range has 39 cigarettes on 4 completed days, and 2 gaps. */
const HISTORY: TestOptions = {
  profile: { startDate: '2025-11-01', targetPerDay: 12 },
  cigarettes: [
    ...buildCigarettes(10, '2026-02-01T10:00+01:00', { triggerIds: ['work'] }),
    ...buildCigarettes(14, '2026-03-04T10:00+01:00'),
    ...buildCigarettes(13, '2026-03-05T10:00+01:00'),
    ...buildCigarettes(12, '2026-03-09T10:00+01:00'),
    ...buildCigarettes(7, '2026-03-10T10:00+01:00'),
  ],
  cravings: [buildCraving('2026-03-10T11:00+01:00'), buildCraving('2026-03-10T12:00+01:00')],
  smokeFreeDays: ['2026-03-08'],
};

async function openTracking(options = HISTORY) {
  const services = await renderApp(options);
  await openTab('Tracking');
  return services;
}

describe('without an entry', () => {
  test('the first day shows the empty state, without a backfill button', async () => {
    await openTracking({});

    expect(screen.getByText('Log your first cigarette or craving to see trends')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Catch up a day' })).not.toBeOnTheScreen();
  });

  test('the button of the empty state opens Today', async () => {
    await openTracking({});

    await pressButton('Go to Today');

    expect(getTab('Today')).toBeSelected();
  });

  test('backfill is offered once a past day exists', async () => {
    await openTracking({ profile: { startDate: '2026-03-09' } });

    expect(screen.getByRole('button', { name: 'Catch up a day' })).toBeOnTheScreen();
  });
});

test('the average and the summary use the logged, completed days', async () => {
  await openTracking();

  expect(screen.getByRole('heading', { name: 'Cigarettes 9.75 a day' })).toBeOnTheScreen();
  expect(screen.getByText('46 in all. Within your goal on 2 of 4 full days.')).toBeOnTheScreen();
});

test('the first day shows a total instead of an average', async () => {
  await openTracking({ cigarettes: buildCigarettes(3, '2026-03-10T10:00+01:00') });

  expect(screen.getByRole('heading', { name: 'Cigarettes 3 in all' })).toBeOnTheScreen();
});

test('savings start at zero in the range and skip gaps', async () => {
  await openTracking();

  expect(readChartDays(SAVINGS_CHART)).toEqual([
    'Wednesday 4 March: €3.60 that day, €3.60 so far',
    'Thursday 5 March: €4.20 that day, €7.80 so far',
    'Friday 6 March: Not logged',
    'Saturday 7 March: Not logged',
    'Sunday 8 March: €12.00 that day, €19.80 so far',
    'Monday 9 March: €4.80 that day, €24.60 so far',
    'Tuesday 10 March: €7.80 that day, €32.40 so far',
  ]);
});

test('the all-time savings include the days before the range', async () => {
  await openTracking();

  expect(screen.getByLabelText('Since you started: €38.40')).toBeOnTheScreen();
});

test('a failed read of the all-time savings has a retry', async () => {
  const { database } = await renderApp(HISTORY);
  let queryCount = 0;
  // The first query of day counts is for the ranges, and the second for the whole history.
  database.shouldFail = (sql) => sql.includes('GROUP BY dayKey') && ++queryCount > 1;
  await openTab('Tracking');
  database.shouldFail = () => false;

  await pressButton('Since you started: Try again');

  expect(screen.getByLabelText('Since you started: €38.40')).toBeOnTheScreen();
});

test.each([
  ['30 days', 29],
  ['3 months', 89],
])('the range "%s" has the day indexes 0 to %i', async (rangeLabel, max) => {
  await openTracking();

  await pressControl('radio', rangeLabel);

  expect(getChart(CIGARETTES_CHART)).toHaveAccessibilityValue({ min: 0, max });
});

test('the ranking shows its hint until the range has a tagged cigarette', async () => {
  await openTracking();
  expect(screen.getByText(/^Pick a trigger when you log a cigarette/)).toBeOnTheScreen();

  await pressControl('radio', '3 months');

  expect(readRanking()).toEqual(['Work: 10 cigarettes, 100%']);
});

test('a cigarette counts once per trigger, and shares are of the tagged cigarettes', async () => {
  await openTracking({
    cigarettes: [
      buildCigarette('2026-03-10T08:00+01:00', { triggerIds: ['stress', 'coffee', 'work'] }),
      buildCigarette('2026-03-10T09:00+01:00', { triggerIds: ['work'] }),
      buildCigarette('2026-03-10T10:00+01:00'),
    ],
  });

  expect(screen.getByText('Share of the 2 cigarettes that you tagged.')).toBeOnTheScreen();
  expect(readRanking()).toEqual([
    'Work: 2 cigarettes, 100%',
    'Coffee: 1 cigarette, 50%',
    'Stress: 1 cigarette, 50%',
  ]);
});

test('a range switch runs no query', async () => {
  const { database } = await openTracking();
  const selectRows = jest.spyOn(database, 'selectRows');

  await pressControl('radio', '30 days');

  expect(selectRows).not.toHaveBeenCalled();
});

describe('a chart', () => {
  async function openChart() {
    await openTracking();
    const chart = getChart(CIGARETTES_CHART);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });
    return (phase: 'Grant' | 'Move' | 'Release', x: number, y = 0) =>
      fireEvent(chart, `responder${phase}`, { nativeEvent: { locationX: x, pageX: x, pageY: y } });
  }

  test('toggles a day’s values on each tap', async () => {
    const fireTouch = await openChart();
    fireTouch('Grant', 50);
    fireTouch('Release', 50);
    expect(screen.getByText('13 cigarettes, goal 12')).toBeOnTheScreen();

    fireTouch('Grant', 51);
    fireTouch('Move', 52);
    fireTouch('Release', 52);
    expect(screen.queryByText('13 cigarettes, goal 12')).not.toBeOnTheScreen();
  });

  test('keeps the day on which a horizontal drag ends', async () => {
    const fireTouch = await openChart();
    fireTouch('Grant', 50);
    fireTouch('Move', 170);
    fireTouch('Release', 170);
    expect(screen.getByText('Smoke-free, goal 12')).toBeOnTheScreen();
  });

  test('selects nothing at the start of a scroll', async () => {
    const fireTouch = await openChart();
    fireTouch('Grant', 45);
    fireTouch('Move', 55, 30);
    expect(screen.queryByText('13 cigarettes, goal 12')).not.toBeOnTheScreen();
  });

  test('labels its screen reader actions', async () => {
    await openTracking();
    expect(getChart(CIGARETTES_CHART)).toHaveProp('accessibilityActions', [
      { name: 'increment', label: 'Next day' },
      { name: 'decrement', label: 'Previous day' },
    ]);
  });
});

test('just after the Paris DST change, the chart has 7 distinct days', async () => {
  await openTracking({ ...HISTORY, now: '2026-03-30T00:30+02:00' });

  expect(readChartDays(CIGARETTES_CHART).map((text) => text.split(':')[0])).toEqual([
    'Tuesday 24 March',
    'Wednesday 25 March',
    'Thursday 26 March',
    'Friday 27 March',
    'Saturday 28 March',
    'Sunday 29 March',
    'Monday 30 March',
  ]);
});

test('the range and the all-time total advance on a return to the foreground the next day', async () => {
  const services = await openTracking();

  await resumeAppAt(services, '2026-03-11T07:00+01:00');

  expect(readChartDays(CIGARETTES_CHART)[6]).toBe('Wednesday 11 March: 0 cigarettes, goal 12');
  expect(screen.getByLabelText('Since you started: €50.40')).toBeOnTheScreen();
});

test('history starts at an entry before the first plan, which has no quota', async () => {
  await openTracking({ cigarettes: buildCigarettes(2, '2026-03-09T23:00+01:00') });

  expect(readChartDays(CIGARETTES_CHART)).toEqual([
    'Monday 9 March: 2 cigarettes',
    'Tuesday 10 March: 0 cigarettes, goal 20',
  ]);
});

test('Today, Tracking and day detail agree on every figure', async () => {
  await renderApp(HISTORY);
  expect(screen.getByLabelText('7 of 12 today')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saved today: €7.80')).toBeOnTheScreen();
  expect(screen.getByLabelText('Held on: 2')).toBeOnTheScreen();

  await openTab('Tracking');
  await pressButton('Today, 7 cigarettes, goal 12, 2 held on, €7.80 saved');

  expect(screen.getByLabelText('Smoked: 7 / 12')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saved: €7.80')).toBeOnTheScreen();
  expect(screen.getByLabelText('Held on: 2')).toBeOnTheScreen();
});
