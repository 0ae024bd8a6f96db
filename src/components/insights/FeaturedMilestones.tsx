import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { listFeaturedMilestones, type Milestone } from '../../domain/milestones';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { SurfaceCard } from '../common/SurfaceCard';
import { TextLink } from '../common/TextLink';
import { MilestoneItem } from './MilestoneItem';

export function FeaturedMilestones({ milestones }: { milestones: Milestone[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const featuredMilestones = listFeaturedMilestones(milestones);
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" preset="subheading">
          {t('insights.milestones.title')}
        </AppText>
        <TextLink
          label={t('insights.milestones.showAll')}
          accessibilityLabel={t('insights.milestones.showAllLabel')}
          onPress={() => navigation.navigate('Milestones', { milestones })}
        />
      </View>
      {isNarrow ? (
        <ListCard>
          {featuredMilestones.map((milestone) => (
            <MilestoneItem key={milestone.id} milestone={milestone} />
          ))}
        </ListCard>
      ) : (
        <View style={styles.columns}>
          {featuredMilestones.map((milestone) => (
            <SurfaceCard key={milestone.id} style={styles.column}>
              <MilestoneItem milestone={milestone} isStacked />
            </SurfaceCard>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING_SCALE.xs,
  },
  columns: { flexDirection: 'row', gap: SPACING_SCALE.sm },
  column: { flex: 1, paddingHorizontal: SPACING_SCALE.xs, paddingVertical: SPACING_SCALE.md },
});
