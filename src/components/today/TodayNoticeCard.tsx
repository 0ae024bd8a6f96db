import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import type { DayKey } from '../../domain/model';
import type { TodayNotice } from '../../domain/todayNotice';
import { useAppStore } from '../../hooks/useAppStore';
import type { ActionHandler } from '../../hooks/useGuardedAction';
import { acceptPauseOffer, dismissPaceOffer, keepPlanTarget } from '../../store/noticeActions';
import { showToast } from '../../store/toastActions';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { IconParagraph } from '../common/IconParagraph';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { TextLink } from '../common/TextLink';

interface OfferCardProps extends ComponentProps<typeof IconParagraph> {
  choices: { label: string; onPress: ActionHandler }[];
  children?: ReactNode;
}

function OfferCard({ choices, children, ...paragraphProps }: OfferCardProps) {
  return (
    <SurfaceCard>
      <IconParagraph {...paragraphProps} />
      <ButtonRow>
        {choices.map((choice) => (
          <ActionButton
            key={choice.label}
            {...choice}
            variant="secondary"
            isCompact
            style={styles.button}
          />
        ))}
      </ButtonRow>
      {children}
    </SurfaceCard>
  );
}

function PlanEndedCard({ quota }: { quota: number }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();

  async function keepTarget(): Promise<void> {
    await keepPlanTarget(store);
    showToast(store, 'common.saved');
  }

  return (
    <OfferCard
      icon="flag-outline"
      tone="success"
      title={t('today.planEnded.title')}
      body={t('today.planEnded.body', { count: quota })}
      choices={[
        { label: t('today.planEnded.keepTarget'), onPress: keepTarget },
        { label: t('today.planEnded.newPlan'), onPress: () => navigation.navigate('PlanForm') },
      ]}
    />
  );
}

function SlowerPaceCard() {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();

  async function pausePlan(): Promise<void> {
    await acceptPauseOffer(store);
    showToast(store, 'today.slowerPace.paused');
  }

  async function dismissOffer(): Promise<void> {
    await dismissPaceOffer(store);
    store.services.device.announceText(t('common.done'));
  }

  async function openPlanForm(): Promise<void> {
    await dismissPaceOffer(store);
    navigation.navigate('PlanForm');
  }

  return (
    <OfferCard
      icon="leaf-outline"
      title={t('today.slowerPace.title')}
      body={t('today.slowerPace.body')}
      choices={[
        { label: t('today.slowerPace.pause'), onPress: pausePlan },
        { label: t('today.slowerPace.replan'), onPress: openPlanForm },
      ]}
    >
      <TextLink
        label={t('today.slowerPace.dismiss')}
        color="textSecondary"
        onPress={dismissOffer}
      />
    </OfferCard>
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

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING_SCALE.sm } });
