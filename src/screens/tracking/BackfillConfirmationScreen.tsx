import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/common/BottomSheet';
import { ConfirmationButtons } from '../../components/common/ConfirmationButtons';
import { MetricRow } from '../../components/common/MetricRow';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { useBackfillAction } from '../../hooks/useBackfillAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/routeTypes';

/** Opened above the backfill form when the day already has a count. Confirming closes both. */
export function BackfillConfirmationScreen({ route }: RootScreenProps<'BackfillConfirmation'>) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const saveBackfill = useBackfillAction();
  const closeScreen = useCloseScreen();
  const { backfill, loggedCount } = route.params;

  async function replaceDay(): Promise<void> {
    await saveBackfill(backfill);
    closeScreen(2);
  }

  return (
    <BottomSheet
      title={t('tracking.backfill.confirmation.title', { day: formatDayAndMonth(backfill.dayKey) })}
      subtitle={t('tracking.backfill.confirmation.body')}
      footer={
        <ConfirmationButtons
          label={t('tracking.backfill.confirmation.replace')}
          onPress={replaceDay}
        />
      }
    >
      <SurfaceCard>
        <MetricRow
          valuePreset="numeral"
          metrics={[
            { label: t('tracking.backfill.confirmation.loggedCount'), value: String(loggedCount) },
            {
              label: t('tracking.backfill.confirmation.newCount'),
              value: String(backfill.count),
              color: 'primary',
            },
          ]}
        />
      </SurfaceCard>
    </BottomSheet>
  );
}
