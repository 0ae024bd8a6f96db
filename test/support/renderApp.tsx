/** Renders the whole app on real SQL, and drives it as a user does. */
import { act, fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { CalandoApp } from '../../src/CalandoApp';
import { PRESS_LOCK_MS } from '../../src/components/common/PressLock';
import type { DateTimePickerProps } from '../../src/components/pickers/DateTimePickerContext';
import { createTestServices, type TestOptions, type TestServices } from './createTestServices';

interface RenderOptions extends TestOptions {
  /** The default is true, which disables every transition. */
  reduceMotion?: boolean;
  DateTimePicker?: ComponentType<DateTimePickerProps>;
}

/** The Trigger sheet and deferred queries follow a screen's update by this long. */
const TWO_FRAMES_MS = 32;

type Name = string | RegExp;

function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="dateTimePicker" {...props} />;
}

const user = userEvent.setup({
  advanceTimers: (delayMs) => jest.advanceTimersByTimeAsync(delayMs),
});

/** Advances the clock, runs the timers that are due, and lets the queries that they start end. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Starts the app on `services`. Called again, it is a restart that keeps the database. */
export async function mountApp(
  services: TestServices,
  DateTimePicker: ComponentType<DateTimePickerProps> = FakeDateTimePicker,
): Promise<void> {
  render(<CalandoApp services={services} DateTimePicker={DateTimePicker} />);
  await advanceTime(0);
  await advanceTime(0);
}

export async function renderApp(options: RenderOptions = {}): Promise<TestServices> {
  jest
    .mocked(AccessibilityInfo.isReduceMotionEnabled)
    .mockResolvedValue(options.reduceMotion ?? true);
  const services = await createTestServices(options);
  await mountApp(services, options.DateTimePicker);
  return services;
}

export async function restartApp(services: TestServices): Promise<void> {
  screen.unmount();
  await mountApp(services);
}

/** Moves the clock to the ISO instant `now` with no timer running, then returns to the foreground. */
export async function resumeAppAt(services: TestServices, now: string): Promise<void> {
  jest.setSystemTime(new Date(now));
  act(services.device.emitForeground);
  await advanceTime(0);
  await advanceTime(TWO_FRAMES_MS);
}

/** Waits for an active `PressLock` to expire, then presses. */
export async function pressControl(role: string, name: Name): Promise<void> {
  if (screen.queryByTestId('pressLock')?.props['aria-disabled']) {
    await advanceTime(PRESS_LOCK_MS);
  }
  await user.press(screen.getByRole(role, { name }));
  await advanceTime(TWO_FRAMES_MS);
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

/** Presses a control of `useExclusiveTask`, and advances past the delay before its task starts. */
export async function startTask(name: Name, role = 'button'): Promise<void> {
  await pressControl(role, name);
  await advanceTime(100);
  await advanceTime(0);
}

export async function longPressButton(name: Name): Promise<void> {
  await user.longPress(screen.getByRole('button', { name }));
  await advanceTime(0);
}

/** Queries by label, because the role of a tab differs between iOS and Android. */
export function getTab(name: Name) {
  return within(screen.getByTestId('tabBar')).getByLabelText(name);
}

export async function openTab(name: Name): Promise<void> {
  await user.press(getTab(name));
  await advanceTime(0);
  await advanceTime(TWO_FRAMES_MS);
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label: Name, text: string): Promise<void> {
  await user.paste(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Types into the stepper labelled `label`, in English. */
export function enterNumber(label: string, value: number | string): Promise<void> {
  return enterText(`Type a number: ${label}`, String(value));
}

/** Chooses a day key, or minutes since 00:00, in the open picker. */
export async function pickValue(value: string | number): Promise<void> {
  fireEvent(screen.getByTestId('dateTimePicker'), 'change', value);
  fireEvent(screen.getByTestId('dateTimePicker'), 'close');
  await advanceTime(0);
}
