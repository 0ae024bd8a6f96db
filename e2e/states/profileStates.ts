import type { ParseKeys } from 'i18next';
import type { AppDriver, ScreenState } from '../support/AppDriver';

const query = 'scenario=week-4';

/** Opens the tab, then presses each button in turn. */
async function openProfile(app: AppDriver, ...buttonKeys: ParseKeys[]): Promise<void> {
  await app.openTab('profile');
  for (const key of buttonKeys) {
    await app.pressControl(key);
  }
}

async function startPause(app: AppDriver): Promise<void> {
  await openProfile(app, 'profile.summary.edit');
  await app.pressControl('profile.pause.start', 'button', 7);
}

async function editBaseline(app: AppDriver): Promise<void> {
  await openProfile(app, 'profile.baseline.title');
  await app.enterNumber('profile.baseline.question', '25');
}

async function editPrice(app: AppDriver, text: string): Promise<void> {
  await openProfile(app, 'profile.pack.title');
  await app.enterText('common.fields.packPrice', text);
}

async function submitNewTrigger(app: AppDriver, label: string): Promise<void> {
  await app.pressControl('profile.triggers.addTitle');
  await app.enterText('profile.triggers.nameLabel', label);
  await app.pressControl('common.save');
}

export const PROFILE_STATES: ScreenState[] = [
  { name: 'profile', query, navigate: openProfile },
  {
    name: 'profile-paused',
    query,
    navigate: async (app) => {
      await startPause(app);
      await app.pressControl('common.back');
    },
  },
  { name: 'profile-plan', query, navigate: (app) => openProfile(app, 'profile.summary.edit') },
  {
    name: 'profile-discard-changes',
    query,
    navigate: async (app) => {
      await editPrice(app, '13');
      await app.pressControl('common.back');
    },
  },
  { name: 'profile-plan-paused', query, navigate: startPause },
  {
    name: 'profile-plan-ended',
    query: 'scenario=plan-ended',
    navigate: (app) => app.pressControl('today.planEnded.newPlan'),
  },
  {
    name: 'profile-plan-error',
    query,
    navigate: async (app) => {
      await openProfile(app, 'profile.summary.edit');
      await app.enterNumber('common.fields.target', '30');
    },
  },
  {
    name: 'profile-plan-clock-set-back',
    query: 'scenario=first-day',
    navigate: async (app) => {
      await openProfile(app, 'profile.summary.edit');
      await app.page.clock.setFixedTime(new Date('2027-01-25T16:40+01:00'));
      await app.page.locator('body').dispatchEvent('visibilitychange');
      await app.page.getByText(app.t('errors.rules.clockSetBack')).waitFor();
    },
  },
  {
    name: 'profile-pack-saved-change',
    query,
    navigate: async (app) => {
      await editPrice(app, '13');
      await app.pressControl('common.save');
      await app.pressControl('profile.pack.title');
      await app.pressControl('profile.scope.saved.fromStart', 'radio');
    },
  },
  { name: 'profile-baseline', query, navigate: editBaseline },
  {
    name: 'profile-replan-offer',
    query,
    navigate: async (app) => {
      await editBaseline(app);
      await app.pressControl('common.save');
    },
  },
  {
    name: 'profile-pack-correction',
    query,
    navigate: async (app) => {
      await editPrice(app, '12,50');
      await app.pressControl('common.save');
      await app.pressControl('profile.pack.title');
      await app.enterText('common.fields.packPrice', '13');
      await app.pressControl('profile.scope.fromStart', 'radio');
    },
  },
  { name: 'profile-pack-error', query, navigate: (app) => editPrice(app, '12,505') },
  {
    name: 'profile-triggers-empty',
    query: 'scenario=first-day',
    navigate: (app) => openProfile(app, 'profile.triggers.title'),
  },
  {
    name: 'profile-triggers',
    query,
    navigate: async (app) => {
      await openProfile(app, 'profile.triggers.title');
      await submitNewTrigger(app, 'Waiting for the last bus');
      await submitNewTrigger(app, 'Phone calls');
      await app.page
        .getByRole('button', { name: app.t('profile.triggers.archive', { label: 'Phone calls' }) })
        .click();
    },
  },
  {
    name: 'profile-trigger-duplicate',
    query,
    navigate: async (app) => {
      await openProfile(app, 'profile.triggers.title');
      await submitNewTrigger(app, 'stress');
    },
  },
  {
    name: 'profile-trigger-rename',
    query,
    navigate: async (app) => {
      await openProfile(app, 'profile.triggers.title');
      await submitNewTrigger(app, 'Driving');
      await app.pressControl('profile.triggers.rename');
    },
  },
  { name: 'profile-about', query, navigate: (app) => openProfile(app, 'profile.about.title') },
  {
    name: 'profile-erase',
    query,
    navigate: (app) => openProfile(app, 'profile.erase.title', 'profile.erase.confirm'),
  },
];
