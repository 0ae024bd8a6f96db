import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { NotificationFamilyCard } from '../../components/notifications/NotificationFamilyCard';
import { PermissionBanner } from '../../components/notifications/PermissionBanner';
import { SwitchCard } from '../../components/notifications/SwitchCard';
import type { PermissionStatus } from '../../domain/notificationPermission';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { usePermissionStatus } from '../../hooks/usePermissionStatus';
import { setNotificationsOff } from '../../store/notificationActions';

function NotificationCards({ permissionStatus }: { permissionStatus: PermissionStatus }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const notificationSettings = useAppState((state) => state.notificationSettings);
  const areNotificationsOff = useAppState(({ settings }) => settings.areNotificationsOff);
  const isBlocked = permissionStatus === 'blocked';
  return (
    <>
      {isBlocked && <PermissionBanner />}
      <SwitchCard
        title={t('notifications.allOff')}
        subtitle={areNotificationsOff ? t('notifications.allOffHint') : undefined}
        isOn={areNotificationsOff}
        disabled={isBlocked}
        onChange={(isOn) => setNotificationsOff(store, isOn)}
      />
      {notificationSettings.map((setting) => (
        <NotificationFamilyCard
          key={setting.family}
          setting={setting}
          canDeliver={permissionStatus === 'granted' && !areNotificationsOff}
          disabled={isBlocked || areNotificationsOff}
        />
      ))}
      <AppText preset="caption" color="textSecondary" isCentered>
        {t('notifications.localOnly')}
      </AppText>
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const permissionStatus = usePermissionStatus();
  return (
    <ScreenFrame header={<ScreenHeader title={t('notifications.title')} />}>
      {permissionStatus && <NotificationCards permissionStatus={permissionStatus} />}
    </ScreenFrame>
  );
}
