import { act, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { createTestServices } from '../support/createTestServices';
import { NO_ENTRIES } from '../support/entries';
import { DISCARD_TITLE } from '../support/messages';
import { openProfile } from '../support/openProfile';
import {
  advanceTime,
  enterNumber,
  getTab,
  mountApp,
  openTab,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { submitOnboarding } from '../support/submitOnboarding';

jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  getLinkingURL: jest.fn(),
}));

async function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => listener({ url }));
  await advanceTime(0);
}

beforeEach(() => jest.mocked(getLinkingURL).mockReturnValue(null));

describe('a link', () => {
  test.each(['calando://craving', 'Calando://Craving/?outcome=smoked'])(
    '%s opens the craving screen and writes nothing',
    async (url) => {
      const { readEntries } = await renderApp();

      await openLink(url);

      expect(screen.getByText('Let it pass')).toBeOnTheScreen();
      expect(await readEntries()).toEqual(NO_ENTRIES);
    },
  );

  test('calando://craving opens from a cold start, with Today behind it', async () => {
    jest.mocked(getLinkingURL).mockReturnValue('calando://craving');
    const { device } = await renderApp();
    expect(device.isSplashVisible).toBe(false);

    await pressButton('Close');

    expect(screen.getByLabelText('0 of 20 today')).toBeOnTheScreen();
  });

  test('calando://craving does not restart a running timer', async () => {
    await renderApp();
    await openLink('calando://craving');
    await advanceTime(30_000);

    await openLink('calando://craving');

    expect(screen.getByText('1:30')).toBeOnTheScreen();
  });

  test('calando://craving starts a new timer from the acknowledgement', async () => {
    await renderApp();
    await openLink('calando://craving');
    await pressButton('Skip');
    await pressButton('I held on');

    await openLink('calando://craving');

    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  test('calando://craving keeps an unanswered outcome', async () => {
    await renderApp();
    await openLink('calando://craving');
    await pressButton('Skip');

    await openLink('calando://craving');

    expect(screen.getByText('How did it go?')).toBeOnTheScreen();
  });

  test('calando://today returns to Today from a pushed screen', async () => {
    await renderApp();
    await openTab('Profile');
    await pressButton(/^Notifications/);

    await openLink('calando://today');

    expect(getTab('Today')).toBeSelected();
  });

  test('calando://today opens the discard confirmation on a changed form', async () => {
    await renderApp({ profile: { startDate: '2026-03-02' }, smokeFreeDays: ['2026-03-08'] });
    await openTab('Tracking');
    await pressButton('Catch up a day');
    await enterNumber('How many that day?', 7);

    await openLink('calando://today');

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('calando://today keeps a changed form that is under the craving screen', async () => {
    await openProfile({}, 'Edit your plan');
    await enterNumber('Target', 3);
    await openLink('calando://craving');

    await openLink('calando://today');
    await pressButton('Close');

    expect(screen.getByLabelText('Type a number: Target')).toHaveDisplayValue('3');
  });

  test('calando://today does not close a running craving timer', async () => {
    await renderApp();
    await pressButton('I want to smoke');

    await openLink('calando://today');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('an unknown path changes nothing', async () => {
    await renderApp();
    await openTab('Profile');

    await openLink('calando://erase');

    expect(getTab('Profile')).toBeSelected();
  });

  test('opens Onboarding before onboarding, and is not replayed after Start', async () => {
    jest.mocked(getLinkingURL).mockReturnValue('calando://craving');
    await renderApp({ profile: null });
    expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();

    await submitOnboarding();

    expect(getTab('Today')).toBeSelected();
  });
});

describe('a tap on a notification', () => {
  test.each([
    ['setup', 'Today'],
    ['feedback', 'Tracking'],
    ['encouragement', 'Today'],
  ] as const)('of family %s opens %s', async (family, tabName) => {
    const { scheduler } = await renderApp();
    await openTab('Profile');

    act(() => scheduler.simulateTap(family));
    await advanceTime(0);

    expect(getTab(tabName)).toBeSelected();
  });

  test('does not close a running craving timer', async () => {
    const { scheduler } = await renderApp();
    await pressButton('I want to smoke');

    act(() => scheduler.simulateTap('encouragement'));
    await advanceTime(0);

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('closes the acknowledgement of a saved craving', async () => {
    const { scheduler } = await renderApp();
    await pressButton('I want to smoke');
    await pressButton('Skip');
    await pressButton('I held on');

    act(() => scheduler.simulateTap('feedback'));
    await advanceTime(0);

    expect(getTab('Tracking')).toBeSelected();
  });

  test('opens its screen from a cold start and hides the splash screen', async () => {
    const services = await createTestServices();
    services.scheduler.simulateTap('feedback');

    await mountApp(services);

    expect(getTab('Tracking')).toBeSelected();
    expect(services.device.isSplashVisible).toBe(false);
  });

  test('of the onboarding reminder opens Onboarding', async () => {
    const services = await createTestServices({ profile: null });
    services.scheduler.simulateTap('setup');

    await mountApp(services);

    expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
  });
});
