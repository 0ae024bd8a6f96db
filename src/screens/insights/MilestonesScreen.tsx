import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { IconParagraph } from '../../components/common/IconParagraph';
import { ListCard } from '../../components/common/ListCard';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionTitle } from '../../components/common/SectionTitle';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { MilestoneItem } from '../../components/insights/MilestoneItem';
import { MILESTONE_METRICS, type Milestone } from '../../domain/milestones';
import { useStateQuery } from '../../hooks/useStateQuery';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { loadMilestones } from '../../store/insightsQueries';

function MilestoneSections({ milestones }: { milestones: Milestone[] }) {
  const { t } = useTranslation();
  const counts = {
    reached: milestones.filter(({ isReached }) => isReached).length,
    total: milestones.length,
  };
  return (
    <>
      <SurfaceCard>
        <IconParagraph
          icon="ribbon-outline"
          title={t('insights.milestones.summary', counts)}
          body={t('insights.milestones.explanation')}
        />
      </SurfaceCard>
      {MILESTONE_METRICS.map((metric) => (
        <Fragment key={metric}>
          <SectionTitle title={t(`insights.milestones.metrics.${metric}`)} />
          <ListCard>
            {milestones
              .filter((milestone) => milestone.metric === metric)
              .map((milestone) => (
                <MilestoneItem key={milestone.id} milestone={milestone} />
              ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}

/** Shows the milestones of Insights at once, because their query reads the whole history. */
export function MilestonesScreen({ route }: RootScreenProps<'Milestones'>) {
  const { t } = useTranslation();
  const { data } = useStateQuery(loadMilestones, { isDeferred: true });
  return (
    <ScreenFrame header={<ScreenHeader title={t('insights.milestones.title')} />}>
      <MilestoneSections milestones={data ?? route.params.milestones} />
    </ScreenFrame>
  );
}
