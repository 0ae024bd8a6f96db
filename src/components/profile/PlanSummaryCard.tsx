import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { findRunningPause } from '../../domain/planPause';
import { getActivePlan } from '../../domain/quota';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useQuotaHistory } from '../../hooks/useQuotaHistory';
import { ActionButton } from '../common/ActionButton';
import { AppLogo } from '../common/AppLogo';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { MetricRow } from '../common/MetricRow';
import { StatusPill } from '../common/StatusPill';
import { SurfaceCard } from '../common/SurfaceCard';

export function PlanSummaryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndMonth, formatDecimal } = useFormatters();
  const { history, todayKey } = useQuotaHistory();
  const plan = getActivePlan(history.plans, todayKey);
  // In a narrow window, the logo would push the button to its own line.
  const hasLogo = !useIsNarrowWindow();
  return (
    <SurfaceCard>
      <View style={styles.header}>
        {hasLogo && <AppLogo size={46} />}
        <View style={styles.titles}>
          <AppText role="heading" preset="subheading">
            {t('profile.summary.title')}
          </AppText>
          <AppText preset="caption" color="textSecondary">
            {t('profile.summary.since', { date: formatDayAndMonth(plan.startDate) })}
          </AppText>
        </View>
        <ActionButton
          label={t('common.edit')}
          accessibilityLabel={t('profile.summary.edit')}
          variant="secondary"
          isCompact
          style={styles.editButton}
          onPress={() => navigation.navigate('PlanForm')}
        />
      </View>
      {findRunningPause(history.pauses, todayKey) && (
        <StatusPill icon="pause" tone="success" text={t('profile.pause.runningTitle')} />
      )}
      <Divider />
      <MetricRow
        metrics={[
          { label: t('profile.summary.startedFrom'), value: String(plan.baselinePerDay) },
          { label: t('profile.summary.target'), value: String(plan.targetPerDay) },
          { label: t('profile.summary.weeks'), value: formatDecimal(plan.lengthDays / daysInWeek) },
        ]}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING_SCALE.md },
  // The titles take the free space of the row. The button grows only once it wraps to its own.
  titles: { flexGrow: 1000, maxWidth: '100%' },
  editButton: { flexGrow: 1 },
});
