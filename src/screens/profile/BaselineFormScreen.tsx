import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { NoteText } from '../../components/common/NoteText';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { useAppForm } from '../../components/common/useAppForm';
import { EditScopeCard } from '../../components/profile/EditScopeCard';
import { LaterChangesNotice } from '../../components/profile/LaterChangesNotice';
import { SavingsHistory } from '../../components/profile/SavingsHistory';
import { useSavingsLabels } from '../../components/profile/useSavingsLabels';
import { BASELINE_RANGE } from '../../domain/limits';
import { getLatestSavingsPeriod } from '../../domain/savings';
import { baselineEditSchema, type BaselineEditValues } from '../../domain/savingsForms';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { saveBaseline } from '../../store/savingsActions';
import { showToast } from '../../store/toastActions';

export function BaselineFormScreen({ navigation }: RootScreenProps<'BaselineForm'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const closeScreen = useCloseScreen();
  const { formatBaseline } = useSavingsLabels();
  const latestPeriod = useAppState(({ savingsPeriods }) => getLatestSavingsPeriod(savingsPeriods));
  const defaultValues: BaselineEditValues = {
    baselinePerDay: String(latestPeriod.baselinePerDay),
    scope: 'fromToday',
  };
  const form = useAppForm({
    defaultValues,
    validators: { onChange: baselineEditSchema },
    canSubmitWhenInvalid: true,
    onSubmit: async ({ value }) => {
      const { baselinePerDay } = baselineEditSchema.parse(value);
      await saveBaseline(store, value);
      showToast(store, 'common.saved');
      closeScreen();
      if (baselinePerDay !== latestPeriod.baselinePerDay) {
        navigation.navigate('ReplanOffer', { baselinePerDay });
      }
    },
  });
  useDiscardConfirmation(() => !form.state.isDefaultValue);
  const values = useSelector(form.store, (state) => state.values);

  return (
    <ScreenFrame
      header={<ScreenHeader title={t('profile.baseline.title')} />}
      footer={<ActionButton label={t('common.save')} onPress={() => form.handleSubmit()} />}
    >
      <LaterChangesNotice subject="savings" />
      <SurfaceCard>
        <form.AppField name="baselinePerDay">
          {(field) => (
            <field.Stepper
              label={t('profile.baseline.question')}
              range={BASELINE_RANGE}
              isProminent
            />
          )}
        </form.AppField>
      </SurfaceCard>
      <NoteText text={t('profile.baseline.note')} />
      <form.AppField name="scope">
        {(field) => (
          <EditScopeCard
            edit={baselineEditSchema.safeParse(values).data}
            formatValue={formatBaseline}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
      <SavingsHistory fields={['baselinePerDay']} formatValue={formatBaseline} />
    </ScreenFrame>
  );
}
