import { screen } from '@testing-library/react-native';
import { insertRows } from '../../../src/services/storage/statements';
import type { TestOptions, TestServices } from '../../support/createTestServices';
import { insertCustomTriggers } from '../../support/customTriggers';
import { buildCigarettes } from '../../support/entries';
import { DISCARD_TITLE, WRITE_ERROR_TEXT } from '../../support/messages';
import { openProfile } from '../../support/openProfile';
import { advanceTime, enterText, openTab, pressButton, renderApp } from '../../support/renderApp';

const PLAN_FIELD = 'When it happens, what will you do?';
const STRESS_CARD = /^Stress: a plan to try\. When I feel stressed/;

/** Coffee is the top trigger, and stress is the top one around 14:30. */
const TAGGED_DAY: TestOptions = {
  profile: { startDate: '2026-03-09' },
  cigarettes: [
    ...buildCigarettes(5, '2026-03-09T08:00+01:00', { triggerIds: ['coffee'] }),
    ...buildCigarettes(3, '2026-03-09T15:00+01:00', { triggerIds: ['stress'] }),
  ],
};

function seedReasons(...texts: string[]): TestOptions['seed'] {
  return (database) =>
    insertRows(
      database,
      'reasons',
      texts.map((text) => ({ id: text, text })),
    );
}

function openReasons(...texts: string[]) {
  return openProfile({ seed: seedReasons(...texts) }, /^My reasons/);
}

async function openTopPlanForm() {
  const services = await renderApp(TAGGED_DAY);
  await openTab('Insights');
  await pressButton('Edit the plan for this trigger: Coffee');
  return services;
}

async function saveText(label: string, text: string) {
  await enterText(label, text);
  await pressButton('Save');
}

/** Runs `write` while writes fail, and expects the error toast and an unchanged database. */
async function expectFailedWrite(services: TestServices, write: () => Promise<void>) {
  const storedState = await services.readStoredState();
  services.database.setWritesFailing(true);
  await write();
  expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
  expect(await services.readStoredState()).toEqual(storedState);
}

describe('coping plans', () => {
  test('the form opens with the suggestion of a built-in trigger', async () => {
    await openTopPlanForm();

    expect(screen.getByLabelText(PLAN_FIELD)).toHaveDisplayValue(/^When I have a coffee/);
  });

  test('editing the suggestion of the top trigger updates Insights', async () => {
    await openTopPlanForm();

    await saveText(PLAN_FIELD, 'I drink it on the balcony.');

    expect(screen.getByText('Coffee: your plan')).toBeOnTheScreen();
    expect(screen.getByText('I drink it on the balcony.')).toBeOnTheScreen();
  });

  test('141 characters show an inline error', async () => {
    await openTopPlanForm();

    await saveText(PLAN_FIELD, 'a'.repeat(141));

    expect(screen.getByText('Use 140 characters or fewer.')).toBeOnTheScreen();
  });

  test('leaving a changed plan opens the discard confirmation', async () => {
    await openTopPlanForm();
    await enterText(PLAN_FIELD, 'I walk.');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: DISCARD_TITLE })).toBeOnTheScreen();
  });

  test('a failed save keeps the form and its text', async () => {
    const services = await openTopPlanForm();

    await expectFailedWrite(services, () => saveText(PLAN_FIELD, 'I walk.'));

    expect(screen.getByLabelText(PLAN_FIELD)).toHaveDisplayValue('I walk.');
  });

  describe('of custom triggers', () => {
    function openCopingPlans() {
      const seed: TestOptions['seed'] = (database) =>
        insertCustomTriggers(database, ['Driving'], ['Bus stop']);
      return openProfile({ seed }, 'Coping plans');
    }

    test('the list omits an archived trigger', async () => {
      await openCopingPlans();

      expect(screen.getByText('Driving')).toBeOnTheScreen();
      expect(screen.queryByText('Bus stop')).not.toBeOnTheScreen();
    });

    test('the list shows a saved plan', async () => {
      await openCopingPlans();
      await pressButton(/^Driving, No plan yet/);

      await saveText(PLAN_FIELD, 'I sing along.');

      expect(screen.getByRole('button', { name: 'Driving, I sing along.' })).toBeOnTheScreen();
    });
  });
});

describe('reasons', () => {
  test('the fifth reason is listed and replaces the add button', async () => {
    await openReasons('One', 'Two', 'Three', 'Four');

    await pressButton('Add a reason');
    await saveText('Your reason', 'The kids');

    expect(screen.getByRole('button', { name: 'The kids' })).toBeOnTheScreen();
    expect(screen.getByText(/^You have all five/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a reason' })).not.toBeOnTheScreen();
  });

  test('an empty reason shows an inline error', async () => {
    await openReasons();
    await pressButton('Add a reason');

    await pressButton('Save');

    expect(screen.getByText('Write a few words.')).toBeOnTheScreen();
  });

  test('an edit replaces the text', async () => {
    const services = await openReasons('Sea');
    await pressButton('Sea');

    await saveText('Your reason', 'Mountains');

    expect((await services.readStoredState()).reasons).toEqual([{ id: 'Sea', text: 'Mountains' }]);
  });

  test('a delete after typing opens no discard confirmation', async () => {
    await openReasons('Sea');
    await pressButton('Sea');
    await enterText('Your reason', 'Se');

    await pressButton('Delete this reason');

    expect(screen.getByText('Why do you want to smoke less?')).toBeOnTheScreen();
  });

  test('Undo restores the stored text of a deleted reason', async () => {
    await openReasons('Sea');
    await pressButton('Sea');
    await enterText('Your reason', 'Se');
    await pressButton('Delete this reason');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Sea' })).toBeOnTheScreen();
  });

  test.each([
    ['add', 'Add a reason', 'Save'],
    ['edit', 'Sea', 'Save'],
    ['delete', 'Sea', 'Delete this reason'],
  ])('a failed %s keeps the form and its text', async (_, openButton, submitButton) => {
    const services = await openReasons('Sea');
    await pressButton(openButton);
    await enterText('Your reason', 'Mountains');

    await expectFailedWrite(services, () => pressButton(submitButton));

    expect(screen.getByLabelText('Your reason')).toHaveDisplayValue('Mountains');
  });

  test('a failed undo leaves the list empty', async () => {
    const services = await openReasons('Sea');
    await pressButton('Sea');
    await pressButton('Delete this reason');

    await expectFailedWrite(services, () => pressButton('Undo'));

    expect(screen.getByText('Why do you want to smoke less?')).toBeOnTheScreen();
  });
});

describe('the card of the craving screen', () => {
  test('steps from the plan for this hour to a reason, then to a tip', async () => {
    await renderApp({ ...TAGGED_DAY, seed: seedReasons('Sea') });
    await pressButton('I want to smoke');

    await pressButton(STRESS_CARD);
    await pressButton('Your reason. Sea');

    expect(
      screen.getByRole('button', { name: /^Something to try\. Take a short walk/ }),
    ).toBeOnTheScreen();
  });

  test('announces the next card', async () => {
    const { device } = await renderApp({ ...TAGGED_DAY, seed: seedReasons('Sea') });
    await pressButton('I want to smoke');

    await pressButton(STRESS_CARD);

    expect(device.announcements).toContain('Your reason. Sea');
  });

  test.each([true, false])(
    'does not re-render as time passes, with reduceMotion %s',
    async (reduceMotion) => {
      await renderApp({ ...TAGGED_DAY, reduceMotion });
      await pressButton('I want to smoke');
      await advanceTime(1000);
      const { props } = screen.getByText(/^When I feel stressed/);

      await advanceTime(61_000);

      expect(screen.getByText(/^When I feel stressed/).props).toBe(props);
    },
  );

  test('is a French tip without any data', async () => {
    await renderApp({ languageTag: 'fr-FR' });

    await pressButton(/fumer$/);

    expect(screen.getByRole('button', { name: /^À essayer\. Marchez un peu/ })).toBeOnTheScreen();
  });

  test('shows a reason when the triggers cannot be read', async () => {
    const { database } = await renderApp({ ...TAGGED_DAY, seed: seedReasons('Sea') });
    database.shouldFail = () => true;

    await pressButton('I want to smoke');

    expect(screen.getByRole('button', { name: 'Your reason. Sea' })).toBeOnTheScreen();
  });
});
