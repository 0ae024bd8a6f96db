import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { BottomSheet } from '../../components/common/BottomSheet';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { TextLink } from '../../components/common/TextLink';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFormatters } from '../../hooks/useFormatters';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { dismissUnloggedDays, markDaysSmokeFree } from '../../store/noticeActions';

export function UnloggedDaysScreen({ navigation, route }: RootScreenProps<'UnloggedDays'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const showUndoToast = useUndoToast();
  const closeScreen = useCloseScreen();
  const { formatLongDay } = useFormatters();
  const { dayKeys } = route.params;
  const count = dayKeys.length;

  async function markAllSmokeFree(): Promise<void> {
    const { undo } = await markDaysSmokeFree(store, dayKeys);
    showUndoToast('today.unloggedDays.marked', { undo, messageValues: { count } });
    closeScreen();
  }

  async function dismissDays(): Promise<void> {
    await dismissUnloggedDays(store, dayKeys);
    closeScreen();
  }

  return (
    <BottomSheet
      title={t('today.unloggedDays.title', { count })}
      subtitle={t('today.unloggedDays.explanation')}
      footer={
        <>
          <ActionButton
            label={t('today.unloggedDays.markSmokeFree', { count })}
            variant="secondary"
            onPress={markAllSmokeFree}
          />
          <TextLink
            label={t('today.unloggedDays.dismiss')}
            color="textSecondary"
            onPress={dismissDays}
          />
        </>
      }
    >
      <ListCard>
        {dayKeys.map((dayKey) => (
          <ListRow
            key={dayKey}
            title={formatLongDay(dayKey)}
            icon="calendar-outline"
            subtitle={t('today.unloggedDays.backfill')}
            onPress={() => navigation.replace('Backfill', { dayKey })}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
