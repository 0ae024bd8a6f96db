import { screen } from '@testing-library/react-native';
import type { TestOptions } from '../../support/createTestServices';
import { buildCigarettes, NO_ENTRIES } from '../../support/entries';
import { DISCARD_TITLE, WRITE_ERROR_TEXT } from '../../support/messages';
import {
  enterNumber,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  resumeAppAt,
} from '../../support/renderApp';

const COUNT_LABEL = 'How many that day?';
const LOGGED_YESTERDAY = { cigarettes: buildCigarettes(7, '2026-03-09T10:00+01:00') };

async function openBackfill(options: TestOptions = {}) {
  const services = await renderApp({ profile: { startDate: '2026-03-05' }, ...options });
  await openTab('Tracking');
  await pressButton('Catch up a day');
  return services;
}

async function saveCount(count: number | string): Promise<void> {
  await enterNumber(COUNT_LABEL, count);
  await pressButton('Save this day');
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

function getCountField() {
  return screen.getByLabelText(`Type a number: ${COUNT_LABEL}`);
}

test('a backfill from the detail of an unlogged day returns there with its count and triggers', async () => {
  await renderApp({ profile: { startDate: '2026-03-05' }, ...LOGGED_YESTERDAY });
  await openTab('Tracking');
  await pressButton('Saturday 7 March, Not logged');
  await pressButton('Catch up this day');

  await pressControl('checkbox', 'Party');
  await saveCount(12);

  expect(screen.getByRole('heading', { name: 'Saturday 7 March' })).toBeOnTheScreen();
  expect(getButton('12 cigarettes, Party · time unknown')).toBeOnTheScreen();
});

test('a corrected total keeps the triggers of a backfilled day', async () => {
  const fields = { source: 'backfilled' as const, triggerIds: ['party'] };
  await renderApp({
    profile: { startDate: '2026-03-05' },
    cigarettes: buildCigarettes(12, '2026-03-09T12:00+01:00', fields),
  });
  await openTab('Tracking');
  await pressButton(/^Yesterday/);
  await pressButton('Change the day’s total');

  await saveCount(13);
  await pressButton(/^Replace/);

  expect(getButton('13 cigarettes, Party · time unknown')).toBeOnTheScreen();
});

test('0 records a smoke-free day, which saves 12.00', async () => {
  await openBackfill();

  await saveCount(0);

  expect(getButton('Yesterday, Smoke-free, goal 19, 0 held on, €12.00 saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Since you started: €24.00')).toBeOnTheScreen();
});

describe('replacing a logged day', () => {
  beforeEach(async () => {
    await openBackfill(LOGGED_YESTERDAY);
    await saveCount(12);
  });

  test('opens a confirmation with both counts', () => {
    expect(screen.getByLabelText('Logged now: 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('New count: 12')).toBeOnTheScreen();
  });

  test('lists the new count once it is confirmed', async () => {
    await pressButton('Replace');

    expect(getButton(/^Yesterday, 12 cigarettes/)).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    await pressButton('Replace');

    await pressButton('Undo');

    expect(getButton(/^Yesterday, 7 cigarettes/)).toBeOnTheScreen();
  });
});

test('cancelling the confirmation keeps the form and the log', async () => {
  const { readEntries } = await openBackfill(LOGGED_YESTERDAY);
  await saveCount(12);

  await pressButton('Cancel');

  expect(getCountField()).toHaveDisplayValue('12');
  expect((await readEntries()).cigarettes).toEqual(LOGGED_YESTERDAY.cigarettes);
});

test('the count follows the chosen day until it is changed', async () => {
  await openBackfill(LOGGED_YESTERDAY);
  expect(getCountField()).toHaveDisplayValue('7');

  await pressButton(/^Day,/);
  await pickValue('2026-03-06');
  expect(getCountField()).toHaveDisplayValue('20');

  await enterNumber(COUNT_LABEL, 15);
  await pressButton(/^Day,/);
  await pickValue('2026-03-09');
  expect(getCountField()).toHaveDisplayValue('15');
});

test.each(['101', '', '1,5'])('the count "%s" is an inline error', async (text) => {
  const { readEntries } = await openBackfill();

  await saveCount(text);

  expect(screen.getByText('Enter a whole number from 0 to 100.')).toBeOnTheScreen();
  expect(await readEntries()).toEqual(NO_ENTRIES);
});

test('leaving a changed count opens the discard confirmation', async () => {
  await openBackfill();
  await enterNumber(COUNT_LABEL, 12);

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: DISCARD_TITLE })).toBeOnTheScreen();
});

test('a failed save shows the toast, keeps the form and stores nothing', async () => {
  const { database, readEntries } = await openBackfill();
  database.setWritesFailing(true);

  await saveCount(12);

  expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
  expect(getCountField()).toHaveDisplayValue('12');
  expect((await readEntries()).cigarettes).toEqual([]);
});

test('a failed replacement shows the toast, keeps the confirmation and the old entries', async () => {
  const { database, readEntries } = await openBackfill(LOGGED_YESTERDAY);
  await saveCount(12);
  database.setWritesFailing(true);

  await pressButton('Replace');

  expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText('New count: 12')).toBeOnTheScreen();
  expect((await readEntries()).cigarettes).toEqual(LOGGED_YESTERDAY.cigarettes);
});

test('the first day explains that there is no day to backfill', async () => {
  await openBackfill({ profile: {}, cigarettes: buildCigarettes(1, '2026-03-10T10:00+01:00') });

  expect(screen.getByRole('heading', { name: 'Nothing to catch up yet' })).toBeOnTheScreen();
});

test('just after the Paris DST change of 29 March, the 29th is offered', async () => {
  await openBackfill({ now: '2026-03-30T00:30+02:00' });

  await pressButton('Day, Sunday 29 March');

  expect(screen.getByTestId('dateTimePicker').props.range.endDay).toBe('2026-03-29');
});

test('a day that falls outside the range gives the picker the nearest allowed day', async () => {
  const services = await openBackfill();
  await pressButton('Day, Monday 9 March');

  await resumeAppAt(services, '2026-03-08T10:00+01:00');

  expect(screen.getByTestId('dateTimePicker').props).toMatchObject({
    value: '2026-03-07',
    range: { startDay: '2026-03-05', endDay: '2026-03-07' },
  });
});
