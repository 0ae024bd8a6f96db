import { screen } from '@testing-library/react-native';
import { buildCigarettes } from '../support/entries';
import { openTab, renderApp } from '../support/renderApp';
import { readRanking } from '../support/tracking';

test('6 for party and 4 for stress this week rank first at 60% and second at 40%', async () => {
  await renderApp({
    profile: { startDate: '2026-03-01' },
    cigarettes: [
      ...buildCigarettes(9, '2026-03-03T23:59+01:00', { triggerIds: ['work'] }),
      ...buildCigarettes(4, '2026-03-04T00:00+01:00', { triggerIds: ['stress'] }),
      ...buildCigarettes(6, '2026-03-07T22:00+01:00', { triggerIds: ['party'] }),
    ],
  });

  await openTab('Tracking');

  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  expect(readRanking()).toEqual(['Party: 6 cigarettes, 60%', 'Stress: 4 cigarettes, 40%']);
});
