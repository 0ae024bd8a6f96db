import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { BottomSheet } from '../../components/common/BottomSheet';
import { ButtonRow } from '../../components/common/ButtonRow';
import { MetricRow } from '../../components/common/MetricRow';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { useBackfillAction } from '../../hooks/useBackfillAction';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/routeTypes';

/** Opened above Catch-up when the day already has a count. Confirming closes both. */
export function BackfillConfirmationScreen(props: RootScreenProps<'BackfillConfirmation'>) {
  const { navigation, route } = props;
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const saveBackfill = useBackfillAction();
  const { backfill, loggedCount } = route.params;

  async function replaceDay(): Promise<void> {
    await saveBackfill(backfill);
    navigation.pop(2);
  }

  return (
    <BottomSheet
      title={t('tracking.backfill.confirmation.title', { day: formatDayAndMonth(backfill.dayKey) })}
      subtitle={t('tracking.backfill.confirmation.body')}
      footer={
        <ButtonRow>
          <ActionButton
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
          <ActionButton label={t('tracking.backfill.confirmation.replace')} onPress={replaceDay} />
        </ButtonRow>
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
