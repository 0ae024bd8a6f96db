/** Reads the Tracking tab as a screen reader does. */
import { fireEvent, screen } from '@testing-library/react-native';

export const CIGARETTES_CHART = 'Cigarettes per day';
export const SAVINGS_CHART = 'Money saved, added up day by day';
export const CRAVINGS_CHART = 'Cravings overcome per day';

export function getChart(name: string) {
  return screen.getByRole('adjustable', { name });
}

/** The spoken value of each day of the chart `name`, in date order. */
export function readChartDays(name: string): string[] {
  const dayTexts = [getChart(name).props['aria-valuetext'] as string];
  while (getChart(name).props['aria-valuenow'] > 0) {
    fireEvent(getChart(name), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    dayTexts.unshift(getChart(name).props['aria-valuetext']);
  }
  return dayTexts;
}

/** The rows of the trigger ranking, top first. */
export function readRanking(): string[] {
  return screen
    .queryAllByRole('group', { name: /%$/ })
    .map((row) => row.props['aria-label'] as string);
}
