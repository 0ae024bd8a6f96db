import { screen } from '@testing-library/react-native';
import { enterNumber, openTab, pickValue, pressButton, renderApp } from '../support/renderApp';
import { CIGARETTES_CHART, readChartDays } from '../support/tracking';

async function openDatePicker(): Promise<void> {
  await renderApp({ profile: { startDate: '2026-03-05' } });
  await openTab('Tracking');
  await pressButton('Catch up a day');
  await pressButton('Day, Monday 9 March');
}

test('12 entered for 3 days ago shows on that day in the chart', async () => {
  await openDatePicker();

  await pickValue('2026-03-07');
  await enterNumber('How many that day?', 12);
  await pressButton('Save this day');

  expect(readChartDays(CIGARETTES_CHART)).toEqual([
    'Thursday 5 March: Not logged',
    'Friday 6 March: Not logged',
    'Saturday 7 March: 12 cigarettes, goal 20',
    'Sunday 8 March: Not logged',
    'Monday 9 March: Not logged',
    'Tuesday 10 March: 0 cigarettes, goal 19',
  ]);
});

test('the picker runs from the plan start through yesterday, without today', async () => {
  await openDatePicker();

  expect(screen.getByTestId('dateTimePicker')).toHaveProp('range', {
    startDay: '2026-03-05',
    endDay: '2026-03-09',
  });
});
