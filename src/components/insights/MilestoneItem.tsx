import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import type { Milestone } from '../../domain/milestones';
import { AppText } from '../common/AppText';
import { MilestoneMedal } from './MilestoneMedal';
import { useMilestoneTexts } from './useMilestoneTexts';

interface MilestoneItemProps {
  milestone: Milestone;
  /** Puts the texts under the medal instead of beside it. */
  isStacked?: boolean;
}

export function MilestoneItem({ milestone, isStacked = false }: MilestoneItemProps) {
  const { title, status, label } = useMilestoneTexts()(milestone);
  return (
    <View accessible role="group" aria-label={label} style={isStacked ? styles.column : styles.row}>
      <MilestoneMedal milestone={milestone} />
      <View style={styles.texts}>
        <AppText preset={isStacked ? 'captionStrong' : 'label'} isCentered={isStacked}>
          {title}
        </AppText>
        <AppText
          preset="caption"
          color={milestone.isReached ? 'success' : 'textSecondary'}
          isCentered={isStacked}
        >
          {status}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.sm,
  },
  column: { alignItems: 'center', gap: SPACING_SCALE.sm },
  texts: { flexShrink: 1, maxWidth: '100%' },
});
