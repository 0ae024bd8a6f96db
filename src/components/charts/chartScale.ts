/** Maps days and values to points. Every chart of Tracking draws on this scale. */
import { clampToRange } from '../../domain/limits';

/** The space above the top grid line and under the baseline, where a stroke or a dot overhangs. */
const PLOT_PADDING = 8;

const MAX_BAR_WIDTH = 22;
const BAR_WIDTH_RATIO = 0.68;
const STEP_MANTISSAS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

interface ScaleOptions {
  width: number;
  height: number;
  dayCount: number;
  axisMax: number;
}

export type ChartScale = ReturnType<typeof createChartScale>;

/** The values of the three grid lines, top first: round multiples of `unit` that cover `maxValue`. */
export function listAxisTicks(maxValue: number, unit = 1): [number, number, number] {
  const minStep = Math.max(1, Math.ceil(maxValue / unit / 2));
  const magnitude = 10 ** (String(minStep).length - 1);
  const step =
    STEP_MANTISSAS.map((mantissa) => mantissa * magnitude).find((value) => value >= minStep) ??
    10 * magnitude;
  return [2 * step * unit, step * unit, 0];
}

/** Each day has a slot of the same width. */
export function createChartScale({ width, height, dayCount, axisMax }: ScaleOptions) {
  const slotWidth = width / dayCount;
  const baselineY = height - PLOT_PADDING;
  const indexRange = { min: 0, max: dayCount - 1 };
  return {
    width,
    height,
    indexRange,
    slotWidth,
    baselineY,
    barWidth: Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH),
    getCenterX: (dayIndex: number) => (dayIndex + 0.5) * slotWidth,
    getY: (value: number) => baselineY - (value / axisMax) * (baselineY - PLOT_PADDING),
    getDayIndex: (x: number) => clampToRange(Math.floor(x / slotWidth), indexRange),
  };
}
