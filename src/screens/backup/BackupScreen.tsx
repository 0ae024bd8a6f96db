import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { IconParagraph } from '../../components/common/IconParagraph';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { StatusPill } from '../../components/common/StatusPill';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { getDayKey } from '../../domain/calendar';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { shareBackup } from '../../store/backupActions';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { formatDayAndMonth, formatTime } = useFormatters();
  const lastBackupAt = useAppState(({ settings }) => settings.lastBackupAt);
  const timeZone = useAppState((state) => state.timeZone);
  const { progressKey, runTask } = useExclusiveTask();

  const statusText =
    lastBackupAt === null
      ? t('backup.noBackup')
      : t('backup.lastBackup', {
          date: formatDayAndMonth(getDayKey(lastBackupAt, timeZone)),
          time: formatTime(lastBackupAt),
        });

  return (
    <ScreenFrame header={<ScreenHeader title={t('backup.title')} />}>
      <SurfaceCard>
        <IconParagraph
          icon="save-outline"
          title={t('backup.introTitle')}
          body={t('backup.introBody')}
        />
        <StatusPill icon="time-outline" text={statusText} />
        <ActionButton
          label={t(progressKey ?? 'backup.create')}
          icon="share-outline"
          isBusy={progressKey !== null}
          onPress={() => runTask('backup.creating', () => shareBackup(store))}
        />
        <AppText preset="caption" color="textSecondary">
          {t('backup.storageAdvice')}
        </AppText>
      </SurfaceCard>
      <ListCard>
        <ListRow
          icon="refresh-outline"
          title={t('backup.restore.title')}
          subtitle={t('backup.restore.rowHint')}
          disabled={progressKey !== null}
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow
          icon="swap-vertical-outline"
          title={t('importer.title')}
          subtitle={t('backup.transferHint')}
          disabled={progressKey !== null}
          onPress={() => navigation.navigate('HistoryTransfer')}
        />
      </ListCard>
    </ScreenFrame>
  );
}
