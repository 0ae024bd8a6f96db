import type { TestOptions } from './createTestServices';
import { buildCigarette, buildCigarettes, buildCraving } from './entries';
import { openTab, pressButton, renderApp } from './renderApp';

export const CIGARETTE_ROW = 'Cigarette, Coffee, 09:15';
export const CRAVING_ROW = 'Held on, Breathed for 2\u00a0min, 16:00';
export const GROUP_ROW = '12 cigarettes, Party · time unknown';

export const TIMED_CIGARETTE = buildCigarette('2026-03-09T09:15:30+01:00', {
  triggerIds: ['coffee'],
});
export const YESTERDAY_ENTRIES: TestOptions = {
  cigarettes: [
    TIMED_CIGARETTE,
    ...buildCigarettes(12, '2026-03-09T12:00+01:00', {
      source: 'backfilled',
      triggerIds: ['party'],
    }),
  ],
  cravings: [buildCraving('2026-03-09T16:00+01:00')],
};

/** Opens the day detail of Monday 9 March, which has the three rows above by default. */
export async function openYesterday(options = YESTERDAY_ENTRIES) {
  const services = await renderApp({ profile: { startDate: '2026-03-08' }, ...options });
  await openTab('Tracking');
  await pressButton(/^Yesterday/);
  return services;
}
