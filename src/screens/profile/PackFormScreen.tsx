import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { NoteText } from '../../components/common/NoteText';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useAppForm } from '../../components/common/useAppForm';
import { PACK_FIELD_NAMES, PackFields } from '../../components/plan/PackFields';
import { EditScopeCard } from '../../components/profile/EditScopeCard';
import { LaterChangesNotice } from '../../components/profile/LaterChangesNotice';
import { SavingsHistory } from '../../components/profile/SavingsHistory';
import { useSavingsLabels } from '../../components/profile/useSavingsLabels';
import { getLatestSavingsPeriod } from '../../domain/savings';
import { packEditSchema, type PackEditValues } from '../../domain/savingsForms';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { savePack } from '../../store/savingsActions';
import { selectFormatterOptions } from '../../store/selectors';
import { showToast } from '../../store/toastActions';

export function PackFormScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const closeScreen = useCloseScreen();
  const { formatPriceInput } = useFormatters();
  const { formatPack } = useSavingsLabels();
  const { currency } = useAppState(selectFormatterOptions);
  const latestPeriod = useAppState(({ savingsPeriods }) => getLatestSavingsPeriod(savingsPeriods));
  const defaultValues: PackEditValues = {
    currency,
    packPrice: formatPriceInput(latestPeriod.packPriceCents),
    packSize: String(latestPeriod.packSize),
    scope: 'fromToday',
  };
  const form = useAppForm({
    defaultValues,
    validators: { onChange: packEditSchema },
    canSubmitWhenInvalid: true,
    onSubmit: async ({ value }) => {
      await savePack(store, value);
      showToast(store, 'common.saved');
      closeScreen();
    },
  });
  useDiscardConfirmation(() => !form.state.isDefaultValue);
  const values = useSelector(form.store, (state) => state.values);

  return (
    <ScreenFrame
      header={<ScreenHeader title={t('profile.pack.title')} />}
      footer={<ActionButton label={t('common.save')} onPress={() => form.handleSubmit()} />}
    >
      <LaterChangesNotice subject="savings" />
      <NoteText text={t('profile.pack.relabelNote')} />
      <PackFields form={form} fields={PACK_FIELD_NAMES} />
      <form.AppField name="scope">
        {(field) => (
          <EditScopeCard
            edit={packEditSchema.safeParse(values).data}
            formatValue={formatPack}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
      <SavingsHistory fields={['packPriceCents', 'packSize']} formatValue={formatPack} />
    </ScreenFrame>
  );
}
