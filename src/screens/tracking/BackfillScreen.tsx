import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { BackfillForm } from '../../components/entries/BackfillForm';
import { getBackfillRange, hasLoggedCount, type Backfill } from '../../domain/backfill';
import { clampDay } from '../../domain/calendar';
import type { DayKey, DayRange } from '../../domain/model';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useBackfillAction } from '../../hooks/useBackfillAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useRepositoryQuery } from '../../hooks/useRepositoryQuery';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { loadDaySummary } from '../../store/trackingQueries';

interface BackfillEditorProps {
  range: DayRange;
  initialDay: DayKey;
  initialTriggerIds?: string[];
}

function BackfillEditor({ range, initialDay, initialTriggerIds }: BackfillEditorProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const saveBackfill = useBackfillAction();
  const [chosenDay, setChosenDay] = useState(initialDay);
  const dayKey = clampDay(chosenDay, range);
  const query = useRepositoryQuery(
    useCallback((database) => loadDaySummary(database, store.getState(), dayKey), [store, dayKey]),
  );
  const day = query.data;
  if (!day) {
    return (
      <ScreenFrame header={<ScreenHeader title={t('tracking.backfill.title')} />}>
        <QueryFallback query={query} />
      </ScreenFrame>
    );
  }

  const submitBackfill = async (backfill: Backfill) => {
    if (hasLoggedCount(day)) {
      navigation.navigate('BackfillConfirmation', { backfill, loggedCount: day.smokedCount });
    } else {
      await saveBackfill(backfill);
      closeScreen();
    }
  };
  return (
    <BackfillForm
      day={day}
      range={range}
      initialTriggerIds={initialTriggerIds}
      onDayChange={setChosenDay}
      onSubmit={submitBackfill}
    />
  );
}

/** A `dayKey` parameter outside the allowed range opens the nearest allowed day. */
export function BackfillScreen({ navigation, route }: RootScreenProps<'Backfill'>) {
  const { t } = useTranslation();
  const range = useAppState(getBackfillRange);
  if (range) {
    return (
      <BackfillEditor
        range={range}
        initialDay={route.params?.dayKey ?? range.endDay}
        initialTriggerIds={route.params?.triggerIds}
      />
    );
  }
  return (
    <ScreenFrame header={<ScreenHeader title={t('tracking.backfill.title')} />}>
      <EmptyPlaceholder
        icon="calendar-outline"
        title={t('tracking.backfill.firstDay.title')}
        body={t('tracking.backfill.firstDay.body')}
        action={
          <ActionButton
            label={t('today.backdateAction')}
            variant="secondary"
            onPress={() => navigation.navigate('HourPicker')}
          />
        }
      />
    </ScreenFrame>
  );
}
