import { useTranslation } from 'react-i18next';
import { SentenceForm } from '../../components/coping/SentenceForm';
import { copingPlanSchema } from '../../domain/coping';
import { MAX_COPING_PLAN_LENGTH } from '../../domain/limits';
import { useAppStore } from '../../hooks/useAppStore';
import { useLabeledTriggers } from '../../hooks/useLabeledTriggers';
import { getCopingPlanText } from '../../i18n/getCopingPlanText';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { saveCopingPlan } from '../../store/copingActions';

export function CopingPlanFormScreen({ route }: RootScreenProps<'CopingPlanForm'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { triggerId } = route.params;
  const trigger = useLabeledTriggers().find(({ id }) => id === triggerId);
  if (!trigger) {
    throw new Error(`triggerId ${triggerId} matches no trigger`);
  }
  return (
    <SentenceForm
      title={t('coping.plans.heading.user', { trigger: trigger.label })}
      label={t('coping.plans.fieldLabel')}
      placeholder={t('coping.plans.placeholder')}
      hint={t(trigger.builtIn ? 'coping.plans.builtInHint' : 'coping.plans.customHint')}
      initialText={getCopingPlanText(trigger, t)}
      schema={copingPlanSchema}
      maxLength={MAX_COPING_PLAN_LENGTH}
      onSave={(text) => saveCopingPlan(store, triggerId, text)}
    />
  );
}
