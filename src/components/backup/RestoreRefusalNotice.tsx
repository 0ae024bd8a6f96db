import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RestoreRefusal } from '../../store/backupActions';
import { EmptyPlaceholder } from '../common/EmptyPlaceholder';

/** Shows and announces the cause of a refusal. */
export function RestoreRefusalNotice({ result }: { result: RestoreRefusal }) {
  const { t } = useTranslation();
  const title = t(`backup.refusals.${result.refusal}.title`);
  const cause = t(`backup.refusals.${result.refusal}.body`);
  const body = `${cause} ${t('backup.refusals.unchanged')}`;

  useAnnouncement(`${title}. ${body}`);

  return <EmptyPlaceholder icon="alert-circle-outline" title={title} body={body} />;
}
