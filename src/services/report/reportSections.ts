/** The sections of the report. Each list has a maximum length, which keeps it within two pages. */
import { daysInWeek } from 'date-fns/constants';
import { computeDailyAverage, sumDays } from '../../domain/dayTotals';
import type { DayRange } from '../../domain/model';
import { getActivePlan, getActiveQuota, getFirstPlan } from '../../domain/quota';
import { listUnloggedRanges, summarizeWeeks } from '../../domain/report';
import { findSavingsPeriod } from '../../domain/savings';
import { html, type Html } from './html';
import { renderWeeklyChart } from './renderWeeklyChart';
import type { ReportInput } from './ReportInput';

/** Three months touch at most 14 calendar weeks. */
const MAX_WEEK_ROWS = 14;
const MAX_TRIGGER_ROWS = 30;
const MAX_UNLOGGED_RANGES = 12;
const MISSING_VALUE = '–';

function renderSection(title: string, body: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    ${body}
  </section>`;
}

function renderFigures(figures: [label: string, value: string][]): Html {
  const items = figures.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl>${items}</dl>`;
}

function formatValue(value: number | null, { formatters }: ReportInput): string {
  return value === null ? MISSING_VALUE : formatters.formatDecimal(value);
}

function formatRange({ startDay, endDay }: DayRange, { formatters }: ReportInput): string {
  return [...new Set([startDay, endDay])].map(formatters.formatFullDate).join(' – ');
}

export function renderPlanSection(input: ReportInput): Html {
  const { context, days, t, formatters } = input;
  const { plans, savingsPeriods, todayKey } = context;
  const plan = getActivePlan(plans, todayKey);
  const firstPlanDay = getFirstPlan(plans).startDate;
  const baseline = findSavingsPeriod(savingsPeriods, firstPlanDay)?.baselinePerDay ?? null;
  const description = t(
    plan.baselinePerDay === plan.targetPerDay ? 'report.plan.maintenance' : 'report.plan.reduction',
    {
      date: formatters.formatFullDate(plan.startDate),
      count: plan.baselinePerDay,
      target: plan.targetPerDay,
      weeks: Math.ceil(plan.lengthDays / daysInWeek),
    },
  );
  const firstPlanText = t('report.plan.firstPlan', {
    date: formatters.formatFullDate(firstPlanDay),
  });
  return renderSection(
    t('report.plan.title'),
    html`${renderFigures([
        [t('report.plan.baseline'), formatValue(baseline, input)],
        [t('report.plan.average'), formatValue(computeDailyAverage(days), input)],
        [t('report.plan.quota'), formatValue(getActiveQuota(context, todayKey), input)],
        [t('report.plan.target'), formatValue(plan.targetPerDay, input)],
      ])}
      <p>${description} ${plan.startDate !== firstPlanDay && firstPlanText}</p>`,
  );
}

export function renderWeeksSection(input: ReportInput): Html {
  const { days, context, firstWeekday, t } = input;
  if (!days.some(({ isCompleted }) => isCompleted)) {
    return renderSection(t('report.weeks.title'), html`<p>${t('report.weeks.empty')}</p>`);
  }
  const pastDays = days.filter(({ dayKey }) => dayKey < context.todayKey);
  const weeks = summarizeWeeks(pastDays, firstWeekday);
  const columnKeys = ['week', 'smoked', 'quota', 'completedDays', 'withinQuota'] as const;
  const headerCells = columnKeys.map((key) => html`<th>${t(`report.weeks.${key}`)}</th>`);
  const rows = weeks.slice(-MAX_WEEK_ROWS).map((week) => {
    const values = [
      week.smokedAverage,
      week.quotaAverage,
      week.completedCount,
      week.withinQuotaCount,
    ];
    const cells = values.map((value) => html`<td>${formatValue(value, input)}</td>`);
    return html`<tr>
      <td>${formatRange(week, input)}</td>
      ${cells}
    </tr>`;
  });
  const truncationText = t('report.weeks.truncated', { rowCount: MAX_WEEK_ROWS });
  return renderSection(
    t('report.weeks.title'),
    html`${renderWeeklyChart(weeks, input)}
      <table>
        <tr>
          ${headerCells}
        </tr>
        ${rows}
      </table>
      <p class="note">
        ${t('report.weeks.method')} ${weeks.length > MAX_WEEK_ROWS && truncationText}
      </p>`,
  );
}

export function renderTriggersSection(input: ReportInput): Html {
  const { ranking, t, formatters } = input;
  if (ranking.length === 0) {
    return renderSection(t('report.triggers.title'), html`<p>${t('report.triggers.empty')}</p>`);
  }
  const items = ranking.slice(0, MAX_TRIGGER_ROWS).map(
    ({ trigger, count, share }) =>
      html`<li>
        <bdi>${trigger.label}</bdi>
        <span>${formatValue(count, input)}</span>
        <b>${formatters.formatPercent(share)}</b>
      </li>`,
  );
  const omittedCount = ranking.length - items.length;
  const omittedText = t('report.triggers.omitted', { count: omittedCount });
  return renderSection(
    t('report.triggers.title'),
    html`<ol>
        ${items}
      </ol>
      <p class="note">${t('report.triggers.method')} ${omittedCount > 0 && omittedText}</p>`,
  );
}

export function renderCravingsSection(input: ReportInput): Html {
  const { days, t, formatters } = input;
  const resistedCount = sumDays(days, 'resistedCount');
  const smokedCount = sumDays(days, 'smokedCravingCount');
  const totalCount = resistedCount + smokedCount;
  const body =
    totalCount === 0
      ? html`<p>${t('report.cravings.empty')}</p>`
      : renderFigures([
          [t('report.cravings.total'), formatValue(totalCount, input)],
          [t('report.cravings.resisted'), formatValue(resistedCount, input)],
          [t('report.cravings.smoked'), formatValue(smokedCount, input)],
          [
            t('report.cravings.share'),
            formatters.formatPercent((100 * resistedCount) / totalCount),
          ],
        ]);
  return renderSection(t('report.cravings.title'), body);
}

export function renderUnloggedSection(input: ReportInput): Html {
  const { days, t } = input;
  const ranges = listUnloggedRanges(days);
  if (ranges.length === 0) {
    return renderSection(t('report.unlogged.title'), html`<p>${t('report.unlogged.none')}</p>`);
  }
  const count = days.filter(({ isLogged }) => !isLogged).length;
  const dates = ranges
    .slice(-MAX_UNLOGGED_RANGES)
    .map((range) => formatRange(range, input))
    .join(' · ');
  const label = t(
    ranges.length > MAX_UNLOGGED_RANGES ? 'report.unlogged.latestDates' : 'report.unlogged.dates',
  );
  return renderSection(
    t('report.unlogged.title'),
    html`<p>${t('report.unlogged.summary', { count, dayCount: days.length })}</p>
      <p class="note">${t('common.labeledValue', { label, value: dates })}</p>`,
  );
}
