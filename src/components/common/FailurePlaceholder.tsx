import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ActionHandler } from '../../hooks/useGuardedAction';
import { ActionButton } from './ActionButton';
import type { IconName } from './AppIcon';
import { EmptyPlaceholder } from './EmptyPlaceholder';

const FAILURE_ICONS = {
  loadFailed: 'refresh-outline',
  openFailed: 'folder-open-outline',
  newerSchema: 'arrow-up-circle-outline',
  crash: 'construct-outline',
} satisfies Record<string, IconName>;

interface FailurePlaceholderProps {
  failure: keyof typeof FAILURE_ICONS;
  onRetry: ActionHandler;
}

export function FailurePlaceholder({ failure, onRetry }: FailurePlaceholderProps) {
  const { t } = useTranslation();
  const title = t(`errors.${failure}.title`);
  useAnnouncement(title);
  return (
    <EmptyPlaceholder
      icon={FAILURE_ICONS[failure]}
      title={title}
      body={t(`errors.${failure}.body`)}
      action={<ActionButton label={t('common.retry')} variant="secondary" onPress={onRetry} />}
    />
  );
}
