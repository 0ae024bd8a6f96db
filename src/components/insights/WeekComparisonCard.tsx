import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACCENT_GRADIENT, ACCENT_SHADOW, ACCENT_PILL_COLOR } from '../../constants/colors';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { MIN_COMPLETED_DAY_COUNT, type WeekComparison } from '../../domain/weekComparison';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AccentFill } from '../common/AccentFill';
import { AppText } from '../common/AppText';

function useComparisonTexts(comparison: WeekComparison): { headline: string; detail: string } {
  const { t } = useTranslation();
  const { formatDecimal, formatPercent } = useFormatters();
  const { average, baselinePerDay, reductionPercent, completedDayCount } = comparison;
  if (average === null) {
    const sample = { logged: completedDayCount, minimum: MIN_COMPLETED_DAY_COUNT };
    return {
      headline: t('insights.week.pendingTitle'),
      detail: t('insights.week.pendingDetail', sample),
    };
  }
  const wording = reductionPercent > 0 ? 'reduction' : 'average';
  const values = {
    average: formatDecimal(average, 2),
    baseline: baselinePerDay,
    percent: formatPercent(reductionPercent),
  };
  return {
    headline: t(`insights.week.${wording}`, values),
    detail: t(`insights.week.${wording}Detail`, values),
  };
}

function TotalPill({ text }: { text: string }) {
  return (
    <View style={styles.pill}>
      <AppText preset="captionStrong" color="onAccent" isCentered>
        {text}
      </AppText>
    </View>
  );
}

export function WeekComparisonCard({ comparison }: { comparison: WeekComparison }) {
  const { t } = useTranslation();
  const { formatDecimal, formatMoney } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const { headline, detail } = useComparisonTexts(comparison);
  const { average, previousAverage, resistedCount, savedCents } = comparison;
  return (
    <View style={styles.card}>
      <AccentFill borderRadius={CORNER_RADII.card} />
      <AppText role="heading" preset="overline" color="onAccent">
        {t('insights.week.title')}
      </AppText>
      <AppText
        preset={isNarrow || average === null ? 'title' : 'numeral'}
        color="onAccent"
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {headline}
      </AppText>
      <AppText color="onAccent">{detail}</AppText>
      {average !== null && previousAverage !== null && (
        <AppText color="onAccent">
          {t('insights.week.previous', { average: formatDecimal(previousAverage, 2) })}
        </AppText>
      )}
      <View style={[styles.pills, isLargeText && styles.wrapping]}>
        {resistedCount > 0 && (
          <TotalPill
            text={t('insights.totals.resistedCount', {
              count: resistedCount,
              value: resistedCount,
            })}
          />
        )}
        {average !== null && savedCents > 0 && (
          <TotalPill text={t('insights.totals.savedCents', { value: formatMoney(savedCents) })} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.xl,
    borderRadius: CORNER_RADII.card,
    backgroundColor: ACCENT_GRADIENT[1],
    boxShadow: ACCENT_SHADOW,
  },
  pills: { flexDirection: 'row', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  pill: {
    flexShrink: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    marginTop: SPACING_SCALE.sm,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: CORNER_RADII.control,
    backgroundColor: ACCENT_PILL_COLOR,
  },
});
