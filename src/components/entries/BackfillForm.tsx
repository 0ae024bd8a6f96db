import { useTranslation } from 'react-i18next';
import {
  backfillFormSchema,
  getDefaultBackfillCount,
  hasLoggedCount,
  type Backfill,
} from '../../domain/backfill';
import type { DaySummary } from '../../domain/daySummary';
import { parseWholeNumber } from '../../domain/fieldSchemas';
import { DAILY_COUNT_RANGE } from '../../domain/limits';
import type { DayKey, DayRange } from '../../domain/model';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';
import { StatusPill } from '../common/StatusPill';
import { SurfaceCard } from '../common/SurfaceCard';
import { useAppForm } from '../common/useAppForm';
import { PickerRow } from '../pickers/PickerRow';
import { TriggerPicker } from '../triggers/TriggerPicker';
import { useTriggerSelection } from '../triggers/useTriggerSelection';

interface BackfillFormProps {
  day: DaySummary;
  range: DayRange;
  initialTriggerIds?: string[];
  onDayChange: (dayKey: DayKey) => void;
  onSubmit: (backfill: Backfill) => Promise<void>;
}

/** The count follows the chosen day until the user changes it. */
export function BackfillForm(props: BackfillFormProps) {
  const { day, range, initialTriggerIds, onDayChange, onSubmit } = props;
  const { t } = useTranslation();
  const selection = useTriggerSelection(initialTriggerIds);
  const form = useAppForm({
    defaultValues: { count: String(getDefaultBackfillCount(day)) },
    validators: { onChange: backfillFormSchema },
    canSubmitWhenInvalid: true,
    onSubmit: async ({ value }) => {
      const { count } = backfillFormSchema.parse(value);
      const triggerIds = count === 0 ? [] : await selection.resolveIds();
      if (triggerIds) {
        await onSubmit({ dayKey: day.dayKey, count, triggerIds });
      }
    },
  });
  useDiscardConfirmation(() => !form.state.isDefaultValue || selection.hasChanges);

  const hint = hasLoggedCount(day)
    ? t('tracking.backfill.loggedCount', { count: day.smokedCount })
    : t('tracking.backfill.hint');
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('tracking.backfill.title')} />}
      footer={
        <ActionButton label={t('tracking.backfill.save')} onPress={() => form.handleSubmit()} />
      }
    >
      <ListCard>
        <PickerRow
          mode="date"
          icon="calendar-outline"
          label={t('tracking.entry.day')}
          value={day.dayKey}
          range={range}
          onChange={onDayChange}
        />
      </ListCard>
      <SurfaceCard>
        <form.AppField name="count">
          {(field) => (
            <field.Stepper
              label={t('tracking.backfill.count')}
              caption={hint}
              range={DAILY_COUNT_RANGE}
              isProminent
            />
          )}
        </form.AppField>
      </SurfaceCard>
      <form.Subscribe selector={({ values }) => parseWholeNumber(values.count) === 0}>
        {(isZero) =>
          isZero ? (
            <StatusPill
              icon="leaf-outline"
              tone="success"
              text={t('tracking.backfill.smokeFree')}
              isBanner
            />
          ) : (
            <SurfaceCard>
              <AppText role="heading" preset="subheading">
                {t('tracking.backfill.triggers')}{' '}
                <AppText preset="caption" color="textSecondary">
                  {t('tracking.backfill.optional')}
                </AppText>
              </AppText>
              <TriggerPicker selection={selection} />
            </SurfaceCard>
          )
        }
      </form.Subscribe>
    </ScreenFrame>
  );
}
