import { useTranslation } from 'react-i18next';
import { listHighestMilestones, listNewMilestones, type Milestone } from '../../domain/milestones';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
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
  // The store has these at the commit, before the all-time query has run again.
  const acknowledgedIds = useAppState((state) => state.acknowledgedMilestoneIds);
  const newMilestones = listNewMilestones(milestones, acknowledgedIds);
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
          title={t('insights.milestones.newTitle', { count: titles.length })}
          body={titles.join('\n')}
        />
        <ActionButton
          label={t('insights.milestones.acknowledge')}
          variant="secondary"
          isCompact
          onPress={async () => {
            await acknowledgeMilestones(store, milestoneIds);
            store.services.device.announceText(t('common.done'));
          }}
        />
      </SurfaceCard>
    </FadeInView>
  );
}
