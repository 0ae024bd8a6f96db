import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import type { HourOption } from '../../domain/backdateHours';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { PressableControl } from '../common/PressableControl';

interface HourGridProps {
  hours: HourOption[];
  onSelect: (timestamp: number) => Promise<void>;
}

export function HourGrid({ hours, onSelect }: HourGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  // One guard for all cells, so that pressing two together logs one cigarette.
  const runAction = useGuardedAction();
  const cellWidth = useIsLargeText() ? '50%' : '25%';
  return (
    <View style={styles.grid}>
      {hours.map(({ timestamp, occurrence }) => {
        const time = formatTime(timestamp);
        const label = occurrence ? `${time}, ${t(`today.hourPicker.${occurrence}`)}` : time;
        return (
          <View key={timestamp} style={[styles.cell, { width: occurrence ? '100%' : cellWidth }]}>
            <PressableControl
              accessibilityLabel={label}
              onPress={() => runAction(() => onSelect(timestamp))}
              style={styles.hour}
            >
              <AppText preset="label" isCentered>
                {label}
              </AppText>
            </PressableControl>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING_SCALE.xs },
  cell: { padding: SPACING_SCALE.xs },
  hour: { flexGrow: 1, borderRadius: CORNER_RADII.tile, backgroundColor: colors.surfaceMuted },
}));
