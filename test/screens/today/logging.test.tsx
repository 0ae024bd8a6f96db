import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { TestOptions } from '../../support/createTestServices';
import { buildCigarettes } from '../../support/entries';
import { WRITE_ERROR_TEXT } from '../../support/messages';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/renderApp';

const LOG_BUTTON = '+1, log a cigarette';
const SHEET_TITLE = 'What brought this one on?';

async function openTriggerSheet(options?: TestOptions) {
  const services = await renderApp(options);
  await pressButton(LOG_BUTTON);
  return services;
}

async function typeCustomTrigger(label: string) {
  await pressButton('Add your own');
  await enterText('Your own trigger', label);
}

describe('+1', () => {
  test('plays a haptic', async () => {
    const { device } = await openTriggerSheet();
    expect(device.haptics).toEqual(['light']);
  });

  test('announces the confirmation', async () => {
    const { device } = await openTriggerSheet();
    expect(device.announcements).toEqual(['Cigarette recorded']);
  });

  test('acts once on a double tap', async () => {
    const { readEntries } = await renderApp();
    const button = screen.getByRole('button', { name: LOG_BUTTON });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect((await readEntries()).cigarettes).toHaveLength(1);
  });

  test('ignores a second tap while the Trigger sheet slides in', async () => {
    const { readEntries } = await renderApp({ reduceMotion: false });
    const button = screen.getByRole('button', { name: LOG_BUTTON });

    fireEvent.press(button);
    await advanceTime(100);
    fireEvent.press(button);
    await advanceTime(0);

    expect((await readEntries()).cigarettes).toHaveLength(1);
  });

  test('is still counted after a restart', async () => {
    await restartApp(await openTriggerSheet());
    expect(screen.getByLabelText('1 of 20 today')).toBeOnTheScreen();
  });

  test('is reverted by Undo, which closes the sheet', async () => {
    await openTriggerSheet();
    await pressButton('Undo');
    expect(screen.getByLabelText('0 of 20 today')).toBeOnTheScreen();
    expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
  });

  test('keeps its toast for the system’s accessibility timeout', async () => {
    const { device } = await renderApp();
    device.minimumTimeoutMs = 30_000;
    await pressButton(LOG_BUTTON);
    await advanceTime(29_000);
    expect(screen.getByText('Cigarette recorded')).toBeOnTheScreen();
  });

  test('is refused with a message at 100', async () => {
    await openTriggerSheet({ cigarettes: buildCigarettes(100, '2026-03-10T09:00+01:00') });
    expect(screen.getByText(/^You can log up to 100 a day/)).toBeOnTheScreen();
    expect(screen.getByLabelText('100 of 20 today')).toBeOnTheScreen();
  });

  test('shows the error and the same count when the write fails', async () => {
    const { database } = await renderApp();
    database.setWritesFailing(true);
    await pressButton(LOG_BUTTON);
    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 20 today')).toBeOnTheScreen();
  });
});

describe('the Trigger sheet', () => {
  test.each(['Skip', 'Close'])('keeps the cigarette untagged on %s', async (name) => {
    const { readEntries } = await openTriggerSheet();
    await pressControl('checkbox', 'Coffee');
    await pressButton(name);
    expect((await readEntries()).cigarettes).toMatchObject([{ triggerIds: [] }]);
  });

  test('keeps the cigarette on a swipe down', async () => {
    await openTriggerSheet();
    act(() => fireGestureHandler(getByGestureTestId('sheetDrag'), [{ translationY: 200 }]));
    await advanceTime(0);
    expect(screen.getByLabelText('1 of 20 today')).toBeOnTheScreen();
  });

  test('closes on a short flick down', async () => {
    await openTriggerSheet();
    const flick = { translationY: 30, velocityY: 900 };
    act(() => fireGestureHandler(getByGestureTestId('sheetDrag'), [flick]));
    await advanceTime(0);
    expect(screen.getByLabelText('1 of 20 today')).toBeOnTheScreen();
  });

  test('saves several triggers', async () => {
    const { readEntries } = await openTriggerSheet();
    await pressControl('checkbox', 'Coffee');
    await pressControl('checkbox', 'Work');
    await pressButton('Save');
    expect((await readEntries()).cigarettes).toMatchObject([{ triggerIds: ['coffee', 'work'] }]);
  });

  test('selects a custom trigger once it is added', async () => {
    await openTriggerSheet();
    await typeCustomTrigger('  Phone call ');
    await pressButton('Add');
    expect(screen.getByRole('checkbox', { name: 'Phone call' })).toBeChecked();
  });

  test('saves a custom trigger that was typed but not added', async () => {
    const { readEntries, readStoredState } = await openTriggerSheet();
    await typeCustomTrigger('Driving');
    await pressButton('Save');

    const trigger = (await readStoredState()).triggers.at(-1);
    expect(trigger).toMatchObject({ customLabel: 'Driving' });
    expect((await readEntries()).cigarettes).toMatchObject([{ triggerIds: [trigger?.id] }]);
  });

  test('selects the existing trigger for a label in another case', async () => {
    await openTriggerSheet();
    await typeCustomTrigger('COFFEE');
    await pressButton('Add');
    expect(screen.getByRole('checkbox', { name: /coffee/i })).toBeChecked();
  });

  test('refuses a label of 25 characters inline', async () => {
    await openTriggerSheet();
    await typeCustomTrigger('x'.repeat(25));
    await pressButton('Save');
    expect(screen.getByText('Use 24 characters or fewer.')).toBeOnTheScreen();
  });

  test('keeps the selection when the write fails', async () => {
    const { database } = await openTriggerSheet();
    await pressControl('checkbox', 'Coffee');
    database.setWritesFailing(true);
    await pressButton('Save');
    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Coffee' })).toBeChecked();
  });

  test('keeps the typed label when the write fails', async () => {
    const { database } = await openTriggerSheet();
    await typeCustomTrigger('Driving');
    database.setWritesFailing(true);
    await pressButton('Add');
    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your own trigger')).toHaveDisplayValue('Driving');
  });
});

describe('the hour picker', () => {
  test('opens from the accessibility action of +1', async () => {
    await renderApp();
    fireEvent(screen.getByRole('button', { name: LOG_BUTTON }), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    await advanceTime(0);
    expect(screen.getByRole('heading', { name: 'When was it?' })).toBeOnTheScreen();
  });

  test('has no yesterday on the first day', async () => {
    await renderApp();
    await pressButton('Forgot one?');
    expect(screen.queryByRole('radio', { name: 'Yesterday' })).not.toBeOnTheScreen();
  });

  test('logs a cigarette yesterday', async () => {
    const { readEntries } = await renderApp({ profile: { startDate: '2026-03-09' } });
    await pressButton('Forgot one?');
    await pressControl('radio', 'Yesterday');
    await pressButton('23:00');
    expect((await readEntries()).cigarettes).toMatchObject([{ dayKey: '2026-03-09' }]);
  });

  test('logs once for two hours pressed together', async () => {
    const { readEntries } = await renderApp();
    await pressButton('Forgot one?');

    fireEvent.press(screen.getByRole('button', { name: '09:00' }));
    fireEvent.press(screen.getByRole('button', { name: '10:00' }));
    await advanceTime(0);

    expect((await readEntries()).cigarettes).toHaveLength(1);
  });

  test('is replaced by the Trigger sheet', async () => {
    await renderApp();
    await pressButton('Forgot one?');
    await pressButton('09:00');
    await pressButton('Skip');
    expect(screen.getByLabelText('1 of 20 today')).toBeOnTheScreen();
  });

  test('stays open when the write fails', async () => {
    const { database } = await renderApp();
    await pressButton('Forgot one?');
    database.setWritesFailing(true);
    await pressButton('09:00');
    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '09:00' })).toBeOnTheScreen();
  });
});

test('a tap on the toast dismisses it', async () => {
  await openTriggerSheet();
  fireEvent.press(screen.getByTestId('toastDismissal', { includeHiddenElements: true }));
  expect(screen.queryByText('Cigarette recorded')).not.toBeOnTheScreen();
});
