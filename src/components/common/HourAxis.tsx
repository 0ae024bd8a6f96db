import { minutesInHour } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { AxisLabel } from '../charts/AxisLabel';

const AXIS_HOURS = [6, 12, 18];

/** The labels under a plot whose width spans 24 hours. */
export function HourAxis() {
  const { formatMinuteOfDay } = useFormatters();
  return (
    <View style={styles.axis}>
      {AXIS_HOURS.map((hour) => (
        <AxisLabel key={hour} text={formatMinuteOfDay(hour * minutesInHour)} style={styles.label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'center' },
  label: { width: '25%', textAlign: 'center' },
});
