import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { BottomSheet } from '../../components/common/BottomSheet';
import { useAppForm } from '../../components/common/useAppForm';
import { createTriggerFormSchema } from '../../domain/triggerForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useLabeledTriggers } from '../../hooks/useLabeledTriggers';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { showToast } from '../../store/toastActions';
import { addCustomTrigger, renameTrigger } from '../../store/triggerActions';

/** Renames the trigger of the route, or adds one when the route has no parameters. */
export function TriggerFormScreen({ route }: RootScreenProps<'TriggerForm'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const closeScreen = useCloseScreen();
  const runAction = useGuardedAction();
  const triggers = useLabeledTriggers();
  const trigger = triggers.find(({ id }) => id === route.params?.triggerId);
  const form = useAppForm({
    defaultValues: { label: trigger?.label ?? '' },
    // On submit only: a label that is being typed can pass through an existing one.
    validators: { onSubmit: createTriggerFormSchema(triggers, trigger?.id) },
    canSubmitWhenInvalid: true,
    onSubmit: async ({ value: { label } }) => {
      await (trigger ? renameTrigger(store, trigger.id, label) : addCustomTrigger(store, label));
      showToast(store, 'common.saved');
      closeScreen();
    },
  });
  useDiscardConfirmation(() => !form.state.isDefaultValue);
  const submitForm = () => runAction(() => form.handleSubmit());

  return (
    <BottomSheet
      title={t(trigger ? 'profile.triggers.renameTitle' : 'profile.triggers.addTitle')}
      subtitle={trigger && t('profile.triggers.renameHint')}
      footer={<ActionButton label={t('common.save')} onPress={submitForm} />}
    >
      <form.AppField name="label">
        {(field) => (
          <field.TextEntry
            label={t('profile.triggers.nameLabel')}
            onSubmitEditing={submitForm}
            returnKeyType="done"
            autoFocus
          />
        )}
      </form.AppField>
    </BottomSheet>
  );
}
