import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import type { RankedTrigger } from '../../domain/triggers';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { CardSegment } from '../common/CardSegment';
import { IconTile } from '../common/IconTile';
import { LabeledValueView } from '../common/LabeledValueView';
import { getTriggerIcon } from '../triggers/getTriggerIcon';

/** The top of the ranking card, or the whole card with a hint when no cigarette is tagged. */
export function RankingHeader({ taggedCount }: { taggedCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDecimal } = useFormatters();
  const isEmpty = taggedCount === 0;
  return (
    <CardSegment isFirst isLast={isEmpty}>
      <View style={styles.header}>
        <AppText role="heading" preset="subheading">
          {t('tracking.ranking.title')}
        </AppText>
        <AppText preset="caption" color="textSecondary">
          {isEmpty
            ? t('tracking.ranking.empty')
            : t('tracking.ranking.caption', {
                count: taggedCount,
                total: formatDecimal(taggedCount),
              })}
        </AppText>
      </View>
    </CardSegment>
  );
}

export function RankingRow({ rank, isLast }: { rank: RankedTrigger; isLast: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDecimal, formatPercent } = useFormatters();
  const { trigger, count, share } = rank;
  const shareText = formatPercent(share);
  return (
    <CardSegment isLast={isLast}>
      <LabeledValueView
        label={trigger.label}
        value={`${t('tracking.day.smoked', { count })}, ${shareText}`}
        style={styles.row}
      >
        <IconTile icon={getTriggerIcon(trigger)} />
        <View style={styles.content}>
          <View style={styles.texts}>
            <AppText preset="label">{trigger.label}</AppText>
            <AppText color="textSecondary">
              {formatDecimal(count)} · <AppText preset="bodyStrong">{shareText}</AppText>
            </AppText>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${share}%` }]} />
          </View>
        </View>
      </LabeledValueView>
    </CardSegment>
  );
}

const BAR_HEIGHT = 6;

const useStyles = createThemedStyles((colors) => ({
  header: { paddingVertical: SPACING_SCALE.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingBottom: SPACING_SCALE.md,
  },
  content: { flex: 1, gap: SPACING_SCALE.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.sm,
  },
  track: { borderRadius: CORNER_RADII.pill, backgroundColor: colors.surfaceMuted },
  bar: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: colors.chartPrimary,
  },
}));
