import { useSelector } from '@tanstack/react-form';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { DeferredContent } from '../../components/common/DeferredContent';
import { Divider } from '../../components/common/Divider';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { useAppForm } from '../../components/common/useAppForm';
import { LaterChangesNotice } from '../../components/profile/LaterChangesNotice';
import { PauseCard } from '../../components/profile/PauseCard';
import { PlanPreview } from '../../components/profile/PlanPreview';
import { DAILY_COUNT_RANGE, PLAN_WEEKS_RANGE } from '../../domain/limits';
import { getPlanFormDefaults, hasActivePlanEnded, planFormSchema } from '../../domain/planForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useQuotaHistory } from '../../hooks/useQuotaHistory';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { savePlan } from '../../store/planActions';
import { showToast } from '../../store/toastActions';

export function PlanFormScreen({ route }: RootScreenProps<'PlanForm'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const closeScreen = useCloseScreen();
  const { history, todayKey } = useQuotaHistory();
  const defaultValues = getPlanFormDefaults(history, todayKey, route.params?.baselinePerDay);
  const form = useAppForm({
    defaultValues,
    validators: { onChange: planFormSchema },
    canSubmitWhenInvalid: true,
    onSubmit: async ({ value }) => {
      if (await savePlan(store, value)) {
        showToast(store, 'profile.plan.saved');
      }
      closeScreen();
    },
  });
  // The quota can fall at midnight, and a form with any edited field ignores new defaults.
  useEffect(() => {
    if (!form.getFieldMeta('baselinePerDay')?.isDirty) {
      form.setFieldValue('baselinePerDay', defaultValues.baselinePerDay, { dontUpdateMeta: true });
    }
  }, [form, defaultValues.baselinePerDay]);
  useDiscardConfirmation(() => !form.state.isDefaultValue);
  const values = useSelector(form.store, (state) => state.values);
  const submitKey = hasActivePlanEnded(history, todayKey) ? 'profile.plan.startNew' : 'common.save';
  const formatUnit = (text: string) =>
    t('common.units.cigarettesPerDay', { count: Number(text) || 0 });

  return (
    <ScreenFrame
      header={<ScreenHeader title={t('profile.plan.title')} />}
      footer={<ActionButton label={t(submitKey)} onPress={() => form.handleSubmit()} />}
    >
      <LaterChangesNotice subject="plan" />
      <SurfaceCard>
        <form.AppField name="baselinePerDay">
          {(field) => (
            <field.Stepper
              label={t('profile.plan.startFrom')}
              caption={formatUnit(values.baselinePerDay)}
              range={DAILY_COUNT_RANGE}
            />
          )}
        </form.AppField>
        <Divider />
        <form.AppField name="weekCount">
          {(field) => (
            <field.Stepper label={t('profile.plan.weeksFromToday')} range={PLAN_WEEKS_RANGE} />
          )}
        </form.AppField>
        <Divider />
        <form.AppField name="targetPerDay">
          {(field) => (
            <field.Stepper
              label={t('common.fields.target')}
              caption={formatUnit(values.targetPerDay)}
              range={DAILY_COUNT_RANGE}
            />
          )}
        </form.AppField>
      </SurfaceCard>
      <PlanPreview values={values} />
      <DeferredContent>
        <PauseCard />
      </DeferredContent>
    </ScreenFrame>
  );
}
