import { useTranslation } from 'react-i18next';
import { SentenceForm } from '../../components/coping/SentenceForm';
import { reasonTextSchema } from '../../domain/coping';
import { MAX_REASON_LENGTH } from '../../domain/limits';
import { useAppStore } from '../../hooks/useAppStore';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { addReason, deleteReason, updateReason } from '../../store/copingActions';

/** Edits the reason in its parameters, or adds one. */
export function ReasonFormScreen({ route }: RootScreenProps<'ReasonForm'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const showUndoToast = useUndoToast();
  const reason = route.params?.reason;
  return (
    <SentenceForm
      title={t(reason ? 'coping.reasons.edit' : 'coping.reasons.add')}
      label={t('coping.reasons.fieldLabel')}
      placeholder={t('coping.reasons.placeholder')}
      hint={t('coping.reasons.hint')}
      initialText={reason?.text ?? ''}
      schema={reasonTextSchema}
      maxLength={MAX_REASON_LENGTH}
      onSave={(text) => (reason ? updateReason(store, reason.id, text) : addReason(store, text))}
      deleteAction={
        reason && {
          label: t('coping.reasons.delete'),
          onDelete: async () => {
            const undo = await deleteReason(store, reason);
            showUndoToast('coping.reasons.deleted', { undo });
          },
        }
      }
    />
  );
}
