import type { AppDriver, ScreenState } from '../support/AppDriver';

const query = 'scenario=week-4';
const LONG_TEXT = 'Keep up with the kids on the bike all the way to the lake and back next summer.';

function openInsights(app: AppDriver): Promise<void> {
  return app.openTab('insights');
}

async function openMilestones(app: AppDriver): Promise<void> {
  await openInsights(app);
  await app.pressControl('insights.milestones.showAllLabel');
}

async function openReasons(app: AppDriver): Promise<void> {
  await app.openTab('profile');
  await app.pressControl('profile.reasons');
}

async function addReason(app: AppDriver, text: string): Promise<void> {
  await app.pressControl('coping.reasons.add');
  await app.enterText('coping.reasons.fieldLabel', text);
  await app.pressControl('common.save');
}

export const INSIGHTS_STATES: ScreenState[] = [
  ...['week-4', 'first-day', 'over-quota', 'plan-ended'].map((scenario) => ({
    name: `insights-${scenario}`,
    query: `scenario=${scenario}`,
    navigate: openInsights,
  })),
  {
    name: 'insights-ten-years',
    query: 'scenario=ten-years',
    navigate: async (app) => {
      await openInsights(app);
      await app.pressControl('insights.milestones.acknowledge');
      await app.pressControl('insights.calendar.previousYear');
    },
  },
  ...['week-4', 'first-day', 'ten-years'].map((scenario) => ({
    name: `milestones-${scenario}`,
    query: `scenario=${scenario}`,
    navigate: openMilestones,
  })),
  {
    name: 'coping-plans',
    query,
    navigate: async (app) => {
      await openInsights(app);
      await app.pressControl('insights.topTrigger.showAll');
    },
  },
  {
    name: 'coping-plan-form',
    query,
    navigate: async (app) => {
      await openInsights(app);
      await app.pressControl('insights.topTrigger.edit');
    },
  },
  { name: 'coping-reasons-empty', query: 'scenario=first-day', navigate: openReasons },
  {
    name: 'coping-reasons-full',
    query,
    navigate: async (app) => {
      await openReasons(app);
      for (const text of [LONG_TEXT, 'Léa', 'Taste my coffee again.']) {
        await addReason(app, text);
      }
    },
  },
  {
    name: 'coping-reason-form',
    query,
    navigate: async (app) => {
      await openReasons(app);
      await app.page.getByRole('button', { name: 'A week by the sea' }).click();
    },
  },
  {
    name: 'coping-reason-form-error',
    query,
    navigate: async (app) => {
      await openReasons(app);
      await addReason(app, LONG_TEXT.repeat(2));
    },
  },
  {
    name: 'coping-card-reason',
    query,
    navigate: async (app) => {
      await app.pressControl('today.startCraving');
      const name = app.t('coping.plans.heading.suggestion', { trigger: '' });
      await app.page.getByRole('button', { name }).click();
    },
  },
  {
    name: 'coping-card-tip',
    query: 'scenario=first-day',
    navigate: (app) => app.pressControl('today.startCraving'),
  },
];
