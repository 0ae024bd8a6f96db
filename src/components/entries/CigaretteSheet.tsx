import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getChangedSmokedAt,
  getEditableDayRange,
  getWallClockTime,
  type DayEntryOf,
  type WallClockTime,
} from '../../domain/dayEntries';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { updateCigarette } from '../../store/loggingActions';
import { FieldError } from '../common/FieldError';
import { ListCard } from '../common/ListCard';
import { PickerRow } from '../pickers/PickerRow';
import { TriggerPicker } from '../triggers/TriggerPicker';
import { useTriggerSelection } from '../triggers/useTriggerSelection';
import { EntrySheet } from './EntrySheet';

export function CigaretteSheet({ entry }: { entry: DayEntryOf<'cigarette'> }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { cigarette } = entry;
  const timeZone = useAppState((state) => state.timeZone);
  const dayRange = useAppState(({ plans, todayKey }) =>
    getEditableDayRange(cigarette.dayKey, plans, todayKey),
  );
  const selection = useTriggerSelection(cigarette.triggerIds);
  const [time, setTime] = useState(() => getWallClockTime(cigarette, timeZone));
  const [isFutureTime, setIsFutureTime] = useState(false);
  const smokedAt = getChangedSmokedAt(cigarette, time, timeZone);
  useDiscardConfirmation(() => smokedAt !== undefined || selection.hasChanges);

  function updateTime(fields: Partial<WallClockTime>): void {
    setTime((previousTime) => ({ ...previousTime, ...fields }));
    setIsFutureTime(false);
  }

  async function saveCigarette() {
    // Android's time picker has no upper bound.
    if (smokedAt !== undefined && smokedAt > Date.now()) {
      setIsFutureTime(true);
      return null;
    }
    const triggerIds = await selection.resolveIds();
    return triggerIds && updateCigarette(store, cigarette.id, { triggerIds, smokedAt });
  }

  return (
    <EntrySheet entry={entry} subtitle={t('tracking.entry.cigaretteHint')} onSave={saveCigarette}>
      <ListCard>
        <PickerRow
          mode="date"
          icon="calendar-outline"
          label={t('tracking.entry.day')}
          value={time.dayKey}
          range={dayRange}
          onChange={(dayKey) => updateTime({ dayKey })}
        />
        <PickerRow
          mode="time"
          icon="time-outline"
          label={t('tracking.entry.time')}
          value={time.minuteOfDay}
          onChange={(minuteOfDay) => updateTime({ minuteOfDay })}
        />
      </ListCard>
      {isFutureTime && <FieldError message={t('errors.rules.futureTime')} />}
      <TriggerPicker selection={selection} />
    </EntrySheet>
  );
}
