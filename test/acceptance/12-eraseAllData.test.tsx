import { screen } from '@testing-library/react-native';
import type { TestOptions } from '../support/createTestServices';
import { buildCigarettes, buildCraving, NO_ENTRIES } from '../support/entries';
import { WRITE_ERROR_TEXT } from '../support/messages';
import { openProfile } from '../support/openProfile';
import { enterText, pressButton, restartApp } from '../support/renderApp';
import { submitOnboarding } from '../support/submitOnboarding';

const LOGGED_ENTRIES: TestOptions = {
  profile: { startDate: '2026-03-02' },
  cigarettes: buildCigarettes(3, '2026-03-10T09:00+01:00', { triggerIds: ['coffee'] }),
  cravings: [buildCraving('2026-03-10T10:00+01:00')],
  smokeFreeDays: ['2026-03-08'],
};

function openEraseSheet() {
  return openProfile(LOGGED_ENTRIES, 'Erase all data');
}

async function confirmErase(typedText: string) {
  await enterText('Type ERASE to confirm', typedText);
  await pressButton('Erase everything');
}

test('erasing returns to onboarding and leaves no entry', async () => {
  const services = await openEraseSheet();

  await confirmErase(' erase ');

  expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
  expect(await services.readEntries()).toEqual(NO_ENTRIES);
  expect(services.device.loggedErrors).toEqual([]);
});

test('the app is still on onboarding after a restart', async () => {
  const services = await openEraseSheet();
  await confirmErase('ERASE');

  await restartApp(services);

  expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
});

test('a new onboarding opens an empty Today, not the previous route', async () => {
  await openEraseSheet();
  await confirmErase('ERASE');

  await submitOnboarding();

  expect(screen.getByLabelText('0 of 20 today')).toBeOnTheScreen();
  expect(screen.queryByText('Erase all your data?')).not.toBeOnTheScreen();
});

test('another word shows an inline error and erases nothing', async () => {
  const services = await openEraseSheet();

  await confirmErase('EFFACER');

  expect(screen.getByText('That is not the word ERASE. Nothing was erased.')).toBeOnTheScreen();
  expect((await services.readEntries()).cigarettes).toHaveLength(3);
});

test('the word is EFFACER in French', async () => {
  const services = await openProfile({ ...LOGGED_ENTRIES, languageTag: 'fr-FR' });
  await pressButton('Effacer toutes les données');

  await enterText('Saisissez EFFACER pour confirmer', 'Effacer');
  await pressButton('Tout effacer');

  expect((await services.readStoredState()).profile).toBeNull();
});

test('a failed erase shows the toast, keeps the sheet open and erases nothing', async () => {
  const services = await openEraseSheet();
  services.database.setWritesFailing(true);

  await confirmErase('ERASE');

  expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText('Type ERASE to confirm')).toHaveDisplayValue('ERASE');
  expect((await services.readEntries()).cigarettes).toHaveLength(3);
});
