import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { IconParagraph } from '../../components/common/IconParagraph';
import { ListCard } from '../../components/common/ListCard';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionTitle } from '../../components/common/SectionTitle';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { MilestoneItem } from '../../components/insights/MilestoneItem';
import { MILESTONE_METRICS, type Milestone } from '../../domain/milestones';
import { useStateQuery } from '../../hooks/useStateQuery';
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

export function MilestonesScreen() {
  const { t } = useTranslation();
  const query = useStateQuery(loadMilestones);
  return (
    <ScreenFrame header={<ScreenHeader title={t('insights.milestones.title')} />}>
      {query.data ? <MilestoneSections milestones={query.data} /> : <QueryFallback query={query} />}
    </ScreenFrame>
  );
}
