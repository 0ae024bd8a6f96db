import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl, renderApp } from '../support/renderApp';
import { readRanking } from '../support/tracking';

async function logSmokedCraving(): Promise<void> {
  await renderApp();
  await pressButton('I want to smoke');
  await pressButton('Skip');
  await pressButton('I smoked');
  await pressControl('checkbox', 'Coffee');
  await pressButton('Save');
}

test('"I smoked" raises the count by 1', async () => {
  await logSmokedCraving();

  expect(screen.getByLabelText('1 of 20 today')).toBeOnTheScreen();
});

test('"I smoked" with coffee puts coffee in the ranking', async () => {
  await logSmokedCraving();

  await openTab('Tracking');

  expect(readRanking()).toEqual(['Coffee: 1 cigarette, 100%']);
});

test('"I smoked" is counted among the craving outcomes', async () => {
  await logSmokedCraving();

  await openTab('Tracking');

  expect(screen.getByText('Held on: 0. Ended in a cigarette: 1.')).toBeOnTheScreen();
});
