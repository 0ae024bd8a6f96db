import { screen } from '@testing-library/react-native';
import { buildCigarette, buildCigarettes, buildCraving } from '../../support/entries';
import { WRITE_ERROR_TEXT } from '../../support/messages';
import { advanceTime, pressButton, renderApp, resumeAppAt } from '../../support/renderApp';

test('a count over the quota has a neutral message', async () => {
  await renderApp({ cigarettes: buildCigarettes(21, '2026-03-10T09:00+01:00') });
  expect(screen.getByText('Over today’s goal, tomorrow is new')).toBeOnTheScreen();
});

test('a quota of 0 has its own wording', async () => {
  await renderApp({ profile: { startDate: '2025-12-01' } });
  expect(screen.getByLabelText('0 of 0 today')).toBeOnTheScreen();
  expect(screen.getByText('Today’s goal: a day without a cigarette')).toBeOnTheScreen();
});

test('the count resets at midnight while the app is open', async () => {
  const cigarettes = [buildCigarette('2026-03-10T09:00+01:00')];
  await renderApp({ now: '2026-03-10T23:59:30+01:00', cigarettes });

  await advanceTime(30_000);

  expect(screen.getByText('Wednesday 11 March')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 20 today')).toBeOnTheScreen();
});

test('a clock set before the first plan does not block +1', async () => {
  const services = await renderApp();
  await resumeAppAt(services, '2026-02-01T10:00+01:00');
  await pressButton('+1, log a cigarette');
  await pressButton('Skip');
  expect(screen.getByLabelText('1 of 20 today')).toBeOnTheScreen();
});

describe('the time since the last cigarette', () => {
  const profile = { startDate: '2026-03-07' };

  test('counts up', async () => {
    await renderApp({ cigarettes: [buildCigarette('2026-03-10T12:50+01:00')] });
    await advanceTime(60_000);
    expect(screen.getByText('1 h 41 since the last one')).toBeOnTheScreen();
  });

  test('spans logged days without a cigarette', async () => {
    await renderApp({
      profile,
      cigarettes: [buildCigarette('2026-03-07T12:00+01:00')],
      cravings: [buildCraving('2026-03-08T12:00+01:00')],
      smokeFreeDays: ['2026-03-09'],
    });
    expect(screen.getByText('3 days 2 h since the last one')).toBeOnTheScreen();
  });

  test('is hidden after an unlogged day', async () => {
    await renderApp({ profile, cigarettes: [buildCigarette('2026-03-08T12:00+01:00')] });
    expect(screen.queryByText(/since the last one/)).not.toBeOnTheScreen();
  });

  test('is hidden after a backfilled day', async () => {
    const cigarettes = [
      buildCigarette('2026-03-09T12:00+01:00', { source: 'backfilled' }),
      buildCigarette('2026-03-09T20:00+01:00', { source: 'backdated' }),
    ];
    await renderApp({ profile, cigarettes });
    expect(screen.queryByText(/since the last one/)).not.toBeOnTheScreen();
  });
});

describe('the card for unlogged days', () => {
  async function openUnloggedDays() {
    const services = await renderApp({ profile: { startDate: '2026-03-08' } });
    await pressButton(/^2 days not logged/);
    return services;
  }

  test('opens the backfill form on the chosen date', async () => {
    await openUnloggedDays();
    await pressButton('Sunday 8 March, Catch up');
    expect(screen.getByRole('button', { name: 'Day, Sunday 8 March' })).toBeOnTheScreen();
  });

  test('marks the days as smoke-free', async () => {
    const { readEntries } = await openUnloggedDays();
    await pressButton('These were all smoke-free');
    expect((await readEntries()).smokeFreeDays).toEqual(['2026-03-08', '2026-03-09']);
  });

  test('is shown again after Undo', async () => {
    await openUnloggedDays();
    await pressButton('These were all smoke-free');
    await advanceTime(7000);
    await pressButton('Undo');
    expect(screen.getByText('2 days not logged')).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await openUnloggedDays();
    await pressButton('Dismiss');
    expect(screen.queryByText('2 days not logged')).not.toBeOnTheScreen();
  });

  test.each(['These were all smoke-free', 'Dismiss'])(
    'stays open when "%s" cannot be saved',
    async (name) => {
      const { database } = await openUnloggedDays();
      database.setWritesFailing(true);
      await pressButton(name);
      expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    },
  );
});

describe('the card for an ended plan', () => {
  const profile = { startDate: '2026-01-13', targetPerDay: 5 };

  test('is removed when the target is kept', async () => {
    await renderApp({ profile });
    await pressButton('Keep this goal');
    expect(screen.queryByText('You have reached the end of your plan')).not.toBeOnTheScreen();
  });

  test('opens the plan form', async () => {
    await renderApp({ profile });
    await pressButton('Start a new plan');
    expect(screen.getByRole('adjustable', { name: 'Start from' })).toBeOnTheScreen();
  });

  test('stays when the choice cannot be saved', async () => {
    const { database } = await renderApp({ profile });
    database.setWritesFailing(true);
    await pressButton('Keep this goal');
    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('You have reached the end of your plan')).toBeOnTheScreen();
  });
});

describe('the offer of a slower pace', () => {
  const overQuotaLog = {
    profile: { startDate: '2026-03-05' },
    cigarettes: ['07', '08', '09'].flatMap((day) =>
      buildCigarettes(25, `2026-03-${day}T09:00+01:00`),
    ),
  };

  test('starts a pause, which keeps tomorrow’s quota at today’s', async () => {
    await renderApp(overQuotaLog);
    expect(screen.getByLabelText('Tomorrow: 18')).toBeOnTheScreen();

    await pressButton('Hold for 3 days');

    expect(screen.getByLabelText('Tomorrow: 19')).toBeOnTheScreen();
  });

  test('opens the plan form', async () => {
    await renderApp(overQuotaLog);
    await pressButton('Slow my plan');
    expect(screen.getByRole('adjustable', { name: 'Weeks from today' })).toBeOnTheScreen();
  });

  test('is replaced by the next card when it is declined', async () => {
    await renderApp(overQuotaLog);
    expect(screen.queryByText('2 days not logged')).not.toBeOnTheScreen();

    await pressButton('No thanks');

    expect(screen.getByText('2 days not logged')).toBeOnTheScreen();
  });

  test('is translated', async () => {
    await renderApp({ ...overQuotaLog, languageTag: 'fr-FR' });
    expect(screen.getByRole('button', { name: 'Palier de 3 jours' })).toBeOnTheScreen();
  });

  test.each(['Hold for 3 days', 'Slow my plan', 'No thanks'])(
    'stays when "%s" cannot be saved',
    async (name) => {
      const { database } = await renderApp(overQuotaLog);
      database.setWritesFailing(true);
      await pressButton(name);
      expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    },
  );
});
