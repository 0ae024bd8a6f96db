import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { CalandoApp } from '../src/CalandoApp';
import { createTestServices } from './support/createTestServices';
import { advanceTime, mountApp, pressButton, renderApp } from './support/renderApp';
import { TestDatabase } from './support/TestDatabase';

test('the splash screen stays until Today has its count', async () => {
  const services = await createTestServices();
  render(<CalandoApp services={services} DateTimePicker={() => null} />);
  expect(services.device.isSplashVisible).toBe(true);

  await advanceTime(0);
  await advanceTime(0);

  expect(screen.getByLabelText('0 of 20 today')).toBeOnTheScreen();
  expect(services.device.isSplashVisible).toBe(false);
});

test('a database that does not open has a screen with a retry', async () => {
  const database = new TestDatabase();
  database.shouldFail = () => true;
  await renderApp({ profile: null, database });
  expect(screen.getByText('Your log could not be opened')).toBeOnTheScreen();

  database.shouldFail = () => false;
  await pressButton('Try again');

  expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const database = new TestDatabase();
  await database.executeScript('PRAGMA user_version = 99');
  await renderApp({ profile: null, database });
  expect(screen.getByText('Calando needs an update')).toBeOnTheScreen();
});

test('a failed read has a retry', async () => {
  const services = await createTestServices();
  services.database.shouldFail = (sql) => sql.includes('FROM cigarettes');
  await mountApp(services);
  expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();

  services.database.shouldFail = () => false;
  await pressButton('Try again');

  expect(screen.getByLabelText('0 of 20 today')).toBeOnTheScreen();
});

test('a render error has a recovery screen that returns to Today', async () => {
  const { device } = await renderApp();
  jest.mocked(console.error).mockImplementationOnce(() => undefined);
  device.keepScreenAwake = () => {
    throw new Error('Injected failure of an effect');
  };
  await pressButton('I want to smoke');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  jest.mocked(console.error).mockClear();

  await pressButton('Try again');

  expect(screen.getByLabelText('0 of 20 today')).toBeOnTheScreen();
});

test('turning reduce-motion on stops a running animation', async () => {
  await renderApp({ reduceMotion: false });
  await pressButton('I want to smoke');
  const listenerCalls = jest.mocked(AccessibilityInfo.addEventListener).mock.calls as unknown[][];
  const [, listener] = listenerCalls.filter(([name]) => name === 'reduceMotionChanged').at(-1)!;

  act(() => (listener as (isEnabled: boolean) => void)(true));

  expect(screen.queryByTestId('animatedCircle')).not.toBeOnTheScreen();
});
