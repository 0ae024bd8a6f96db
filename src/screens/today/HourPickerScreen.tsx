import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/common/BottomSheet';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { HourGrid } from '../../components/today/HourGrid';
import { listPastHours } from '../../domain/backdateHours';
import { getBackfillRange } from '../../domain/backfill';
import { addDays } from '../../domain/calendar';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useCigaretteConfirmation } from '../../hooks/useCigaretteConfirmation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { backdateCigarette } from '../../store/loggingActions';

export function HourPickerScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirmCigarette = useCigaretteConfirmation(useCloseScreen());
  const now = useCurrentMinute();
  const { todayKey, timeZone } = useAppState(({ todayKey, timeZone }) => ({ todayKey, timeZone }));
  const [dayOffset, setDayOffset] = useState(0);
  const hasYesterday = useAppState((state) => getBackfillRange(state) !== null);

  return (
    <BottomSheet title={t('today.hourPicker.title')} subtitle={t('today.hourPicker.subtitle')}>
      {hasYesterday && (
        <SegmentedControl
          accessibilityLabel={t('today.hourPicker.day')}
          options={[
            { value: 0, label: t('common.today') },
            { value: -1, label: t('common.yesterday') },
          ]}
          value={dayOffset}
          onChange={setDayOffset}
        />
      )}
      <HourGrid
        hours={listPastHours(addDays(todayKey, dayOffset), now, timeZone)}
        onSelect={async (smokedAt) => confirmCigarette(await backdateCigarette(store, smokedAt))}
      />
    </BottomSheet>
  );
}
