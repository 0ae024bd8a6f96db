import { screen } from '@testing-library/react-native';
import { getSwitch, openNotificationSettings } from '../support/openNotificationSettings';
import { pressButton, pressControl, restartApp, openTab, resumeAppAt } from '../support/renderApp';

const BANNER_TITLE = 'Notifications are blocked';

test('a denied permission shows the banner and disables the four toggles', async () => {
  await openNotificationSettings({ permission: 'denied' });

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(4);
});

test('the button of the banner opens the system settings', async () => {
  const { device } = await openNotificationSettings({ permission: 'denied' });

  await pressButton('Open settings');

  expect(device.openSettingsCount).toBe(1);
});

test('the banner is hidden when the user returns with the permission granted', async () => {
  const services = await openNotificationSettings({ permission: 'denied' });

  services.scheduler.permission = 'granted';
  await resumeAppAt(services, '2026-03-10T14:31+01:00');

  expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  expect(getSwitch('Encouragement')).toBeEnabled();
});

test('a fresh Android 13 install has enabled toggles, no banner and no prompt', async () => {
  const { scheduler } = await openNotificationSettings({ permission: 'undetermined' });

  expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  expect(screen.getAllByRole('switch', { disabled: false, checked: false })).toHaveLength(4);
  expect(scheduler.promptCount).toBe(0);
});

describe('refusing the prompt', () => {
  async function refusePrompt() {
    const services = await openNotificationSettings();
    services.scheduler.shouldGrantPermission = false;
    await pressControl('switch', 'Encouragement');
    return services;
  }

  test('leaves the toggle off', async () => {
    await refusePrompt();

    expect(getSwitch('Encouragement')).not.toBeChecked();
  });

  test('announces the banner', async () => {
    const { device } = await refusePrompt();

    expect(device.announcements).toContain(BANNER_TITLE);
  });

  test('still shows the banner after a restart', async () => {
    await restartApp(await refusePrompt());
    await openTab('Profile');

    await pressButton('Notifications, Off');

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });
});
