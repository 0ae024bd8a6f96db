/** The native roles, labels, values and actions. The stepper's are in the onboarding tests. */
import { fireEvent, screen, within } from '@testing-library/react-native';
import { openProfile } from '../../support/openProfile';
import { openYesterday } from '../../support/openYesterday';
import { getTab, pressButton, pressControl, renderApp } from '../../support/renderApp';
import { CIGARETTES_CHART, getChart } from '../../support/tracking';

test('+1 has a labelled action for its long press', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: '+1, log a cigarette' })).toHaveProp(
    'accessibilityActions',
    [{ name: 'longpress', label: 'Log a forgotten cigarette' }],
  );
});

test('only the current tab is selected', async () => {
  await openProfile();

  expect(getTab('Profile')).toBeSelected();
  expect(getTab('Today')).not.toBeSelected();
});

test('a segmented control is a labelled group with one checked radio', async () => {
  await openProfile();

  await pressControl('radio', 'Dark');

  const group = screen.getByLabelText('Theme');
  expect(group).toHaveProp('role', 'radiogroup');
  expect(within(group).getByRole('radio', { checked: true })).toHaveAccessibleName('Dark');
});

test('the visible label of a segmented control is not hidden', async () => {
  await openProfile();

  expect(screen.getByText('Theme')).toBeOnTheScreen();
});

test('the button above the iOS number pad is translated', async () => {
  await openProfile({ languageTag: 'fr-FR' }, /^Paquet/);

  const inputs = screen.getAllByDisplayValue(/./);

  expect(inputs.map(({ props }) => props.inputAccessoryViewButtonLabel as string)).toEqual([
    'Terminé',
    'Terminé',
  ]);
});

test('a trigger chip is a checkbox that a second press unchecks', async () => {
  await renderApp();
  await pressButton('+1, log a cigarette');

  await pressControl('checkbox', 'Coffee');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Coffee');

  await pressControl('checkbox', 'Coffee');
  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
});

test('the coping card has a hint that describes its action', async () => {
  await renderApp();

  await pressButton('I want to smoke');

  expect(screen.getByRole('button', { name: /^Something to try/ })).toHaveProp(
    'accessibilityHint',
    'Shows the next card',
  );
});

describe('a chart', () => {
  function adjustChart(actionName: 'increment' | 'decrement'): void {
    fireEvent(getChart(CIGARETTES_CHART), 'accessibilityAction', { nativeEvent: { actionName } });
  }

  beforeEach(async () => {
    await openYesterday();
    await pressButton('Back');
  });

  test('has the previous day as its value after a decrement', () => {
    adjustChart('decrement');

    expect(getChart(CIGARETTES_CHART)).toHaveAccessibilityValue({
      now: 1,
      text: 'Monday 9 March: 13 cigarettes, goal 20',
    });
  });

  test('stays on today after an increment', () => {
    adjustChart('increment');

    expect(getChart(CIGARETTES_CHART)).toHaveAccessibilityValue({
      now: 2,
      text: 'Tuesday 10 March: 0 cigarettes, goal 20',
    });
  });
});
