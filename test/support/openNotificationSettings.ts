import { screen } from '@testing-library/react-native';
import type { TestOptions } from './createTestServices';
import { openProfile } from './openProfile';

export function openNotificationSettings(options?: TestOptions) {
  return openProfile(options, /^Notifications/);
}

export function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}
