import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getDayKey } from '../../domain/calendar';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { ActionButton } from '../common/ActionButton';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndMonth } = useFormatters();
  const lastBackupDay = useAppState(({ settings: { lastBackupAt }, timeZone }) =>
    lastBackupAt === null ? null : getDayKey(lastBackupAt, timeZone),
  );
  return (
    <>
      <SectionTitle title={t('profile.sections.data')} />
      <ListCard>
        <ListRow
          icon="download-outline"
          tone="success"
          title={t('profile.backup.title')}
          subtitle={
            lastBackupDay
              ? t('profile.backup.lastCreated', { date: formatDayAndMonth(lastBackupDay) })
              : t('profile.backup.neverCreated')
          }
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="document-text-outline"
          tone="success"
          title={t('profile.report')}
          onPress={() => navigation.navigate('Report')}
        />
        <ListRow
          icon="medkit-outline"
          tone="success"
          title={t('profile.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <ActionButton
        label={t('profile.erase.title')}
        icon="trash-outline"
        variant="danger"
        onPress={() => navigation.navigate('EraseData')}
      />
    </>
  );
}
