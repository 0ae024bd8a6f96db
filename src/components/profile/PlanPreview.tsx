import { useTranslation } from 'react-i18next';
import { planFormSchema, previewQuotas, type PlanFormValues } from '../../domain/planForm';
import { findRunningPause } from '../../domain/planPause';
import { useQuotaHistory } from '../../hooks/useQuotaHistory';
import { NoteText } from '../common/NoteText';
import { SectionTitle } from '../common/SectionTitle';
import { QuotaPreview } from '../plan/QuotaPreview';

/** What saving `values` would do. Nothing is shown while they are invalid. */
export function PlanPreview({ values }: { values: PlanFormValues }) {
  const { t } = useTranslation();
  const { history, todayKey } = useQuotaHistory();
  const parameters = planFormSchema.safeParse(values).data;
  if (!parameters) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('profile.plan.previewTitle')} />
      <QuotaPreview {...previewQuotas(history, todayKey, parameters)} />
      <NoteText text={t('profile.plan.pastDaysNote')} />
      {findRunningPause(history.pauses, todayKey) && (
        <NoteText text={t('profile.plan.endsPauseNote')} />
      )}
    </>
  );
}
