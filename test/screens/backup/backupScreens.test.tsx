import { screen } from '@testing-library/react-native';
import type { PickedFile } from '../../../src/services/files/FileService';
import { BACKUP_FIXTURE_TEXT, editBackupFixture } from '../../support/backupFixture';
import type { TestOptions, TestServices } from '../../support/createTestServices';
import { buildCigarettes } from '../../support/entries';
import { createPickedFile } from '../../support/FakeFileService';
import { WRITE_ERROR_TEXT } from '../../support/messages';
import { openProfile } from '../../support/openProfile';
import { getTab, pressButton, renderApp, startTask } from '../../support/renderApp';

const ENGLISH_BACKUP = createPickedFile('backup.json', editBackupFixture('profile.language', 'en'));
const CURRENT_LOG: TestOptions = {
  now: '2026-03-13T14:30+01:00',
  cigarettes: buildCigarettes(7, '2026-03-13T09:00+01:00'),
};

function openBackupScreen(options?: TestOptions) {
  return openProfile(options, /^Back up and restore/);
}

async function chooseFile(services: TestServices, file: PickedFile | null): Promise<void> {
  await pressButton(/^Restore a backup/);
  services.files.pickedFile = file;
  await startTask('Choose a file');
}

describe('backup', () => {
  test('shares a dated JSON file', async () => {
    const { files } = await openBackupScreen();

    await startTask('Create a backup');

    expect(files.sharedTextFiles).toMatchObject([
      { name: 'calando-backup-2026-03-10.json', mimeType: 'application/json' },
    ]);
  });

  test('shows when the last one was created', async () => {
    await openBackupScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();

    await startTask('Create a backup');

    expect(screen.getByText('Last created on 10 March at 14:30')).toBeOnTheScreen();
  });

  describe('in progress', () => {
    const PROGRESS_LABEL = 'Preparing your backup…';

    async function startPendingBackup() {
      const { files } = await openBackupScreen();
      const shareSpy = jest
        .spyOn(files, 'shareTextFile')
        .mockReturnValue(new Promise(() => undefined));
      await startTask('Create a backup');
      return shareSpy;
    }

    test('cannot be started again', async () => {
      const shareSpy = await startPendingBackup();

      await startTask(PROGRESS_LABEL);

      expect(shareSpy).toHaveBeenCalledTimes(1);
    });

    test('disables the way to a restore', async () => {
      await startPendingBackup();

      expect(screen.getByRole('button', { name: /^Restore a backup/ })).toBeDisabled();
    });

    test('stays on screen and busy after Back', async () => {
      await startPendingBackup();

      await pressButton('Back');

      expect(screen.getByRole('button', { name: PROGRESS_LABEL })).toBeBusy();
    });
  });
});

describe('restore', () => {
  test('previews the dates and counts of the backup', async () => {
    await chooseFile(await openBackupScreen(CURRENT_LOG), ENGLISH_BACKUP);

    expect(screen.getByText('Backup of 12 March 2026 at 20:30')).toBeOnTheScreen();
    expect(screen.getByText('Log from 2 March 2026 to 11 March 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cigarettes: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cravings: 3')).toBeOnTheScreen();
  });

  test('says what it will replace, before any change', async () => {
    const services = await openBackupScreen(CURRENT_LOG);

    await chooseFile(services, ENGLISH_BACKUP);

    expect(screen.getByText(/and 1 logged day will be replaced/)).toBeOnTheScreen();
    expect((await services.readEntries()).cigarettes).toHaveLength(7);
  });

  test('announces the preview', async () => {
    const services = await openBackupScreen();

    await chooseFile(services, ENGLISH_BACKUP);

    expect(services.device.announcements.at(-1)).toBe(
      'Backup of 12 March 2026 at 20:30. Log from 2 March 2026 to 11 March 2026',
    );
  });

  test('replaces the data on confirmation and opens Today', async () => {
    const services = await openBackupScreen(CURRENT_LOG);
    await chooseFile(services, ENGLISH_BACKUP);

    await startTask('Replace my data');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 18 today')).toBeOnTheScreen();
  });

  describe('from onboarding', () => {
    async function restoreFrenchBackup() {
      const services = await renderApp({ now: CURRENT_LOG.now, profile: null });
      await chooseFile(services, createPickedFile('backup.json', BACKUP_FIXTURE_TEXT));
      await startTask('Restore this backup');
      return services;
    }

    test('opens Today in the language of the backup', async () => {
      await restoreFrenchBackup();

      expect(getTab('Aujourd’hui')).toBeSelected();
    });

    test('schedules the notifications of the backup', async () => {
      const { scheduler } = await restoreFrenchBackup();

      expect(scheduler.pending[0]).toMatchObject({
        family: 'encouragement',
        deliverAt: Date.parse('2026-03-14T08:30+01:00'),
      });
    });
  });

  test('a failed write keeps the data and the preview', async () => {
    const services = await openBackupScreen(CURRENT_LOG);
    await chooseFile(services, ENGLISH_BACKUP);
    services.database.setWritesFailing(true);

    await startTask('Replace my data');

    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace my data' })).toBeOnTheScreen();
    expect((await services.readEntries()).cigarettes).toHaveLength(7);
  });

  test('no other file can be picked while one is being checked', async () => {
    const services = await renderApp({ profile: null });
    await chooseFile(services, ENGLISH_BACKUP);
    services.files.pickedFile = {
      ...ENGLISH_BACKUP,
      readBytes: () => new Promise(() => undefined),
    };
    const pickSpy = jest.spyOn(services.files, 'pickFile');

    await startTask('Choose another file');
    await startTask('Checking the file…');

    expect(pickSpy).toHaveBeenCalledTimes(1);
  });

  test('a cancelled picker leaves the screen as it was', async () => {
    await chooseFile(await renderApp({ profile: null }), null);
    expect(screen.getByRole('heading', { name: 'Pick up where you were' })).toBeOnTheScreen();
  });

  test.each([
    ['This file is empty', createPickedFile('a.json', '')],
    ['This backup is incomplete', createPickedFile('a.json', BACKUP_FIXTURE_TEXT.slice(0, 900))],
    ['This is not a Calando backup', createPickedFile('a.csv', 'date,count')],
    [
      'This backup is from a newer version',
      createPickedFile('a.json', editBackupFixture('version', 2)),
    ],
    ['This backup is damaged', createPickedFile('a.json', editBackupFixture('plans', []))],
    ['This file is over 50\u00a0MB', { ...ENGLISH_BACKUP, sizeBytes: 60_000_000 }],
    ['This file cannot be read', createPickedFile('a.jpg', Uint8Array.of(0xff, 0xd8))],
  ])('refuses with "%s" and changes nothing', async (title, file) => {
    const services = await renderApp({ profile: null });

    await chooseFile(services, file);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(services.device.announcements.at(-1)).toContain(title);
    expect((await services.readStoredState()).profile).toBeNull();
  });
});
