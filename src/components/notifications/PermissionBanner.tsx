import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { ActionButton } from '../common/ActionButton';
import { IconParagraph } from '../common/IconParagraph';
import { SurfaceCard } from '../common/SurfaceCard';

export function PermissionBanner() {
  const { t } = useTranslation();
  const { device } = useAppStore().services;
  const styles = useStyles();
  const title = t('notifications.blocked.title');
  // After a refusal, the banner appears away from the switch that has the screen reader's focus.
  useAnnouncement(title);
  return (
    <SurfaceCard style={styles.banner}>
      <IconParagraph
        icon="notifications-off-outline"
        tone="warning"
        title={title}
        body={t('notifications.blocked.body')}
      />
      <ActionButton
        variant="neutral"
        label={t('notifications.blocked.openSettings')}
        onPress={device.openSettings}
      />
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { backgroundColor: colors.warningSoft, borderColor: colors.warningSoft },
}));
