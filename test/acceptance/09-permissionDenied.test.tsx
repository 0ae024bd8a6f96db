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

test('refusing the prompt leaves the toggle off and shows the banner, after a restart too', async () => {
  const services = await openNotificationSettings();
  services.scheduler.shouldGrantPermission = false;

  await pressControl('switch', 'Encouragement');

  expect(getSwitch('Encouragement')).not.toBeChecked();
  expect(services.device.announcements).toContain(BANNER_TITLE);

  await restartApp(services);
  await openTab('Profile');
  await pressButton('Notifications, Off');

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});
