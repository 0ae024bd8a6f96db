import { screen } from '@testing-library/react-native';
import { openProfile } from '../support/openProfile';
import { getTab, openTab, pressControl, restartApp } from '../support/renderApp';

async function switchFromFrenchToEnglish() {
  const services = await openProfile({ languageTag: 'fr-FR', profile: { language: 'fr' } });
  await pressControl('radio', 'English');
  return services;
}

test('selecting English switches the labels and dates of Profile and the tab bar at once', async () => {
  await switchFromFrenchToEnglish();

  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  expect(screen.getByText('Since 10 March')).toBeOnTheScreen();
  expect(getTab('Today')).toBeOnTheScreen();
  expect(screen.queryByText('Vos données')).not.toBeOnTheScreen();
});

test('a tab that was rendered in French is in English after the switch', async () => {
  await switchFromFrenchToEnglish();

  await openTab('Today');

  expect(screen.getByLabelText('0 of 20 today')).toBeOnTheScreen();
});

test('the language persists after a restart', async () => {
  const services = await switchFromFrenchToEnglish();

  await restartApp(services);
  await openTab('Profile');

  expect(screen.getByRole('radio', { name: 'English', checked: true })).toBeOnTheScreen();
});
