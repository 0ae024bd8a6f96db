import { screen } from '@testing-library/react-native';
import { listDays } from '../../../src/domain/calendar';
import type { TestOptions } from '../../support/createTestServices';
import { buildCigarettes, buildCraving } from '../../support/entries';
import { WRITE_ERROR_TEXT } from '../../support/messages';
import {
  advanceTime,
  enterNumber,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  resumeAppAt,
} from '../../support/renderApp';

function buildDays(startDay: string, endDay: string, count: number) {
  return listDays({ startDay, endDay }).flatMap((dayKey) =>
    buildCigarettes(count, `${dayKey}T08:30+01:00`, { triggerIds: ['coffee'] }),
  );
}

/** 16 a day, an unlogged 3 March, then 14 a day until yesterday. */
const TWO_WEEKS: TestOptions = {
  profile: { startDate: '2026-02-24' },
  cigarettes: [
    ...buildDays('2026-02-25', '2026-03-02', 16),
    ...buildDays('2026-03-04', '2026-03-09', 14),
  ],
  cravings: [buildCraving('2026-03-09T10:00+01:00')],
};

async function openInsights(options: Parameters<typeof renderApp>[0] = TWO_WEEKS) {
  const services = await renderApp(options);
  await openTab(/^(Insights|Bilan)$/);
  await advanceTime(500);
  return services;
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe.each([true, false])('with reduceMotion %s', (reduceMotion) => {
  beforeEach(() => openInsights({ ...TWO_WEEKS, reduceMotion }));

  test('the last 7 days are compared with the baseline and the week before', () => {
    expect(screen.getByText('30% fewer')).toBeOnTheScreen();
    expect(screen.getByText('14 a day, down from 20 at the start.')).toBeOnTheScreen();
    expect(screen.getByText('The week before: 16 a day.')).toBeOnTheScreen();
  });

  test('the last 7 days total the resisted cravings and the savings', () => {
    expect(screen.getByText('1 craving overcome')).toBeOnTheScreen();
    expect(screen.getByText('€33.60 saved')).toBeOnTheScreen();
  });

  test('the label of the heatmap names its peak', () => {
    expect(
      screen.getByRole('img', { name: /Most often from 08:00 to 10:00\.$/ }),
    ).toBeOnTheScreen();
  });

  test('the new milestones are counted', () => {
    expect(screen.getByText('3 new milestones')).toBeOnTheScreen();
  });
});

test('every card is translated into French', async () => {
  await openInsights({ ...TWO_WEEKS, languageTag: 'fr-FR' });

  expect(screen.getByText('30 % de moins')).toBeOnTheScreen();
  expect(screen.getByText('Surtout de 08:00 à 10:00.')).toBeOnTheScreen();
  expect(screen.getByText(/^Quand je prends un café/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Dimanche 1er mars, 16 sur 19, dans l’objectif')).toBeOnTheScreen();
  expect(screen.getByText('3 nouvelles étapes franchies')).toBeOnTheScreen();
});

test('a week above the baseline is described neutrally', async () => {
  await openInsights({ ...TWO_WEEKS, cigarettes: buildDays('2026-03-07', '2026-03-09', 23) });

  expect(screen.getByText('23 a day')).toBeOnTheScreen();
  expect(screen.getByText('You started at 20 a day.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday 9 March, 23 of 16, over your goal')).toBeOnTheScreen();
});

test('on the first day, each insight says what will appear', async () => {
  await openInsights({});

  expect(screen.getByText(/^Your daily average appears once 3 full days/)).toBeOnTheScreen();
  expect(screen.getByText(/^Your busiest hours appear here once 20/)).toBeOnTheScreen();
  expect(screen.getByText(/^Once you have picked the same trigger 3 times/)).toBeOnTheScreen();
  expect(screen.getByText('Each day gets its mark once it is over.')).toBeOnTheScreen();
  expect(screen.getByLabelText('5 cravings overcome: 0 of 5')).toBeOnTheScreen();
});

test('a failed read offers a retry that loads the whole tab', async () => {
  const { database } = await renderApp(TWO_WEEKS);
  database.shouldFail = () => true;
  await openTab('Insights');
  database.shouldFail = () => false;

  await pressButton('Try again');

  expect(getHeading('March 2026')).toBeOnTheScreen();
  expect(getHeading('Milestones')).toBeOnTheScreen();
});

describe('the calendar', () => {
  test('opens the entries of a logged day', async () => {
    await openInsights();

    await pressButton('Monday 9 March, 14 of 16, within your goal');

    expect(getHeading('Monday 9 March')).toBeOnTheScreen();
  });

  test('backfilling an unlogged day updates its cell and the totals', async () => {
    await openInsights();

    await pressButton('Tuesday 3 March, not logged, catch up');
    await enterNumber('How many that day?', 12);
    await pressButton('Save this day');

    expect(screen.getByLabelText('Tuesday 3 March, 12 of 18, within your goal')).toBeOnTheScreen();
    expect(screen.getByText('Within goal: 9')).toBeOnTheScreen();
    expect(screen.getByLabelText('14 days within goal: 13 of 14')).toBeOnTheScreen();
  });

  test('has no button for a day after today or an unlogged day before the plan', async () => {
    await openInsights();
    expect(screen.queryByLabelText(/11 March/)).not.toBeOnTheScreen();

    await pressButton('Previous month');

    expect(screen.getByLabelText('Tuesday 24 February, not logged, catch up')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/23 February/)).not.toBeOnTheScreen();
  });

  test('does not page beyond the current month', async () => {
    await openInsights();

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  describe('paged back by a year and a month', () => {
    async function openFirstMonth() {
      const services = await openInsights({ cigarettes: buildDays('2025-02-03', '2025-02-03', 9) });
      await pressButton('A year earlier');
      await pressButton('Previous month');
      return services;
    }

    test('stops at the month of the first entry', async () => {
      await openFirstMonth();

      expect(
        screen.getByLabelText(/3 February 2025, 9 logged, before your plan$/),
      ).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
    });

    test('announces each month', async () => {
      const { device } = await openFirstMonth();

      expect(device.announcements).toEqual(['March 2025', 'February 2025']);
    });
  });

  test.each([
    ['en-GB', 'MTWTFSS'],
    ['en-US', 'SMTWTFS'],
  ])('in %s, orders the week as %s', async (languageTag, expectedInitials) => {
    await openInsights({ languageTag });

    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });

    expect(initials.map(({ props }) => props.children as string).join('')).toBe(expectedInitials);
  });

  test('follows today into a new month', async () => {
    const services = await openInsights();

    await resumeAppAt(services, '2026-04-01T09:00+02:00');

    expect(getHeading('April 2026')).toBeOnTheScreen();
  });
});

describe('milestones', () => {
  test('several reached at once are listed in one acknowledgement', async () => {
    await openInsights();

    expect(
      screen.getByText('20 cigarettes avoided €25 saved 3 days within goal'),
    ).toBeOnTheScreen();
  });

  test('"Got it" removes the acknowledgement', async () => {
    await openInsights();

    await pressButton('Got it');

    expect(screen.queryByText(/new milestone/)).not.toBeOnTheScreen();
  });

  test('a dismissed acknowledgement is absent after a restart', async () => {
    const services = await openInsights();
    await pressButton('Got it');

    await restartApp(services);
    await openTab('Insights');

    expect(getHeading('Milestones')).toBeOnTheScreen();
    expect(screen.queryByText(/new milestone/)).not.toBeOnTheScreen();
  });

  test('with reduce-motion, the acknowledgement is visible without a fade', async () => {
    await renderApp(TWO_WEEKS);

    await openTab('Insights');

    expect(screen.getByText('3 new milestones')).toBeVisible();
  });

  test('a later one gets its own acknowledgement', async () => {
    const services = await openInsights({ ...TWO_WEEKS, smokeFreeDays: ['2026-03-10'] });
    await pressButton('Got it');

    await resumeAppAt(services, '2026-03-11T09:00+01:00');

    expect(screen.getByText('A new milestone')).toBeOnTheScreen();
  });

  test('a failed acknowledgement shows the toast and keeps the card', async () => {
    const services = await openInsights();
    services.database.setWritesFailing(true);

    await pressButton('Got it');

    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('3 new milestones')).toBeOnTheScreen();
    expect((await services.readStoredState()).acknowledgedMilestoneIds).toEqual([]);
  });

  test('the full list shows the progress of each', async () => {
    await openInsights();

    await pressButton('See all milestones');

    expect(screen.getByText('3 of 15 reached')).toBeOnTheScreen();
    expect(screen.getByLabelText('€25 saved: Reached')).toBeOnTheScreen();
    expect(screen.getByLabelText('€100 saved: €36.00 of €100')).toBeOnTheScreen();
    expect(screen.getByLabelText('1,000 cigarettes avoided: 60 of 1,000')).toBeOnTheScreen();
  });
});
