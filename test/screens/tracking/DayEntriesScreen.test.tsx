import { screen } from '@testing-library/react-native';
import { WRITE_ERROR_TEXT } from '../../support/messages';
import {
  CIGARETTE_ROW,
  CRAVING_ROW,
  GROUP_ROW,
  openYesterday,
  TIMED_CIGARETTE,
  YESTERDAY_ENTRIES,
} from '../../support/openYesterday';
import {
  advanceTime,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}

test('backfilled cigarettes share one row without a time, above the timed entries', async () => {
  await openYesterday();

  const rows = screen.getAllByRole('button', { name: /, / });

  expect(rows.map((row) => row.props.accessibilityLabel as string)).toEqual([
    GROUP_ROW,
    CRAVING_ROW,
    CIGARETTE_ROW,
  ]);
});

test.each([
  [CIGARETTE_ROW, 'Smoked: 12 / 20'],
  [GROUP_ROW, 'Smoked: 1 / 20'],
  [CRAVING_ROW, 'Held on: 0'],
])('deleting "%s" shows "%s"', async (rowName, expectedMetric) => {
  await openYesterday();
  await pressButton(rowName);

  await pressButton('Delete');

  expect(queryButton(rowName)).not.toBeOnTheScreen();
  expect(screen.getByLabelText(expectedMetric)).toBeOnTheScreen();
});

test.each([CIGARETTE_ROW, GROUP_ROW, CRAVING_ROW])(
  'Undo restores the deleted "%s"',
  async (rowName) => {
    const { readEntries } = await openYesterday();
    const initialEntries = await readEntries();
    await pressButton(rowName);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(queryButton(rowName)).toBeOnTheScreen();
    expect(await readEntries()).toEqual(initialEntries);
  },
);

test('the Undo of a delete lasts 8 s', async () => {
  await openYesterday();
  await pressButton(CIGARETTE_ROW);
  await pressButton('Delete');

  await advanceTime(7700);
  expect(queryButton('Undo')).toBeOnTheScreen();

  await advanceTime(400);
  expect(queryButton('Undo')).not.toBeOnTheScreen();
});

test('Undo still works after a tab change', async () => {
  await openYesterday();
  await pressButton(CIGARETTE_ROW);
  await pressButton('Delete');
  await pressButton('Back');
  await openTab('Today');

  await pressButton('Undo');
  await openTab('Tracking');

  expect(screen.getByRole('button', { name: /^Yesterday, 13 cigarettes/ })).toBeOnTheScreen();
});

test('Save stores the new time and triggers of a cigarette', async () => {
  await openYesterday();
  await pressButton(CIGARETTE_ROW);

  await pressButton('Time, 09:15');
  await pickValue(21 * 60 + 5);
  await pressControl('checkbox', 'Coffee');
  await pressControl('checkbox', 'Alcohol');
  await pressButton('Save');

  expect(queryButton('Cigarette, Alcohol, 21:05')).toBeOnTheScreen();
});

test('updating the triggers keeps the exact instant', async () => {
  const { readEntries } = await openYesterday();
  await pressButton(CIGARETTE_ROW);

  await pressControl('checkbox', 'Work');
  await pressButton('Save');

  expect((await readEntries()).cigarettes[0]).toEqual({
    ...TIMED_CIGARETTE,
    triggerIds: ['coffee', 'work'],
  });
});

test('a cigarette moves to another day', async () => {
  await openYesterday();
  await pressButton(CIGARETTE_ROW);

  await pressButton('Day, Monday 9 March');
  await pickValue('2026-03-10');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Today, 1 cigarette/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Yesterday, 12 cigarettes/ })).toBeOnTheScreen();
});

test('a future time is an inline error and is not saved', async () => {
  const { readEntries } = await openYesterday();
  await pressButton(CIGARETTE_ROW);
  await pressButton('Day, Monday 9 March');
  await pickValue('2026-03-10');
  await pressButton('Time, 09:15');
  await pickValue(15 * 60);

  await pressButton('Save');

  expect(screen.getByText('That time is still to come. Choose an earlier one.')).toBeOnTheScreen();
  expect((await readEntries()).cigarettes[0]).toEqual(TIMED_CIGARETTE);
});

test('the triggers of a backfilled group are updated together', async () => {
  await openYesterday();
  await pressButton(GROUP_ROW);

  await pressControl('checkbox', 'Party');
  await pressControl('checkbox', 'Work');
  await pressButton('Save');

  expect(queryButton('12 cigarettes, Work · time unknown')).toBeOnTheScreen();
});

test.each([
  ['Save', CIGARETTE_ROW],
  ['Delete', CIGARETTE_ROW],
  ['Save', GROUP_ROW],
  ['Delete', GROUP_ROW],
])('a failed %s of "%s" shows the toast and keeps the sheet and the log', async (action, row) => {
  const { database, readEntries } = await openYesterday();
  const initialEntries = await readEntries();
  await pressButton(row);
  await pressControl('checkbox', 'Work');
  database.setWritesFailing(true);

  await pressButton(action);

  expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Work' })).toBeChecked();
  expect(await readEntries()).toEqual(initialEntries);
});

test('deleting the mark of a smoke-free day makes it unlogged', async () => {
  await openYesterday({ smokeFreeDays: ['2026-03-09'] });
  expect(screen.getByLabelText('Saved: €12.00')).toBeOnTheScreen();

  await pressButton(/^Smoke-free day/);
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'Nothing logged that day' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Saved:/)).not.toBeOnTheScreen();
});

test('a day before the plan has its count, and no quota, savings or backfill', async () => {
  await openYesterday({ ...YESTERDAY_ENTRIES, profile: {} });

  expect(screen.getByLabelText('Smoked: 13')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Saved:/)).not.toBeOnTheScreen();
  expect(queryButton('Change the day’s total')).not.toBeOnTheScreen();
});

test('Today’s timeline opens today, which counts without an entry', async () => {
  await renderApp();

  await pressButton(/^Your day/);

  expect(screen.getByRole('heading', { name: 'Tuesday 10 March' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Smoked: 0 / 20')).toBeOnTheScreen();
});
