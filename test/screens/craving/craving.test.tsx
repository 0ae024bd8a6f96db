import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PRESS_LOCK_MS } from '../../../src/components/common/PressLock';
import { HaloCircle } from '../../../src/components/craving/HaloCircle';
import type { TestOptions } from '../../support/createTestServices';
import { buildCigarettes, NO_ENTRIES } from '../../support/entries';
import { WRITE_ERROR_TEXT } from '../../support/messages';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  resumeAppAt,
} from '../../support/renderApp';

async function openCraving(options?: TestOptions) {
  const services = await renderApp(options);
  await pressButton('I want to smoke');
  return services;
}

async function openOutcomes(options?: TestOptions) {
  const services = await openCraving(options);
  await pressButton('Skip');
  await advanceTime(PRESS_LOCK_MS);
  return services;
}

test('after 60 s in the background from 1:30, the timer shows 0:30', async () => {
  const services = await openCraving({ now: '2026-03-10T14:30+01:00' });
  await advanceTime(30_000);
  await resumeAppAt(services, '2026-03-10T14:31:30.500+01:00');
  expect(screen.getByRole('timer')).toHaveTextContent('0:30');
});

test('a soft haptic marks each phase', async () => {
  const { device } = await openCraving();
  await advanceTime(4000);
  await advanceTime(6000);
  expect(device.haptics).toEqual(['soft', 'soft', 'soft']);
});

test('the screen stays awake only while the timer runs', async () => {
  const { device } = await openCraving();
  expect(device.isScreenAwake).toBe(true);

  await pressButton('Skip');
  expect(device.isScreenAwake).toBe(false);
});

test('a double tap on Skip does not press the control that replaces it', async () => {
  await openCraving();
  await pressButton('Skip');

  fireEvent.press(screen.getByRole('button', { name: 'Two more minutes' }));

  expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
});

test.each([
  [568, 168],
  [844, 280],
])('in a window of 320 by %i, the breathing circle is %i wide', async (height, expectedWidth) => {
  const initialWindow = Dimensions.get('window');
  Dimensions.set({ window: { ...initialWindow, width: 320, height } });
  await openCraving();
  const { size } = screen.UNSAFE_getByType(HaloCircle).props;
  act(() => Dimensions.set({ window: initialWindow }));
  expect(size).toBe(expectedWidth);
});

test('closing without an answer saves nothing', async () => {
  const { readEntries } = await openOutcomes();
  await pressButton('Close');
  expect(await readEntries()).toEqual(NO_ENTRIES);
});

test('a restart during the timer saves nothing', async () => {
  const services = await openCraving();
  await restartApp(services);
  expect(await services.readEntries()).toEqual(NO_ENTRIES);
});

test('the duration is the time that the timer ran, not the time until the answer', async () => {
  const { readEntries } = await openCraving();
  await advanceTime(45_000);
  await pressButton('Skip');
  await advanceTime(20_000);
  await pressButton('I held on');
  expect((await readEntries()).cravings).toMatchObject([{ durationSec: 45, outcome: 'resisted' }]);
});

test('"Two more minutes" saves one craving with the total duration', async () => {
  const { readEntries } = await openCraving();
  await advanceTime(120_000);
  await pressButton('Two more minutes');
  await advanceTime(30_000);
  await pressButton('Skip');
  await pressButton('I held on');
  expect((await readEntries()).cravings).toMatchObject([{ durationSec: 150 }]);
});

test('"I held on" is acknowledged', async () => {
  await openOutcomes();
  await pressButton('I held on');
  expect(screen.getByRole('heading', { name: 'You held on' })).toBeOnTheScreen();
});

test('"I held on" is counted on Today', async () => {
  await openOutcomes();
  await pressButton('I held on');
  await pressButton('Done');
  expect(screen.getByLabelText('Held on: 1')).toBeOnTheScreen();
});

test('pressing both outcomes together saves one craving', async () => {
  const { readEntries } = await openOutcomes();
  fireEvent.press(screen.getByRole('button', { name: 'I held on' }));
  fireEvent.press(screen.getByRole('button', { name: 'I smoked' }));
  await advanceTime(0);
  expect((await readEntries()).cravings).toHaveLength(1);
});

test('Undo after "I smoked" removes the craving and the cigarette', async () => {
  const { readEntries } = await openOutcomes();
  await pressButton('I smoked');
  await pressButton('Undo');
  expect(await readEntries()).toEqual(NO_ENTRIES);
});

test('"I smoked" at 100 saves the craving without a link and shows the limit', async () => {
  const cigarettes = buildCigarettes(100, '2026-03-10T09:00+01:00');
  const { readEntries } = await openOutcomes({ cigarettes });
  await pressButton('I smoked');
  expect((await readEntries()).cravings).toMatchObject([{ outcome: 'smoked', cigaretteId: null }]);
  expect(screen.getByText(/^You can log up to 100 a day/)).toBeOnTheScreen();
});

test.each(['I held on', 'I smoked'])(
  'the outcomes stay when "%s" cannot be saved',
  async (name) => {
    const { database } = await openOutcomes();
    database.setWritesFailing(true);
    await pressButton(name);
    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);
