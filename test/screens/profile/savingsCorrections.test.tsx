import { screen } from '@testing-library/react-native';
import { openProfile } from '../../support/openProfile';
import { enterNumber, enterText, pressButton, pressControl } from '../../support/renderApp';

describe('a value that was saved from today', () => {
  test('a price can be saved again from the start', async () => {
    const services = await openProfile({ profile: { startDate: '2026-01-27' } }, /^Pack/);
    await enterText('Pack price', '13,5');
    await pressButton('Save');
    await pressButton(/^Pack/);
    expect(screen.getByLabelText('Since when has it been €13.50 for 20?')).toBeOnTheScreen();

    await pressControl('radio', 'Since the start');
    await pressButton('Save');

    expect((await services.readStoredState()).savingsPeriods).toMatchObject([
      { startDay: '2026-01-27', packPriceCents: 1350 },
    ]);
  });

  test('a baseline can be saved again from the start', async () => {
    const services = await openProfile({ profile: { startDate: '2026-01-27' } }, /^Before Calando/);
    await enterNumber('How many did you smoke a day?', 25);
    await pressButton('Save');
    await pressButton('Keep my plan');
    await pressButton(/^Before Calando/);

    await pressControl('radio', 'Since the start');
    await pressButton('Save');

    expect((await services.readStoredState()).savingsPeriods).toMatchObject([
      { startDay: '2026-01-27', baselinePerDay: 25 },
    ]);
  });
});

describe('after an onboarding with the clock ahead', () => {
  test('confirming the date allows a new price from today', async () => {
    const services = await openProfile({ profile: { startDate: '2031-01-27' } }, /^Pack/);
    expect(screen.getByText('Is today really 10 March 2026?')).toBeOnTheScreen();

    await pressButton('Yes, apply them today');
    await enterText('Pack price', '13,5');
    await pressButton('Save');

    expect(await services.readStoredState()).toMatchObject({
      plans: [{ startDate: '2026-03-10' }],
      savingsPeriods: [{ startDay: '2026-03-10', packPriceCents: 1350 }],
    });
  });

  test('saving a baseline removes the Undo that would revert it', async () => {
    await openProfile({ profile: { startDate: '2031-01-27' } }, /^Before Calando/);
    await pressButton('Yes, apply them today');
    await enterNumber('How many did you smoke a day?', 25);

    await pressButton('Save');
    await pressButton('Keep my plan');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('Undo shows the date question again', async () => {
    await openProfile({ profile: { startDate: '2031-01-27' } }, /^Before Calando/);
    await pressButton('Yes, apply them today');
    expect(screen.queryByText(/^Is today really/)).not.toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText(/^Is today really/)).toBeOnTheScreen();
  });
});
