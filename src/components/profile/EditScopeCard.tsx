import { useTranslation } from 'react-i18next';
import type { SavingsPeriod } from '../../domain/model';
import {
  EDIT_SCOPES,
  findLatestChange,
  listEditedFields,
  type EditScope,
  type SavingsEdit,
} from '../../domain/savingsForms';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { LabeledSegments } from '../common/LabeledSegments';
import { SurfaceCard } from '../common/SurfaceCard';

interface EditScopeCardProps {
  /** Undefined while the form is invalid. */
  edit: SavingsEdit | undefined;
  formatValue: (period: SavingsPeriod) => string;
  onChange: (scope: EditScope) => void;
}

/** Asks from when an edit applies or, without an edit, from when the latest saved change does. */
export function EditScopeCard({ edit, formatValue, onChange }: EditScopeCardProps) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const periods = useAppState(({ savingsPeriods }) => savingsPeriods);
  if (!edit) {
    return null;
  }
  const isEdited = listEditedFields(periods, edit).length > 0;
  const savedPeriod = isEdited ? undefined : findLatestChange(periods, edit)?.period;
  if (!isEdited && !savedPeriod) {
    return null;
  }
  const getText = (key: EditScope | 'title') =>
    savedPeriod
      ? t(`profile.scope.saved.${key}`, {
          value: formatValue(savedPeriod),
          date: formatDayAndMonth(savedPeriod.startDay),
        })
      : t(`profile.scope.${key}`);
  return (
    <SurfaceCard>
      <LabeledSegments
        label={getText('title')}
        values={EDIT_SCOPES}
        getValueLabel={getText}
        value={edit.scope}
        onChange={onChange}
      />
      <AppText preset="caption" color="textSecondary">
        {t(`profile.scope.${edit.scope}Hint`)}
      </AppText>
    </SurfaceCard>
  );
}
