import { screen } from '@testing-library/react-native';
import type { TestOptions } from './createTestServices';
import { openTab, pressButton, renderApp } from './renderApp';

export async function openNotificationSettings(options?: TestOptions) {
  const services = await renderApp(options);
  await openTab('Profile');
  await pressButton(/^Notifications/);
  return services;
}

export function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}
