import { act, fireEvent, screen } from '@testing-library/react-native';
import { WRITE_ERROR_TEXT } from '../../support/messages';
import {
  advanceTime,
  enterNumber,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/renderApp';

const BASELINE_LABEL = 'How many do you smoke a day?';

async function goToPaceStep(languageTag = 'en-GB') {
  const services = await renderApp({ profile: null, languageTag });
  await pressButton('Continue');
  await enterText('Pack price', '12,50');
  await pressButton('Continue');
  return services;
}

test('Start stores every answer', async () => {
  const { readStoredState } = await renderApp({ profile: null });
  await enterNumber(BASELINE_LABEL, 30);
  await pressButton('Continue');
  await pressControl('radio', 'CAD');
  await enterText('Pack price', ' 16.40 ');
  await enterNumber('Cigarettes per pack', 25);
  await pressButton('Continue');
  await pressButton('Increase: Plan length');
  await enterNumber('Target', 5);
  await pressButton('Continue');
  await pressButton('Start');

  expect(await readStoredState()).toMatchObject({
    profile: { currency: 'CAD', language: 'system', theme: 'system' },
    plans: [{ startDate: '2026-03-10', baselinePerDay: 30, targetPerDay: 5, lengthDays: 63 }],
    savingsPeriods: [{ baselinePerDay: 30, packSize: 25, packPriceCents: 1640 }],
  });
});

test('a French phone starts in French', async () => {
  await renderApp({ profile: null, languageTag: 'fr-FR' });
  expect(screen.getByRole('button', { name: 'Continuer' })).toBeOnTheScreen();
});

test('the currency of the region is preselected', async () => {
  await renderApp({ profile: null, languageTag: 'en-CH' });
  await pressButton('Continue');
  expect(screen.getByRole('radio', { name: 'CHF' })).toBeChecked();
});

test('an invalid baseline keeps the step and shows its range', async () => {
  await renderApp({ profile: null });
  await enterNumber(BASELINE_LABEL, 0);
  await pressButton('Continue');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 100.');
});

test('the empty price has no error until Continue', async () => {
  await renderApp({ profile: null });
  await pressButton('Continue');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();

  await pressButton('Continue');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a price from 0.01 to 100/);
});

test('lowering the baseline to the target makes the target invalid', async () => {
  await goToPaceStep();
  await enterNumber('Target', 10);
  await pressButton('Back');
  await pressButton('Back');
  await enterNumber(BASELINE_LABEL, 10);
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a target below what you smoke now.');
});

test('Back keeps the typed price', async () => {
  await goToPaceStep();
  await pressButton('Back');
  expect(screen.getByLabelText('Pack price')).toHaveDisplayValue('12,50');
});

test('the Android Back button returns to the previous step', async () => {
  const { device } = await goToPaceStep();

  act(() => void device.backListener!());

  expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
});

test('the last step shows the health notice and the quit line of the region', async () => {
  await goToPaceStep('en-FR');
  await pressButton('Continue');
  expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
  expect(screen.getByText('You can also reach out to Tabac info service.')).toBeOnTheScreen();
});

test('a double tap on the third Continue does not skip the health notice', async () => {
  await goToPaceStep();
  await pressButton('Continue');
  await advanceTime(100);

  const startButton = screen.getByRole('button', { name: 'Start' });
  expect(startButton).toBeDisabled();
  fireEvent.press(startButton);
  await advanceTime(0);

  expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
});

test('quitting before Start restarts onboarding', async () => {
  const services = await goToPaceStep();
  await pressButton('Continue');
  await restartApp(services);
  expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
});

test('after a failed Start, a second one stores the same values', async () => {
  const { database, readStoredState } = await goToPaceStep();
  await pressButton('Continue');
  database.setWritesFailing(true);
  await pressButton('Start');
  expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();

  database.setWritesFailing(false);
  await pressButton('Start');

  expect((await readStoredState()).savingsPeriods).toMatchObject([{ packPriceCents: 1250 }]);
});

describe('a stepper', () => {
  test('is adjustable by a screen reader', async () => {
    await renderApp({ profile: null });
    const stepper = screen.getByRole('adjustable', { name: BASELINE_LABEL });

    fireEvent(stepper, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(stepper).toHaveAccessibilityValue({ min: 1, max: 100, now: 19 });
  });

  test('labels its screen reader actions', async () => {
    await renderApp({ profile: null });
    expect(screen.getByRole('adjustable')).toHaveProp('accessibilityActions', [
      { name: 'increment', label: 'Increase: How many do you smoke a day?' },
      { name: 'decrement', label: 'Decrease: How many do you smoke a day?' },
    ]);
  });

  test('repeats during a long press', async () => {
    await renderApp({ profile: null });
    const button = screen.getByRole('button', { name: `Increase: ${BASELINE_LABEL}` });

    fireEvent(button, 'longPress');
    await advanceTime(90);
    await advanceTime(90);
    fireEvent(button, 'pressOut');
    await advanceTime(1000);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 22 });
  });

  test('stops at the end of its range', async () => {
    await renderApp({ profile: null });
    await enterNumber(BASELINE_LABEL, 100);
    await pressButton(`Increase: ${BASELINE_LABEL}`);
    expect(screen.getByLabelText(`Type a number: ${BASELINE_LABEL}`)).toHaveDisplayValue('100');
  });
});
