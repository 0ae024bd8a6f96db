import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIXED_SHAPE_FONT_SCALE, FONT_FAMILIES } from '../../constants/typography';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from '../common/AppText';
import { RingGraphic } from './RingGraphic';

const SIZE = 208;
const SHORT_WINDOW_SIZE = 152;
/** A long count and a small ring each take the count one size down. */
const COUNT_PRESETS = ['display', 'numeral', 'title'] as const;

export function QuotaRing({ smokedCount, quota }: { smokedCount: number; quota: number }) {
  const { t } = useTranslation();
  // The figure is what a tap waits for, so the arcs follow in a later render.
  const deferredCount = useDeferredValue(smokedCount);
  const isShortWindow = useIsShortWindow();
  const size = isShortWindow ? SHORT_WINDOW_SIZE : SIZE;
  const isLongCount = `${smokedCount}${quota}`.length > 4;
  return (
    <View
      accessible
      role="group"
      aria-label={t('today.countLabel', { smoked: smokedCount, quota })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <RingGraphic smokedCount={deferredCount} quota={quota} size={size} />
      <View style={styles.count}>
        <AppText
          preset={COUNT_PRESETS[Number(isLongCount) + Number(isShortWindow)]}
          maxFontSizeMultiplier={1}
        >
          {smokedCount}
        </AppText>
        <AppText
          preset="title"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={[styles.quota, isShortWindow && styles.smallQuota]}
        >
          {`/ ${quota}`}
        </AppText>
      </View>
      <AppText
        preset="caption"
        color="textSecondary"
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        isCentered
        style={{ maxWidth: size * 0.72 }}
      >
        {t('today.countCaption', { count: smokedCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  quota: { fontFamily: FONT_FAMILIES.bold, fontSize: 25 },
  smallQuota: { fontSize: 18 },
});
