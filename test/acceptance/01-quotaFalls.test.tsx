import { screen } from '@testing-library/react-native';
import { renderApp, resumeAppAt } from '../support/renderApp';
import { submitOnboarding } from '../support/submitOnboarding';

async function onboardWithDefaults() {
  const services = await renderApp({ profile: null, now: '2026-03-02T10:00+01:00' });
  await submitOnboarding();
  return services;
}

test('a plan from 20 to 0 in 8 weeks starts with a quota of 20, today and tomorrow', async () => {
  await onboardWithDefaults();

  expect(screen.getByLabelText('0 of 20 today')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tomorrow: 20')).toBeOnTheScreen();
});

test('the quota is 10 on day 28, across a DST change', async () => {
  const services = await onboardWithDefaults();

  await resumeAppAt(services, '2026-03-30T00:30+02:00');

  expect(screen.getByLabelText('0 of 10 today')).toBeOnTheScreen();
});
