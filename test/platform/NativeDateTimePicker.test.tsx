/** Runs the library's own JavaScript, and replaces only the native view and the native dialogs. */
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from '../../src/components/pickers/NativeDateTimePicker';
import type { TestOptions } from '../support/createTestServices';
import { buildCigarette } from '../support/entries';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

const mockDialog = {
  open: jest.fn<Promise<object>, [Record<string, unknown>]>(),
  dismiss: jest.fn(() => Promise.resolve(false)),
};
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual<{ getEnforcing: (name: string) => unknown }>(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  return {
    ...registry,
    getEnforcing: (name: string) =>
      /^RNC\w*Picker$/.test(name)
        ? {
            open: (options: Record<string, unknown>) => mockDialog.open(options),
            dismiss: () => mockDialog.dismiss(),
          }
        : registry.getEnforcing(name),
  };
});

const isAndroid = Platform.OS === 'android';
let closeDialog: (result: object) => void;

beforeEach(() => {
  mockDialog.open
    .mockReset()
    .mockImplementation(() => new Promise((resolve) => (closeDialog = resolve)));
});

/** The sheet of a cigarette of 29 March 2026, the day on which Paris skips 02:00. */
async function openCigaretteSheet(options: TestOptions = {}) {
  const services = await renderApp({
    now: '2026-03-29T18:00+02:00',
    profile: { startDate: '2026-03-20' },
    cigarettes: [buildCigarette('2026-03-29T09:15+02:00')],
    DateTimePicker: NativeDateTimePicker,
    ...options,
  });
  await pressButton(/^Your day/);
  await pressButton(/^Cigarette,/);
  return services;
}

function getIosView() {
  return screen.getByLabelText(/^(Day|Time)$/);
}

function getNativeOptions(): Record<string, unknown> {
  return isAndroid
    ? mockDialog.open.mock.lastCall![0]
    : { ...getIosView().props, value: getIosView().props.date };
}

async function chooseInstant(instant: string): Promise<void> {
  const timestamp = Date.parse(instant);
  if (isAndroid) {
    closeDialog({ action: 'dateSetAction', timestamp, utcOffset: 0 });
  } else {
    fireEvent(getIosView(), 'change', { nativeEvent: { timestamp } });
  }
  await advanceTime(0);
}

test('the date and both bounds are at local noon, on each side of a DST change', async () => {
  await openCigaretteSheet();

  await pressButton(/^Day,/);

  expect(getNativeOptions()).toMatchObject({
    timeZoneName: 'Europe/Paris',
    value: Date.parse('2026-03-29T12:00+02:00'),
    minimumDate: Date.parse('2026-03-20T12:00+01:00'),
    maximumDate: Date.parse('2026-03-29T12:00+02:00'),
  });
});

test('a range of one day has equal bounds, which the library accepts', async () => {
  await openCigaretteSheet({ profile: {} });

  await pressButton(/^Day,/);

  const noon = Date.parse('2026-03-29T12:00+02:00');
  expect(getNativeOptions()).toMatchObject({ minimumDate: noon, maximumDate: noon });
});

test('the chosen instant becomes a day in the app’s zone, not in UTC', async () => {
  await openCigaretteSheet({ timeZone: 'Pacific/Auckland', now: '2026-03-29T23:00+13:00' });
  await pressButton(/^Day,/);

  await chooseInstant('2026-03-25T12:00+13:00');

  expect(screen.getByRole('button', { name: 'Day, Wednesday 25 March' })).toBeOnTheScreen();
});

test('a time is picked in UTC, so an hour that DST skips can be chosen', async () => {
  await openCigaretteSheet();
  await pressButton('Time, 09:15');
  expect(getNativeOptions()).toMatchObject({
    timeZoneName: 'UTC',
    value: Date.parse('2026-03-29T09:15Z'),
  });

  await chooseInstant('2026-03-29T02:30Z');

  expect(screen.getByRole('button', { name: 'Time, 02:30' })).toBeOnTheScreen();
});

if (isAndroid) {
  test('the dialog has the app’s button labels and the phone’s clock format', async () => {
    await openCigaretteSheet({ languageTag: 'en-US' });

    await pressButton(/^Time,/);

    expect(getNativeOptions()).toMatchObject({
      is24Hour: false,
      dialogButtons: { positive: { label: 'OK' }, negative: { label: 'Cancel' } },
    });
  });

  test('a cancelled dialog keeps the value and opens again on the next press', async () => {
    await openCigaretteSheet();
    await pressButton('Time, 09:15');

    closeDialog({ action: 'dismissedAction' });
    await advanceTime(0);
    await pressButton('Time, 09:15');

    expect(mockDialog.open).toHaveBeenCalledTimes(2);
  });

  test('a dialog that cannot open shows an error and can be tried again', async () => {
    await openCigaretteSheet();
    mockDialog.open.mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));

    await pressButton('Time, 09:15');
    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();

    await pressButton('Time, 09:15');
    expect(mockDialog.open).toHaveBeenCalledTimes(2);
  });
} else {
  test('the calendar follows the app’s language and theme', async () => {
    await openCigaretteSheet({ languageTag: 'fr-CH', profile: { language: 'en', theme: 'dark' } });

    await pressButton(/^Day,/);

    expect(getNativeOptions()).toMatchObject({ locale: 'en-CH', themeVariant: 'dark' });
  });

  test('the wheel stays open after a turn and closes on a second press of its row', async () => {
    await openCigaretteSheet();
    await pressButton('Time, 09:15');

    await chooseInstant('2026-03-29T08:15Z');
    expect(getIosView()).toBeOnTheScreen();

    await pressButton('Time, 08:15');
    expect(screen.queryByLabelText('Time')).not.toBeOnTheScreen();
  });
}
