import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayKey } from '../../domain/model';
import { useFormatters } from '../../hooks/useFormatters';
import { AxisLabel } from './AxisLabel';

/** `labels` are top first. Half of a label's line height equals the plot's padding. */
export function ValueAxis({ labels, height }: { labels: string[]; height: number }) {
  return (
    <View aria-hidden style={[styles.valueAxis, { height }]}>
      {labels.map((label, labelIndex) => (
        <AxisLabel key={labelIndex} text={label} />
      ))}
    </View>
  );
}

/** A weekday per day for up to a week; else the first day, the middle one and today. */
export function DayAxis({ dayKeys }: { dayKeys: DayKey[] }) {
  const { t } = useTranslation();
  const { formatWeekday, formatShortDay } = useFormatters();
  const hasWeekdays = dayKeys.length <= daysInWeek;
  const middleIndex = Math.floor(dayKeys.length / 2);
  const labels = hasWeekdays
    ? dayKeys.map((dayKey) => formatWeekday(dayKey, 'short'))
    : dayKeys
        .filter((_, dayIndex) => dayIndex === 0 || dayIndex === middleIndex)
        .map(formatShortDay)
        .concat(t('common.today'));
  const dateStyles = [styles.firstDate, undefined, styles.lastDate];
  return (
    <View aria-hidden style={styles.dayAxis}>
      {labels.map((label, labelIndex) => (
        <AxisLabel
          key={labelIndex}
          text={label}
          style={hasWeekdays ? styles.weekday : dateStyles[labelIndex]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueAxis: { minWidth: 28, justifyContent: 'space-between' },
  dayAxis: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
  firstDate: { flex: 1 },
  lastDate: { flex: 1, textAlign: 'right' },
});
