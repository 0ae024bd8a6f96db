import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { updateRows } from '../../../src/services/storage/statements';
import { insertCustomTriggers } from '../../support/customTriggers';
import { openProfile } from '../../support/openProfile';
import { enterText, openTab, pressButton, pressControl, restartApp } from '../../support/renderApp';

test('a press on the selected tab scrolls it to the top', async () => {
  await openProfile();
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await openTab('Profile');

  expect(scrollTo.mock.calls).toEqual([[{ y: 0, animated: true }]]);
});

describe('rows', () => {
  test('the backup row shows the local day of the last backup', async () => {
    const lastBackupAt = Date.parse('2026-03-08T00:30+01:00');
    await openProfile({ seed: (database) => updateRows(database, 'settings', { lastBackupAt }) });

    expect(screen.getByText('Last backup created on 8 March')).toBeOnTheScreen();
  });

  test.each([
    [false, 'Notifications, 2 on'],
    [true, 'Notifications, Off'],
  ])(
    'with two families enabled and "All off" %s, the row is "%s"',
    async (areNotificationsOff, name) => {
      await openProfile({
        permission: 'granted',
        seed: async (database) => {
          const fields = { enabled: true, recurrenceStartDay: '2026-03-10' };
          await updateRows(database, 'notificationSettings', fields, { family: 'setup' });
          await updateRows(database, 'notificationSettings', fields, { family: 'feedback' });
          await updateRows(database, 'settings', { areNotificationsOff });
        },
      });

      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    },
  );
});

describe('theme', () => {
  test('applies at once', async () => {
    const services = await openProfile();

    await pressControl('radio', 'Dark');

    expect(services.device.appliedTheme).toBe('dark');
  });

  test('persists after a restart', async () => {
    const services = await openProfile();
    await pressControl('radio', 'Dark');

    await restartApp(services);
    await openTab('Profile');

    expect(screen.getByRole('radio', { name: 'Dark', checked: true })).toBeOnTheScreen();
  });
});

describe('About', () => {
  test('shows the health notice, the privacy statement and the version', async () => {
    await openProfile();

    await pressButton('About and health notice');

    expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
    expect(screen.getByText(/never contacts a server/)).toBeOnTheScreen();
    expect(screen.getByText('Calando, version 1.0.0')).toBeOnTheScreen();
  });

  test.each([
    ['FR', 'Tabac info service'],
    ['BE', 'Tabacstop'],
    ['CH', 'the Service de conseil stop-tabac'],
    ['IE', 'HSE QUIT'],
    ['AU', 'Quitline'],
    ['GB', 'the NHS stop smoking services'],
    ['CA', 'your provincial quitline (in Quebec, J’ARRÊTE)'],
    ['US', 'your state quitline'],
    ['DE', 'your national quit line'],
  ])('the quit line in region %s is %s', async (regionCode, quitLine) => {
    await openProfile({ languageTag: `en-${regionCode}` });

    await pressButton('About and health notice');

    expect(screen.getByText(`You can also reach out to ${quitLine}.`)).toBeOnTheScreen();
  });
});

describe('triggers', () => {
  async function openTriggers(activeLabels = ['Driving']) {
    await openProfile({
      seed: (database) => insertCustomTriggers(database, activeLabels, ['Phone']),
    });
    await pressButton(/^Triggers/);
  }

  async function submitLabel(buttonName: string, label: string) {
    await pressButton(buttonName);
    await enterText('Name', label);
    await pressButton('Save');
  }

  test('an added trigger is listed', async () => {
    await openTriggers();

    await submitLabel('Add a trigger', ' Night shift ');

    expect(screen.getByRole('button', { name: 'Rename Night shift' })).toBeOnTheScreen();
    expect(screen.getByText('Your own (2 of 20)')).toBeOnTheScreen();
  });

  test.each([
    ['Add a trigger', 'driving', 'You already have a trigger with this name.'],
    ['Add a trigger', '', 'Type a name.'],
    ['Rename Driving', 'PHONE', 'You already have a trigger with this name.'],
  ])('"%s" with "%s" shows "%s"', async (buttonName, label, message) => {
    await openTriggers();

    await submitLabel(buttonName, label);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a refused label can be corrected and saved', async () => {
    await openTriggers();
    await submitLabel('Rename Driving', 'Coffee');

    await enterText('Name', 'Commute');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Rename Commute' })).toBeOnTheScreen();
  });

  test('an archived trigger moves to the archived list', async () => {
    await openTriggers();

    await pressButton('Archive Driving');

    expect(screen.getByRole('button', { name: 'Restore Driving' })).toBeOnTheScreen();
  });

  test('Undo restores the trigger that was archived', async () => {
    await openTriggers();
    await pressButton('Archive Driving');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Archive Driving' })).toBeOnTheScreen();
  });

  test('a restored trigger is active again', async () => {
    await openTriggers();

    await pressButton('Restore Phone');

    expect(screen.getByRole('button', { name: 'Archive Phone' })).toBeOnTheScreen();
  });

  describe('at the limit of 20', () => {
    beforeEach(() => openTriggers(Array.from({ length: 20 }, (_, index) => `Trigger ${index}`)));

    test('none can be added', () => {
      expect(screen.queryByRole('button', { name: 'Add a trigger' })).not.toBeOnTheScreen();
    });

    test('none can be restored', async () => {
      await pressButton('Restore Phone');

      expect(screen.getByText('Your own (20 of 20)')).toBeOnTheScreen();
    });
  });
});
