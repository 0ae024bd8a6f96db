import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DayKey } from '../../domain/model';
import type { TodayNotice } from '../../domain/todayNotice';
import { useAppStore } from '../../hooks/useAppStore';
import { acceptPauseOffer, dismissPaceOffer, keepPlanTarget } from '../../store/noticeActions';
import { showToast } from '../../store/toastActions';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { IconParagraph } from '../common/IconParagraph';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { TextLink } from '../common/TextLink';

function PlanEndedCard({ quota }: { quota: number }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  return (
    <SurfaceCard>
      <IconParagraph
        icon="flag-outline"
        tone="success"
        title={t('today.planEnded.title')}
        body={t('today.planEnded.body', { count: quota })}
      />
      <ButtonRow>
        <ActionButton
          label={t('today.planEnded.keepTarget')}
          variant="secondary"
          isCompact
          onPress={async () => {
            await keepPlanTarget(store);
            showToast(store, 'common.saved');
          }}
        />
        <ActionButton
          label={t('today.planEnded.newPlan')}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('PlanForm')}
        />
      </ButtonRow>
    </SurfaceCard>
  );
}

function SlowerPaceCard() {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  return (
    <SurfaceCard>
      <IconParagraph
        icon="leaf-outline"
        title={t('today.slowerPace.title')}
        body={t('today.slowerPace.body')}
      />
      <ButtonRow>
        <ActionButton
          label={t('today.slowerPace.pause')}
          variant="secondary"
          isCompact
          onPress={async () => {
            await acceptPauseOffer(store);
            showToast(store, 'today.slowerPace.paused');
          }}
        />
        <ActionButton
          label={t('today.slowerPace.replan')}
          variant="secondary"
          isCompact
          onPress={async () => {
            await dismissPaceOffer(store);
            navigation.navigate('PlanForm');
          }}
        />
      </ButtonRow>
      <TextLink
        label={t('today.slowerPace.dismiss')}
        color="textSecondary"
        onPress={async () => {
          await dismissPaceOffer(store);
          store.services.device.announceText(t('common.done'));
        }}
      />
    </SurfaceCard>
  );
}

function UnloggedDaysCard({ dayKeys }: { dayKeys: DayKey[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        tone="warning"
        title={t('today.unloggedDays.title', { count: dayKeys.length })}
        subtitle={t('today.unloggedDays.body')}
        onPress={() => navigation.navigate('UnloggedDays', { dayKeys })}
      />
    </ListCard>
  );
}

export function TodayNoticeCard({ notice, quota }: { notice: TodayNotice; quota: number }) {
  switch (notice.kind) {
    case 'planEnded':
      return <PlanEndedCard quota={quota} />;
    case 'slowerPace':
      return <SlowerPaceCard />;
    case 'unloggedDays':
      return <UnloggedDaysCard dayKeys={notice.dayKeys} />;
  }
}
