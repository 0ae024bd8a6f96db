import type { AppDriver, ScreenState } from '../support/AppDriver';

const query = 'scenario=week-4';

function logCigarette(app: AppDriver): Promise<void> {
  return app.pressControl('today.logCigarette');
}

function openUnloggedSheet(app: AppDriver): Promise<void> {
  return app.pressControl('today.unloggedDays.title_other', 'button', 2);
}

async function skipCravingTimer(app: AppDriver): Promise<void> {
  await app.pressControl('today.startCraving');
  await app.pressControl('common.skip');
}

export const TODAY_STATES: ScreenState[] = [
  { name: 'today', query },
  { name: 'today-first-day', query: 'scenario=first-day' },
  { name: 'today-over-quota', query: 'scenario=over-quota' },
  { name: 'today-plan-ended', query: 'scenario=plan-ended' },
  { name: 'today-unlogged-days', query: 'scenario=unlogged-days' },
  {
    name: 'today-daily-limit',
    query: 'scenario=daily-limit',
    now: '2027-01-26T23:30+01:00',
    navigate: logCigarette,
  },
  {
    name: 'today-write-failed',
    query: `${query}&failWrites=1`,
    logsError: true,
    navigate: logCigarette,
  },
  { name: 'today-load-failed', query: `${query}&failReads=1`, logsError: true },
  {
    name: 'today-smoke-free-toast',
    query: 'scenario=unlogged-days',
    navigate: async (app) => {
      await openUnloggedSheet(app);
      await app.pressControl('today.unloggedDays.markSmokeFree_other');
    },
  },
  {
    name: 'today-unlogged-sheet',
    query: 'scenario=unlogged-days',
    navigate: openUnloggedSheet,
  },
  { name: 'today-trigger-sheet', query, navigate: logCigarette },
  {
    name: 'today-trigger-sheet-error',
    query,
    navigate: async (app) => {
      await logCigarette(app);
      await app.pressControl('triggers.builtIn.coffee', 'checkbox');
      await app.pressControl('triggers.addCustom');
      await app.enterText('triggers.customLabel', 'Waiting for the morning train');
      await app.pressControl('common.add');
    },
  },
  { name: 'today-hour-picker', query, navigate: (app) => app.pressControl('today.backdate') },
  {
    name: 'today-hour-picker-repeated-hour',
    query,
    now: '2026-10-25T06:10+01:00',
    navigate: (app) => app.pressControl('today.backdate'),
  },
  { name: 'craving', query, navigate: (app) => app.pressControl('today.startCraving') },
  { name: 'craving-outcome', query, navigate: skipCravingTimer },
  {
    name: 'craving-acknowledgement',
    query,
    navigate: async (app) => {
      await skipCravingTimer(app);
      await app.pressControl('craving.resisted');
    },
  },
];
