import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { Stack } from '../navigators';

export const notificationRoutes = (
  <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
);
