import { WRITE_ERROR_TEXT } from '../../support/messages';
import { openProfile } from '../../support/openProfile';
import { CIGARETTE_ROW, openYesterday } from '../../support/openYesterday';
import {
  advanceTime,
  enterNumber,
  pressButton,
  renderApp,
  startTask,
} from '../../support/renderApp';

test('each breathing phase is announced, and the countdown is not', async () => {
  const { device } = await renderApp();
  await pressButton('I want to smoke');

  await advanceTime(4000);
  await advanceTime(6000);

  expect(device.announcements).toEqual(['Breathe in', 'Breathe out', 'Breathe in']);
});

test('an inline error is announced once while the value stays invalid', async () => {
  const { device } = await openProfile({}, 'Edit your plan');

  await enterNumber('Weeks from today', 27);
  await enterNumber('Weeks from today', 28);

  expect(device.announcements).toEqual(['Enter a whole number from 2 to 26.']);
});

test('an inline error is announced again by a refused Save', async () => {
  const { device } = await openProfile({}, 'Edit your plan');
  await enterNumber('Weeks from today', 27);

  await pressButton('Save');

  expect(device.announcements).toEqual([
    'Enter a whole number from 2 to 26.',
    'Enter a whole number from 2 to 26.',
  ]);
});

test('an inline error is announced once by each refused Continue', async () => {
  const { device } = await renderApp({ profile: null });
  await pressButton('Continue');

  await pressButton('Continue');
  await pressButton('Continue');

  const priceError = 'Enter a price from 0.01 to 100, with up to two decimals.';
  expect(device.announcements).toEqual([priceError, priceError]);
});

test('keeping the goal of an ended plan is announced', async () => {
  const { device } = await renderApp({ profile: { startDate: '2026-01-13' } });

  await pressButton('Keep this goal');

  expect(device.announcements).toEqual(['Saved']);
});

test('a stepper button announces the new number', async () => {
  const { device } = await openProfile({}, 'Edit your plan');

  await pressButton('Increase: Weeks from today');

  expect(device.announcements).toEqual(['9']);
});

test('a failed read is announced', async () => {
  const { database, device } = await renderApp();
  database.shouldFail = () => true;

  await pressButton(/^Your day/);

  expect(device.announcements).toEqual(['This could not be loaded']);
});

test('a failed write is announced', async () => {
  const { database, device } = await renderApp();
  database.setWritesFailing(true);

  await pressButton('+1, log a cigarette');

  expect(device.announcements).toEqual([expect.stringMatching(WRITE_ERROR_TEXT)]);
});

test('a toast that replaces one with the same text is announced again', async () => {
  const { device } = await renderApp();
  await pressButton('+1, log a cigarette');
  await pressButton('Skip');

  await pressButton('+1, log a cigarette');

  expect(device.announcements).toEqual(['Cigarette recorded', 'Cigarette recorded']);
});

test('a delete is announced', async () => {
  const { device } = await openYesterday();
  await pressButton(CIGARETTE_ROW);

  await pressButton('Delete');

  expect(device.announcements).toEqual(['Entry deleted']);
});

test('the start of a slow task is announced', async () => {
  const { device } = await openProfile({}, /^Back up and restore/);

  await startTask('Create a backup');

  expect(device.announcements).toEqual(['Preparing your backup…']);
});
