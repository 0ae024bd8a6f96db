import { useTranslation } from 'react-i18next';
import { canStartPause, findRunningPause, PAUSE_DAY_COUNTS } from '../../domain/planPause';
import { getActiveQuota } from '../../domain/quota';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuotaHistory } from '../../hooks/useQuotaHistory';
import { endPause, startPause } from '../../store/planActions';
import { showToast } from '../../store/toastActions';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { IconParagraph } from '../common/IconParagraph';
import { SurfaceCard } from '../common/SurfaceCard';

/** Pauses or resumes the plan. Its buttons write immediately, independently of the plan form around it. */
export function PauseCard() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { formatDayAndMonth } = useFormatters();
  const { history, todayKey } = useQuotaHistory();
  const runningPause = findRunningPause(history.pauses, todayKey);

  if (runningPause) {
    return (
      <SurfaceCard>
        <IconParagraph
          icon="pause"
          tone="success"
          title={t('profile.pause.runningTitle')}
          body={t('profile.pause.runningBody', {
            count: runningPause.dayCount,
            date: formatDayAndMonth(runningPause.startDay),
          })}
        />
        <ActionButton
          label={t('profile.pause.end')}
          variant="secondary"
          isCompact
          onPress={async () => {
            await endPause(store);
            showToast(store, 'profile.pause.ended');
          }}
        />
      </SurfaceCard>
    );
  }
  if (!canStartPause(history, todayKey)) {
    return null;
  }
  return (
    <SurfaceCard>
      <IconParagraph
        icon="pause-outline"
        title={t('profile.pause.title')}
        body={t('profile.pause.body', { quota: getActiveQuota(history, todayKey) })}
      />
      <ButtonRow>
        {PAUSE_DAY_COUNTS.map((count) => (
          <ActionButton
            key={count}
            label={t('profile.pause.start', { count })}
            variant="secondary"
            isCompact
            onPress={async () => {
              await startPause(store, count);
              showToast(store, 'profile.pause.started', { messageValues: { count } });
            }}
          />
        ))}
      </ButtonRow>
    </SurfaceCard>
  );
}
