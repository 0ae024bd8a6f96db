import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl, renderApp } from '../support/renderApp';
import { readRanking } from '../support/tracking';

test('"I smoked" with coffee raises the count by 1 and puts coffee in the ranking', async () => {
  await renderApp();

  await pressButton('I want to smoke');
  await pressButton('Skip');
  await pressButton('I smoked');
  await pressControl('checkbox', 'Coffee');
  await pressButton('Save');
  expect(screen.getByLabelText('1 of 20 today')).toBeOnTheScreen();

  await openTab('Tracking');
  expect(readRanking()).toEqual(['Coffee: 1 cigarette, 100%']);
  expect(screen.getByText('Held on: 0. Ended in a cigarette: 1.')).toBeOnTheScreen();
});
