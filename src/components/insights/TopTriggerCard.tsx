import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { listFrequentTriggers, MIN_TRIGGER_COUNT, TRIGGER_DAY_COUNT } from '../../domain/coping';
import { rankTriggers, type LabeledTrigger, type TriggerCounts } from '../../domain/triggers';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useLabeledTriggers } from '../../hooks/useLabeledTriggers';
import { getCopingPlanHeading, getCopingPlanText } from '../../i18n/getCopingPlanText';
import { AppText } from '../common/AppText';
import { IconParagraph } from '../common/IconParagraph';
import { SurfaceCard } from '../common/SurfaceCard';
import { TextLink } from '../common/TextLink';
import { getTriggerIcon } from '../triggers/getTriggerIcon';

function TriggerPlan({ trigger }: { trigger: LabeledTrigger }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <IconParagraph
        icon={getTriggerIcon(trigger)}
        title={getCopingPlanHeading(trigger, t)}
        body={t('insights.topTrigger.subtitle', { count: TRIGGER_DAY_COUNT })}
      />
      <View style={styles.plan}>
        <AppText>{getCopingPlanText(trigger, t) || t('coping.plans.empty')}</AppText>
      </View>
    </>
  );
}

export function TopTriggerCard({ triggerCounts }: { triggerCounts: TriggerCounts }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const ranking = rankTriggers(triggerCounts, useLabeledTriggers(), useFormatters().compareLabels);
  const [trigger] = listFrequentTriggers(ranking);
  return (
    <SurfaceCard>
      {trigger ? (
        <TriggerPlan trigger={trigger} />
      ) : (
        <IconParagraph
          icon="bulb-outline"
          title={t('insights.topTrigger.pendingTitle')}
          body={t('insights.topTrigger.pendingBody', { count: MIN_TRIGGER_COUNT })}
        />
      )}
      <View style={styles.links}>
        <TextLink
          label={t('insights.topTrigger.showAll')}
          onPress={() => navigation.navigate('CopingPlans')}
        />
        {trigger && (
          <TextLink
            label={t('common.edit')}
            accessibilityLabel={t('insights.topTrigger.edit', { trigger: trigger.label })}
            onPress={() => navigation.navigate('CopingPlanForm', { triggerId: trigger.id })}
          />
        )}
      </View>
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plan: {
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
    borderRadius: CORNER_RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  // The links' 44 pt targets supply the vertical spacing.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -SPACING_SCALE.sm,
  },
}));
