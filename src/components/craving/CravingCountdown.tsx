import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONT_FAMILIES } from '../../constants/typography';
import { formatDuration, getRemainingSec } from '../../domain/cravingTimer';
import { useClockValue } from '../../hooks/useClockValue';
import { AppText } from '../common/AppText';

export function CravingCountdown({ endAt, onEnd }: { endAt: number; onEnd: () => void }) {
  const { t } = useTranslation();
  const remainingSec = useClockValue(
    useCallback((now) => getRemainingSec(endAt, now), [endAt]),
    { intervalMs: millisecondsInSecond, originAt: endAt },
  );
  const reportEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (remainingSec === 0) {
      reportEnd();
    }
  }, [remainingSec]);

  const time = formatDuration(remainingSec);
  return (
    <AppText
      role="timer"
      aria-label={t('craving.remainingTime', { time })}
      color="onAccent"
      maxFontSizeMultiplier={1}
      isCentered
      isTabular
      style={styles.time}
    >
      {time}
    </AppText>
  );
}

const styles = StyleSheet.create({
  time: { fontFamily: FONT_FAMILIES.bold, fontSize: 48, lineHeight: 58 },
});
