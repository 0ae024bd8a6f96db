import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

const BAR_COUNT = 16;
const HEIGHT = 104;
const SHORT_WINDOW_HEIGHT = 48;

/** Falling bars. They are the same for every plan, so that they reveal no future quota. */
export function PaceIllustration() {
  const { chartPrimary, chartSuccess } = useColorTokens();
  const maxHeight = useIsShortWindow() ? SHORT_WINDOW_HEIGHT : HEIGHT;
  return (
    <View aria-hidden style={styles.bars}>
      {Array.from({ length: BAR_COUNT }, (_, barIndex) => (
        <View
          key={barIndex}
          style={[
            styles.bar,
            {
              height: (maxHeight * (BAR_COUNT - barIndex)) / BAR_COUNT,
              backgroundColor: interpolateColor(
                barIndex,
                [0, BAR_COUNT - 1],
                [chartPrimary, chartSuccess],
              ),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: { flex: 1, borderRadius: 5 },
});
