import { useTranslation } from 'react-i18next';
import { listHighestMilestones, type Milestone } from '../../domain/milestones';
import { useAppStore } from '../../hooks/useAppStore';
import { acknowledgeMilestones } from '../../store/milestoneActions';
import { ActionButton } from '../common/ActionButton';
import { FadeInView } from '../common/FadeInView';
import { IconParagraph } from '../common/IconParagraph';
import { SurfaceCard } from '../common/SurfaceCard';
import { useMilestoneTexts } from './useMilestoneTexts';

/** One acknowledgement for all the milestones reached since the last one; nothing when there is none. */
export function NewMilestonesCard({ milestones }: { milestones: Milestone[] }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const getMilestoneTexts = useMilestoneTexts();
  const newMilestones = milestones.filter(({ status }) => status === 'new');
  if (newMilestones.length === 0) {
    return null;
  }
  const titles = listHighestMilestones(newMilestones).map((item) => getMilestoneTexts(item).title);
  const milestoneIds = newMilestones.map(({ id }) => id);
  return (
    <FadeInView>
      <SurfaceCard>
        <IconParagraph
          icon="ribbon-outline"
          tone="success"
          title={t('insights.milestones.newTitle', { count: newMilestones.length })}
          body={titles.join(', ')}
        />
        <ActionButton
          label={t('insights.milestones.acknowledge')}
          variant="secondary"
          isCompact
          onPress={() => acknowledgeMilestones(store, milestoneIds)}
        />
      </SurfaceCard>
    </FadeInView>
  );
}
