import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { scheduleOnboardingReminder } from '../../store/notificationActions';
import { TextLink } from '../common/TextLink';

export function RemindLaterLink() {
  const { t } = useTranslation();
  const store = useAppStore();
  return (
    <TextLink
      label={t('notifications.remindLater.action')}
      onPress={() => scheduleOnboardingReminder(store)}
    />
  );
}
