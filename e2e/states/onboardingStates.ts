import type { AppDriver, ScreenState } from '../support/AppDriver';

async function goToPackStep(app: AppDriver, price: string): Promise<void> {
  await app.pressControl('common.continue');
  await app.enterText('common.fields.packPrice', price);
}

async function goToPaceStep(app: AppDriver): Promise<void> {
  await goToPackStep(app, '12');
  await app.pressControl('common.continue');
}

export const ONBOARDING_STATES: ScreenState[] = [
  { name: 'onboarding-baseline' },
  { name: 'onboarding-pack', navigate: (app) => goToPackStep(app, '12') },
  { name: 'onboarding-pack-error', navigate: (app) => goToPackStep(app, '12.345') },
  { name: 'onboarding-pace', navigate: goToPaceStep },
  {
    name: 'onboarding-summary',
    navigate: async (app) => {
      await goToPaceStep(app);
      await app.pressControl('common.continue');
    },
  },
  { name: 'launch-open-failed', query: 'failOpen=1', logsError: true },
  {
    name: 'launch-crash',
    query: 'scenario=week-4&failRender=1',
    logsError: true,
    navigate: (app) => app.pressControl('today.startCraving'),
  },
  { name: 'launch-newer-schema', query: 'failOpen=newer', logsError: true },
];
