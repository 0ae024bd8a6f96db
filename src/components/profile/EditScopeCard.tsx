import { useTranslation } from 'react-i18next';
import {
  EDIT_SCOPES,
  listEditedFields,
  type EditScope,
  type SavingsEdit,
} from '../../domain/savingsForms';
import { useAppState } from '../../hooks/useAppStore';
import { AppText } from '../common/AppText';
import { LabeledSegments } from '../common/LabeledSegments';
import { SurfaceCard } from '../common/SurfaceCard';

interface EditScopeCardProps {
  /** Undefined while the form is invalid. */
  edit: SavingsEdit | undefined;
  onChange: (scope: EditScope) => void;
}

/** Asks from when an edit applies, once a value with a history has been edited. */
export function EditScopeCard({ edit, onChange }: EditScopeCardProps) {
  const { t } = useTranslation();
  const periods = useAppState(({ savingsPeriods }) => savingsPeriods);
  if (!edit || listEditedFields(periods, edit).length === 0) {
    return null;
  }
  return (
    <SurfaceCard>
      <LabeledSegments
        label={t('profile.scope.title')}
        values={EDIT_SCOPES}
        getValueLabel={(scope) => t(`profile.scope.${scope}`)}
        value={edit.scope}
        onChange={onChange}
      />
      <AppText preset="caption" color="textSecondary">
        {t(`profile.scope.${edit.scope}Hint`)}
      </AppText>
    </SurfaceCard>
  );
}
