import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SPACING_SCALE } from '../../constants/layout';
import { MAX_HEATMAP_LEVEL, SLOT_COUNT } from '../../domain/heatmap';
import { getWeekday, listWeekDays } from '../../domain/weekdays';
import { useAppState } from '../../hooks/useAppStore';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../../i18n/createFormatters';
import { AxisLabel } from '../charts/AxisLabel';
import { HourAxis } from '../common/HourAxis';

const LEVELS = Array.from({ length: MAX_HEATMAP_LEVEL + 1 }, (_, level) => level);
const EMPTY_ROW = Array.from({ length: SLOT_COUNT }, () => 0);

/** The side of a cell with its gap, in viewBox units. A row is as many points high. */
const CELL_SIZE = 22;
/** A 19-unit square with corners of radius 5, from the start of its top edge. */
const CELL_OUTLINE = 'h9q5 0 5 5v9q0 5-5 5h-9q-5 0-5-5v-9q0-5 5-5z';
const CELL_OUTLINE_ORIGIN = { x: 6.5, y: 1.5 };

function buildLevelPath(rows: number[][], level: number): string {
  return rows
    .flatMap((row, rowIndex) =>
      row.map((cellLevel, columnIndex) => {
        const x = columnIndex * CELL_SIZE + CELL_OUTLINE_ORIGIN.x;
        const y = rowIndex * CELL_SIZE + CELL_OUTLINE_ORIGIN.y;
        return cellLevel === level ? `M${x} ${y}${CELL_OUTLINE}` : '';
      }),
    )
    .join('');
}

/** Draws `rows` of levels with one path per level, stretched to the size of its parent. */
function LevelCells({ rows }: { rows: number[][] }) {
  const colors = useColorTokens();
  const viewBox = `0 0 ${(rows[0]?.length ?? 0) * CELL_SIZE} ${rows.length * CELL_SIZE}`;
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
      {LEVELS.map((level) => (
        <Path
          key={level}
          d={buildLevelPath(rows, level)}
          fill={level === 0 ? colors.surfaceMuted : colors.chartPrimary}
          fillOpacity={level === 0 ? 1 : level / MAX_HEATMAP_LEVEL}
        />
      ))}
    </Svg>
  );
}

/** One cell of each level, for the legend. */
export function HeatmapScale() {
  return (
    <View style={styles.scale}>
      <LevelCells rows={[LEVELS]} />
    </View>
  );
}

/** A row per weekday, from the locale's first. Without `levels`, every cell is empty. */
export function HeatmapGrid({ levels }: { levels?: number[][] }) {
  const { formatWeekday } = useFormatters();
  const weekDays = useAppState(({ todayKey, locale }) =>
    listWeekDays(todayKey, locale.firstWeekday),
  );
  return (
    <View style={styles.grid}>
      <View>
        {weekDays.map((dayKey) => (
          <View key={dayKey} style={styles.rowLabel}>
            <AxisLabel text={capitalizeText(formatWeekday(dayKey, 'short'))} />
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        <View style={{ height: weekDays.length * CELL_SIZE }}>
          <LevelCells rows={weekDays.map((dayKey) => levels?.[getWeekday(dayKey)] ?? EMPTY_ROW)} />
        </View>
        <HourAxis />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: 6 },
  rowLabel: { height: CELL_SIZE, justifyContent: 'center' },
  plot: { flex: 1, gap: SPACING_SCALE.xs },
  scale: { width: LEVELS.length * 14, height: 14 },
});
