/** The weekly averages as inline SVG: one bar per week, and the quota as a stepped line. */
import type { ReportWeek } from '../../domain/report';
import { html, type Html } from './html';
import type { ReportInput } from './ReportInput';

const VIEW_BOX = { width: 680, height: 190 };
const PLOT = { left: 30, top: 8, width: 650, height: 160 };
const GRID_INTERVAL_COUNT = 4;
const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.7;
const GAP_MARKER_HEIGHT = 3;

const formatCoordinate = (value: number) => value.toFixed(2);

export function renderWeeklyChart(weeks: ReportWeek[], { t, formatters }: ReportInput): Html {
  const maxValue = Math.max(
    1,
    ...weeks.flatMap((week) => [week.smokedAverage ?? 0, week.quotaAverage ?? 0]),
  );
  const gridStep = Math.ceil(maxValue / GRID_INTERVAL_COUNT);
  const slotWidth = PLOT.width / weeks.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const plotBottom = PLOT.top + PLOT.height;
  const getX = (weekIndex: number) => formatCoordinate(PLOT.left + weekIndex * slotWidth);
  const getY = (value: number) =>
    formatCoordinate(plotBottom - (value * PLOT.height) / (gridStep * GRID_INTERVAL_COUNT));

  const buildPath = (getSegment: (week: ReportWeek, weekIndex: number) => string | false) =>
    weeks.map(getSegment).filter(Boolean).join('');
  const barPath = buildPath(
    ({ smokedAverage }, index) =>
      smokedAverage !== null && `M${getX(index + 0.5)} ${plotBottom}V${getY(smokedAverage)}`,
  );
  const gapPath = buildPath(
    ({ smokedAverage }, index) =>
      smokedAverage === null && `M${getX(index + 0.5)} ${plotBottom}v${-GAP_MARKER_HEIGHT}`,
  );
  const quotaPath = buildPath(({ quotaAverage }, index) => {
    const command = (weeks[index - 1]?.quotaAverage ?? null) === null ? 'M' : 'L';
    return (
      quotaAverage !== null && `${command}${getX(index)} ${getY(quotaAverage)}H${getX(index + 1)}`
    );
  });

  const gridLines = Array.from({ length: GRID_INTERVAL_COUNT + 1 }, (_, lineIndex) => {
    const value = lineIndex * gridStep;
    return html`<path class="grid" d="M${PLOT.left} ${getY(value)}h${PLOT.width}" />
      <text x="${PLOT.left - 6}" y="${getY(value)}" dy="4" text-anchor="end">${value}</text>`;
  });
  const renderDateLabel = (dayKey: string | undefined, x: number, anchor: 'start' | 'end') =>
    dayKey !== undefined &&
    html`<text x="${x}" y="${VIEW_BOX.height - 4}" text-anchor="${anchor}">
      ${formatters.formatFullDate(dayKey)}
    </text>`;

  return html`<svg
      viewBox="0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}"
      role="img"
      aria-label="${t('report.weeks.title')}"
    >
      ${gridLines}
      <path class="bars" d="${barPath}" stroke-width="${formatCoordinate(barWidth)}" />
      <path class="gaps" d="${gapPath}" stroke-width="${formatCoordinate(barWidth)}" />
      <path class="quota" d="${quotaPath}" />
      ${renderDateLabel(weeks[0]?.startDay, PLOT.left, 'start')}
      ${renderDateLabel(weeks.at(-1)?.endDay, VIEW_BOX.width, 'end')}
    </svg>
    <p class="legend">
      <span><i class="bars"></i>${t('report.weeks.smoked')}</span>
      <span><i class="quota"></i>${t('report.weeks.quota')}</span>
      ${gapPath !== '' && html`<span><i class="gaps"></i>${t('report.weeks.gap')}</span>`}
    </p>`;
}
