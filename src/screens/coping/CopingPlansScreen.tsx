import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { getTriggerIcon } from '../../components/triggers/getTriggerIcon';
import { getCopingPlanSource } from '../../domain/coping';
import type { Trigger } from '../../domain/model';
import { useLabeledTriggers } from '../../hooks/useLabeledTriggers';
import { getCopingPlanText } from '../../i18n/getCopingPlanText';
import type { RootScreenProps } from '../../navigation/routeTypes';

export function CopingPlansScreen({ navigation }: RootScreenProps<'CopingPlans'>) {
  const { t } = useTranslation();
  const triggers = useLabeledTriggers().filter(({ archived }) => !archived);

  function getSubtitle(trigger: Trigger): string {
    const text = getCopingPlanText(trigger, t) || t('coping.plans.empty');
    const isSuggestion = getCopingPlanSource(trigger) === 'suggestion';
    return isSuggestion ? t('coping.plans.suggestion', { text }) : text;
  }

  return (
    <ScreenFrame header={<ScreenHeader title={t('coping.plans.title')} />}>
      <AppText color="textSecondary">{t('coping.plans.introduction')}</AppText>
      <ListCard>
        {triggers.map((trigger) => (
          <ListRow
            key={trigger.id}
            icon={getTriggerIcon(trigger)}
            tone={getCopingPlanSource(trigger) === 'user' ? 'success' : 'primary'}
            title={trigger.label}
            subtitle={getSubtitle(trigger)}
            onPress={() => navigation.navigate('CopingPlanForm', { triggerId: trigger.id })}
          />
        ))}
      </ListCard>
    </ScreenFrame>
  );
}
