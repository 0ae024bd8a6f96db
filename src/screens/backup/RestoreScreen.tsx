import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RestorePreviewCard } from '../../components/backup/RestorePreviewCard';
import { RestoreRefusalNotice } from '../../components/backup/RestoreRefusalNotice';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { IconParagraph } from '../../components/common/IconParagraph';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { TextLink } from '../../components/common/TextLink';
import type { Backup } from '../../domain/backup/Backup';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { RootScreenProps } from '../../navigation/routeTypes';
import {
  previewRestore,
  restoreBackup,
  type RestorePreview,
  type RestoreRefusal,
} from '../../store/backupActions';
import { showToast } from '../../store/toastActions';

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const hasProfile = useAppState(({ profile }) => profile !== null);
  const { progressKey, runTask } = useExclusiveTask();
  const [result, setResult] = useState<RestorePreview | RestoreRefusal | null>(null);
  const header = <ScreenHeader title={t('backup.restore.title')} />;
  const isBusy = progressKey !== null;

  async function chooseFile(): Promise<void> {
    // The link of the preview starts a check too, so the button's own guard is not enough.
    if (isBusy) {
      return;
    }
    const file = await store.services.files.pickFile();
    if (file) {
      setResult(null);
      setResult(await runTask('backup.restore.checking', () => previewRestore(store, file)));
    }
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    await runTask('backup.restore.restoring', () => restoreBackup(store, backup));
    showToast(store, 'backup.restore.done');
    // A reset remounts the tabs, which hold results from the replaced data. During onboarding,
    // the new profile remounts the whole navigator.
    if (hasProfile) {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
  }

  if (result === null || 'refusal' in result) {
    const label = t(
      progressKey ?? (result ? 'backup.restore.chooseAnother' : 'backup.restore.choose'),
    );
    return (
      <ScreenFrame
        header={header}
        footer={<ActionButton label={label} isBusy={isBusy} onPress={chooseFile} />}
      >
        {result ? (
          <RestoreRefusalNotice result={result} />
        ) : (
          <EmptyPlaceholder
            icon="folder-open-outline"
            title={t('backup.restore.introTitle')}
            body={t('backup.restore.introBody')}
          />
        )}
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      header={header}
      footer={
        <>
          <ActionButton
            label={t(
              progressKey ?? (hasProfile ? 'backup.restore.replace' : 'backup.restore.confirm'),
            )}
            variant={hasProfile ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={() => confirmRestore(result.backup)}
          />
          {!isBusy && <TextLink label={t('backup.restore.chooseAnother')} onPress={chooseFile} />}
        </>
      }
    >
      <RestorePreviewCard summary={result.summary} />
      {hasProfile && (
        <SurfaceCard>
          <IconParagraph
            icon="warning-outline"
            tone="warning"
            title={t('backup.preview.replaceTitle')}
            body={
              result.replacedDayCount === 0
                ? t('backup.preview.replaceSettings')
                : t('backup.preview.replaceLog', { count: result.replacedDayCount })
            }
          />
        </SurfaceCard>
      )}
    </ScreenFrame>
  );
}
