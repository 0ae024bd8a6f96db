import { useTranslation } from 'react-i18next';
import { hasLaterChanges, type ChangeSubject } from '../../domain/planHistory';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useUndoToast } from '../../hooks/useUndoToast';
import { moveLaterChangesToToday } from '../../store/planActions';
import { ActionButton } from '../common/ActionButton';
import { IconParagraph } from '../common/IconParagraph';
import { StatusPill } from '../common/StatusPill';
import { SurfaceCard } from '../common/SurfaceCard';

/** Explains why an edit from today is refused, and lets the user confirm the date instead. */
export function LaterChangesNotice({ subject }: { subject: ChangeSubject }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const showUndoToast = useUndoToast();
  const { formatFullDate } = useFormatters();
  const todayKey = useAppState((state) => state.todayKey);
  const isVisible = useAppState((state) => hasLaterChanges(state, state.todayKey, subject));
  if (!isVisible) {
    return null;
  }
  return (
    <>
      <StatusPill
        icon="time-outline"
        tone="warning"
        text={t('errors.rules.clockSetBack')}
        isBanner
      />
      <SurfaceCard>
        <IconParagraph
          icon="calendar-outline"
          title={t('profile.laterChanges.question', { date: formatFullDate(todayKey) })}
          body={t('profile.laterChanges.hint')}
        />
        <ActionButton
          label={t('profile.laterChanges.confirm')}
          variant="secondary"
          isCompact
          onPress={async () => {
            const undo = await moveLaterChangesToToday(store);
            showUndoToast('profile.laterChanges.done', { undo });
          }}
        />
      </SurfaceCard>
    </>
  );
}
