import type { ParseKeys } from 'i18next';
import type { AppDriver, ScreenState } from '../support/AppDriver';

type Step = (app: AppDriver) => Promise<void>;

function buildState(name: string, scenario: string, ...steps: Step[]): ScreenState {
  return {
    name: `tracking-${name}`,
    query: `scenario=${scenario}`,
    navigate: async (app) => {
      for (const step of steps) {
        await step(app);
      }
    },
  };
}

function pressButton(key: ParseKeys): Step {
  return (app) => app.pressControl(key);
}

const openTracking: Step = (app) => app.openTab('tracking');

function openRange(dayCount: 30 | 90): Step {
  return async (app) => {
    await openTracking(app);
    await app.pressControl(`tracking.range.days${dayCount}`, 'radio');
  };
}

/** The list mounts a row only when it is near the viewport. */
const openYesterday: Step = async (app) => {
  await openTracking(app);
  await app.findControl('tracking.cigarettes.chartLabel', 'slider').hover();
  const row = app.findControl('common.yesterday');
  while ((await row.count()) === 0) {
    await app.page.mouse.wheel(0, 300);
  }
  await row.click();
};

function enterBackfillCount(count: string): Step {
  return (app) => app.enterNumber('tracking.backfill.count', count);
}

function backfillYesterday(count: string): Step[] {
  return [
    openYesterday,
    pressButton('tracking.detail.backfill'),
    enterBackfillCount(count),
    pressButton('tracking.backfill.save'),
    (app) => app.findControl('tracking.detail.replaceCount').waitFor(),
  ];
}

const openToday = pressButton('today.timeline.title');
const openBackfill = [openTracking, pressButton('tracking.backfill.title')];
const logFirstCigarette = [pressButton('today.logCigarette'), pressButton('common.skip')];
const logFirstCraving = (
  ['today.startCraving', 'common.skip', 'craving.resisted', 'common.done'] as const
).map(pressButton);

export const TRACKING_STATES: ScreenState[] = [
  buildState('7-days', 'week-4', openTracking),
  buildState('30-days', 'week-4', openRange(30)),
  buildState('90-days', 'three-months', openRange(90)),
  buildState('touched-day', 'week-4', openRange(30), (app) =>
    app
      .findControl('tracking.cigarettes.chartLabel', 'slider')
      .click({ position: { x: 50, y: 50 } }),
  ),
  buildState(
    'loading',
    'week-4',
    (app) => app.blockDatabase(),
    openTracking,
    (app) => app.page.getByRole('progressbar').waitFor(),
  ),
  { ...buildState('load-failed', 'week-4&failReads=1', openTracking), logsError: true },
  buildState('empty', 'first-day', openTracking),
  buildState('one-day', 'first-day', ...logFirstCigarette, openTracking),
  buildState('unlogged-days', 'unlogged-days', openTracking),
  buildState('over-quota', 'over-quota', openTracking),
  buildState('plan-ended', 'plan-ended', openRange(90)),
  buildState('daily-limit', 'daily-limit', openTracking),
  buildState('ten-years', 'ten-years', openRange(30)),
  buildState('day', 'week-4', openToday),
  buildState('day-empty', 'first-day', openToday),
  buildState('day-unlogged', 'unlogged-days', openYesterday),
  buildState('day-smoke-free', 'plan-ended', openYesterday),
  buildState('day-daily-limit', 'daily-limit', openYesterday),
  buildState('day-backfilled', 'unlogged-days', ...backfillYesterday('12')),
  buildState('entry-backfilled', 'unlogged-days', ...backfillYesterday('12'), (app) =>
    app.pressControl('tracking.day.smoked_other', 'button', 12),
  ),
  buildState('entry-cigarette', 'week-4', openToday, pressButton('tracking.entry.cigarette')),
  buildState('entry-craving', 'week-4', openToday, pressButton('tracking.entry.craving.resisted')),
  buildState('backfill', 'unlogged-days', ...openBackfill),
  buildState('backfill-picker', 'week-4', ...openBackfill, pressButton('tracking.entry.day')),
  buildState('backfill-zero', 'unlogged-days', ...openBackfill, enterBackfillCount('0')),
  buildState('backfill-error', 'unlogged-days', ...openBackfill, enterBackfillCount('101')),
  buildState(
    'backfill-confirmation',
    'week-4',
    ...openBackfill,
    enterBackfillCount('9'),
    pressButton('tracking.backfill.save'),
  ),
  buildState('backfill-first-day', 'first-day', ...logFirstCraving, ...openBackfill),
];
