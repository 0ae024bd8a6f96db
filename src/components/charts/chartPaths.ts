/** SVG path data. Each series is one path, so the node count does not depend on the range. */
import type { ChartScale } from './chartScale';

const MAX_CORNER_RADIUS = 4;
/** Keeps a count of 1 visible beside a count of 100. */
const MIN_BAR_HEIGHT = 2;
const MAX_GAP_RADIUS = 3;

/** A template tag that rounds coordinates to two decimals. */
function formatPath(commands: TemplateStringsArray, ...coordinates: number[]): string {
  return String.raw(commands, ...coordinates.map((value) => Math.round(value * 100) / 100));
}

export function buildGridPath(scale: ChartScale, ticks: number[]): string {
  return ticks.map((tick) => formatPath`M0 ${scale.getY(tick)}H${scale.width}`).join('');
}

/** One bar per day, from `starts` (0 by default) up to `ends`. An empty span has no bar. */
export function buildBarsPath(scale: ChartScale, ends: number[], starts: number[] = []): string {
  const { barWidth } = scale;
  return ends
    .map((end, dayIndex) => {
      const start = starts[dayIndex] ?? 0;
      if (end <= start) {
        return '';
      }
      const left = scale.getCenterX(dayIndex) - barWidth / 2;
      const right = left + barWidth;
      const bottom = scale.getY(start);
      const top = Math.min(scale.getY(end), bottom - MIN_BAR_HEIGHT);
      const radius = Math.min(MAX_CORNER_RADIUS, barWidth / 2, bottom - top);
      return (
        formatPath`M${left} ${bottom}V${top + radius}Q${left} ${top} ${left + radius} ${top}` +
        formatPath`H${right - radius}Q${right} ${top} ${right} ${top + radius}V${bottom}Z`
      );
    })
    .join('');
}

/** A line that is level across each day's slot, and absent where the value is null. */
export function buildStepPath(scale: ChartScale, values: (number | null)[]): string {
  return values
    .map((value, dayIndex) => {
      if (value === null) {
        return '';
      }
      const left = dayIndex * scale.slotWidth;
      const command = typeof values[dayIndex - 1] === 'number' ? 'L' : 'M';
      return command + formatPath`${left} ${scale.getY(value)}H${left + scale.slotWidth}`;
    })
    .join('');
}

/** A line from the origin through `values`. It skips the segment of a day that `isDrawn` rejects. */
export function buildLinePath(
  scale: ChartScale,
  values: number[],
  isDrawn: (dayIndex: number) => boolean,
): string {
  const segments = values.map(
    (value, dayIndex) =>
      (isDrawn(dayIndex) ? 'L' : 'M') +
      formatPath`${scale.getCenterX(dayIndex)} ${scale.getY(value)}`,
  );
  return formatPath`M0 ${scale.baselineY}` + segments.join('');
}

/** The area between the baseline and the whole line of `values`. */
export function buildAreaPath(scale: ChartScale, values: number[]): string {
  return buildLinePath(scale, values, () => true) + formatPath`V${scale.baselineY}Z`;
}

/** A ring above the baseline for each day whose item in `isGap` is true. */
export function buildGapsPath(scale: ChartScale, isGap: boolean[]): string {
  const radius = Math.min(MAX_GAP_RADIUS, scale.slotWidth / 4);
  const centerY = scale.baselineY - MAX_GAP_RADIUS - 2;
  const ringArcs =
    formatPath`a${radius} ${radius} 0 1 0 ${2 * radius} 0` +
    formatPath`a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return isGap
    .map((hasRing, dayIndex) =>
      hasRing ? formatPath`M${scale.getCenterX(dayIndex) - radius} ${centerY}` + ringArcs : '',
    )
    .join('');
}
