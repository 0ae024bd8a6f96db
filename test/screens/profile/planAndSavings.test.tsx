import { screen } from '@testing-library/react-native';
import type { TestOptions } from '../../support/createTestServices';
import { DISCARD_TITLE } from '../../support/messages';
import { openProfile } from '../../support/openProfile';
import {
  enterNumber,
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  resumeAppAt,
} from '../../support/renderApp';

const BASELINE_QUESTION = 'How many did you smoke a day?';

/** Today is day 42 of the default plan, with a quota of 5. */
function openForm(rowName: string | RegExp, options: TestOptions = {}) {
  return openProfile({ profile: { startDate: '2026-01-27' }, ...options }, rowName);
}

describe('plan form', () => {
  test('the start value defaults to today’s quota', async () => {
    await openForm('Edit your plan');

    expect(screen.getByLabelText('Type a number: Start from')).toHaveDisplayValue('5');
  });

  test('a new start value previews the quotas of today and tomorrow', async () => {
    await openForm('Edit your plan');

    await enterNumber('Start from', 15);

    expect(screen.getByLabelText('Today: 15')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tomorrow: 14')).toBeOnTheScreen();
  });

  test('a saved start value is the quota on Today', async () => {
    await openForm('Edit your plan');
    await enterNumber('Start from', 15);

    await pressButton('Save');
    await openTab('Today');

    expect(screen.getByLabelText('0 of 15 today')).toBeOnTheScreen();
  });

  test('a target above the start value is an inline error', async () => {
    const services = await openForm('Edit your plan');

    await enterNumber('Target', 6);
    await pressButton('Save');

    expect(screen.getByText('The target cannot be above your starting point.')).toBeOnTheScreen();
    expect((await services.readStoredState()).plans).toHaveLength(1);
  });

  test('lowering the start value below the untouched target shows the error too', async () => {
    await openForm('Edit your plan', { profile: { targetPerDay: 10 } });

    await enterNumber('Start from', 8);
    await pressButton('Save');

    expect(screen.getByText('The target cannot be above your starting point.')).toBeOnTheScreen();
  });

  test('an untouched form that stayed open past midnight does not re-plan', async () => {
    const services = await openForm('Edit your plan', { now: '2026-03-12T23:59+01:00' });
    await resumeAppAt(services, '2026-03-13T00:01+01:00');

    await pressButton('Save');

    expect((await services.readStoredState()).plans).toHaveLength(1);
  });

  test('leaving with a change opens the discard confirmation', async () => {
    await openForm('Edit your plan');
    await enterNumber('Weeks from today', 6);

    await pressButton('Back');

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('a new plan from the card of an ended plan removes that card', async () => {
    await renderApp({ profile: { startDate: '2025-12-01', targetPerDay: 5 } });
    await pressButton('Start a new plan');

    await pressButton('Start a new plan');

    expect(screen.getByLabelText('0 of 5 today')).toBeOnTheScreen();
    expect(screen.queryByText('You have reached the end of your plan')).not.toBeOnTheScreen();
  });

  test('a clock before the start of the plan is explained', async () => {
    await openForm('Edit your plan', { profile: { startDate: '2026-03-11' } });

    expect(screen.getByText(/^Your phone’s date is earlier/)).toBeOnTheScreen();
  });
});

describe('pause', () => {
  test('an ended plan offers no pause', async () => {
    await openForm('Edit your plan', { profile: { startDate: '2025-12-01', targetPerDay: 5 } });

    expect(screen.getByRole('button', { name: 'Start a new plan' })).toBeOnTheScreen();
    expect(screen.queryByText('Hold my goal')).not.toBeOnTheScreen();
  });

  test('a pause of 7 days keeps the quota on Today a week later', async () => {
    const services = await openForm('Edit your plan');
    await pressButton('Hold for 7 days');
    await pressButton('Back');
    await openTab('Today');

    await resumeAppAt(services, '2026-03-17T09:00+01:00');

    expect(screen.getByLabelText('0 of 5 today')).toBeOnTheScreen();
  });

  test('ending a pause lets the quota of tomorrow fall again', async () => {
    await openForm('Edit your plan', { now: '2026-03-12T09:00+01:00' });
    await pressButton('Hold for 3 days');
    expect(screen.getByLabelText('Tomorrow: 5')).toBeOnTheScreen();

    await pressButton('End the hold');

    expect(screen.getByLabelText('Tomorrow: 4')).toBeOnTheScreen();
  });
});

describe('baseline form', () => {
  async function saveBaselineOf25() {
    const services = await openForm('Before Calando, 20 a day');
    await enterNumber(BASELINE_QUESTION, 25);
    await pressButton('Save');
    return services;
  }

  test('declining the offer keeps the plan and the new baseline', async () => {
    const services = await saveBaselineOf25();

    await pressButton('Keep my plan');

    expect(screen.getByRole('button', { name: 'Before Calando, 25 a day' })).toBeOnTheScreen();
    expect((await services.readStoredState()).plans).toMatchObject([{ baselinePerDay: 20 }]);
  });

  test('accepting the offer re-plans from the new baseline', async () => {
    await saveBaselineOf25();

    await pressButton('Change my plan');
    await pressButton('Save');

    expect(screen.getByLabelText('Started from: 25')).toBeOnTheScreen();
  });

  test('an unchanged baseline opens no re-plan offer', async () => {
    await openForm(/^Before Calando/);

    await pressButton('Save');

    expect(screen.queryByRole('button', { name: 'Change my plan' })).not.toBeOnTheScreen();
  });
});

describe('pack form', () => {
  test('saving it unchanged in French keeps 12,50 and the plan', async () => {
    const profile = { startDate: '2026-01-27', packPriceCents: 1250 };
    const services = await openForm(/^Paquet/, { languageTag: 'fr-FR', profile });
    const storedState = await services.readStoredState();
    expect(screen.getByLabelText('Prix du paquet')).toHaveDisplayValue('12,50');

    await pressButton('Enregistrer');

    expect(screen.getByRole('button', { name: /^Paquet, 12,50\s€ les 20$/ })).toBeOnTheScreen();
    expect(await services.readStoredState()).toEqual(storedState);
  });

  test('a new price applies from today and is listed above the old one', async () => {
    await openForm(/^Pack/);
    await enterText('Pack price', '13,5');
    await pressButton('Save');

    await pressButton('Pack, €13.50 for 20');

    expect(screen.getAllByText(/^From |for 20$/).map(({ children }) => children[0])).toEqual([
      '€13.50 for 20',
      'From 10 March',
      '€12.00 for 20',
      'From 27 January',
    ]);
  });

  test('a correction from the start rewrites the only period and keeps the plan', async () => {
    const services = await openForm(/^Pack/);
    await enterNumber('Cigarettes per pack', 25);
    await pressControl('radio', 'From the start');

    await pressButton('Save');

    expect(await services.readStoredState()).toMatchObject({
      savingsPeriods: [{ startDay: '2026-01-27', packSize: 25, packPriceCents: 1200 }],
      plans: [{ id: 'first-plan', supersededAt: null }],
    });
  });

  test('another currency relabels the price, as the form says', async () => {
    await openForm(/^Pack/);
    expect(screen.getByText(/They are not converted/)).toBeOnTheScreen();
    await pressControl('radio', 'GBP');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Pack, £12.00 for 20' })).toBeOnTheScreen();
  });

  test('a price with three decimals is an inline error', async () => {
    await openForm(/^Pack/);
    await enterText('Pack price', '12.505');

    await pressButton('Save');

    expect(screen.getByText(/^Enter a price from 0.01 to 100/)).toBeOnTheScreen();
  });
});

test('an unedited "Start from" follows the quota across midnight', async () => {
  const services = await openProfile({ profile: { startDate: '2026-03-08' } }, 'Edit your plan');
  await enterNumber('Weeks from today', 12);

  await resumeAppAt(services, '2026-03-11T00:05+01:00');

  expect(screen.getByLabelText('Type a number: Start from')).toHaveDisplayValue('19');
});
