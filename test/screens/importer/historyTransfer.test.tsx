import { screen } from '@testing-library/react-native';
import type { TestOptions } from '../../support/createTestServices';
import { buildCigarette } from '../../support/entries';
import { createPickedFile } from '../../support/FakeFileService';
import { WRITE_ERROR_TEXT } from '../../support/messages';
import { openProfile } from '../../support/openProfile';
import { openTab, pressButton, startTask } from '../../support/renderApp';

const TIMED_TEXT = 'Date,Time,Trigger\n2026-02-20,8:00,Bus\n2026-03-10,9:00,Work';
const AMBIGUOUS_TEXT = 'Date;Cigarettes\n01/02/2026;4';

function openTransferScreen(options?: TestOptions) {
  return openProfile(options, /^Back up and restore/, /^Import and export/);
}

async function pickFile(content: string | Uint8Array, options?: TestOptions) {
  const services = await openTransferScreen(options);
  services.files.pickedFile = createPickedFile('history.csv', content);
  await startTask('Choose a file');
  return services;
}

describe('export', () => {
  test('shares the log as a CSV file', async () => {
    const { files } = await openTransferScreen({
      cigarettes: [buildCigarette('2026-03-10T08:05+01:00')],
    });

    await startTask('Export CSV');

    expect(files.sharedTextFiles).toEqual([
      {
        name: 'calando-2026-03-10.csv',
        mimeType: 'text/csv',
        content: expect.stringContaining('2026-03-10,08:05:00,UTC+01:00,Cigarette'),
      },
    ]);
  });

  test('an empty log gets a message and no file', async () => {
    const { files } = await openTransferScreen();

    await startTask('Export CSV');

    expect(screen.getByText(/^There is nothing to export yet/)).toBeOnTheScreen();
    expect(files.sharedTextFiles).toEqual([]);
  });
});

describe('preview', () => {
  test('counts the entries, and the skipped rows by reason', async () => {
    const rows = ['2026-02-01,4', '2026-02-02,0', '2026-02-03,2.5', '2026-02-04,400'];
    await pickFile(['Date,Cigarettes', ...rows, '2026-03-10,9', '2026-03-11,5'].join('\n'), {
      cigarettes: [buildCigarette('2026-03-10T08:05+01:00')],
    });

    for (const label of [
      'Cigarettes: 4',
      'Smoke-free day: 1',
      'Already in your log: 1',
      'Dated in the future: 1',
      'Over 100 in a day: 1',
      'Could not be read: 1',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('quotes an unreadable value with its row number', async () => {
    await pickFile('Date,Cigarettes\n2026-02-01,4\n2026-02-02,0\n2026-02-03,2.5');

    expect(screen.getByText('Row 4: “2.5”')).toBeOnTheScreen();
  });

  test.each([
    ['en-GB', '1 February'],
    ['en-US', 'January 2'],
  ])('preselects the date order of %s', async (languageTag, name) => {
    await pickFile(AMBIGUOUS_TEXT, { languageTag });

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  test('imports with the date order that the user chooses', async () => {
    const { readEntries } = await pickFile(AMBIGUOUS_TEXT);

    await startTask('2 January', 'radio');
    await startTask('Add to my log');

    expect((await readEntries()).cigarettes[0]?.dayKey).toBe('2026-01-02');
  });

  test('Cancel adds nothing', async () => {
    const { readEntries } = await pickFile(TIMED_TEXT);

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
    expect((await readEntries()).cigarettes).toEqual([]);
  });

  test('a file that is already in the log cannot be added', async () => {
    await pickFile('Date,Time\n2026-03-10,8:05', {
      cigarettes: [buildCigarette('2026-03-10T08:05+01:00')],
    });

    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to my log' })).not.toBeOnTheScreen();
  });
});

describe('import', () => {
  test('the imported cigarettes count on Today', async () => {
    await pickFile(TIMED_TEXT);

    await startTask('Add to my log');
    await pressButton('See it in Tracking');
    await openTab('Today');

    expect(screen.getByLabelText('1 of 20 today')).toBeOnTheScreen();
  });

  test('Undo removes the imported entries', async () => {
    const { readEntries } = await pickFile(TIMED_TEXT);
    await startTask('Add to my log');

    await startTask('Undo this import');

    expect(screen.getByText('Import undone')).toBeOnTheScreen();
    expect((await readEntries()).cigarettes).toEqual([]);
  });

  test('a failure after the first rows leaves the data unchanged and the preview open', async () => {
    const { database, readEntries, readStoredState } = await pickFile(TIMED_TEXT, {
      cigarettes: [buildCigarette('2026-03-10T08:05+01:00')],
      smokeFreeDays: ['2026-02-20'],
    });
    const expectedData = [await readEntries(), await readStoredState()];
    database.shouldFail = (sql) => sql.startsWith('INSERT INTO cigaretteTriggers');

    await startTask('Add to my log');

    expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to my log' })).toBeEnabled();
    expect([await readEntries(), await readStoredState()]).toEqual(expectedData);
  });

  test('no other task can start during a slow read', async () => {
    const { files } = await openTransferScreen();
    const readBytes = jest.fn(() => new Promise<Uint8Array>(() => undefined));
    files.pickedFile = { name: 'history.csv', sizeBytes: 1, readBytes };
    await startTask('Choose a file');

    await startTask('Reading your file…');

    expect(readBytes).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });
});

test.each([
  ['Latin-1 text', Buffer.from('Date;Déclencheur', 'latin1'), /save it again as “CSV UTF-8”/],
  ['a backup', '{"format":"calando-backup"}', /^This is a Calando backup/],
  [
    'a repeated day',
    'Date,Count\n2026-02-01,4\n2026-02-01,5',
    /^Row 3 gives a second total for 2026-02-01/,
  ],
])('the refusal of %s names the cause', async (_, content, cause) => {
  await pickFile(content);

  expect(screen.getByText(cause)).toBeOnTheScreen();
});

describe('announcements', () => {
  test('the preview is announced', async () => {
    const { device } = await pickFile(TIMED_TEXT);

    expect(device.announcements.at(-1)).toBe('The preview of history.csv is ready.');
  });

  test('the completed import is announced', async () => {
    const { device } = await pickFile(TIMED_TEXT);

    await startTask('Add to my log');

    expect(device.announcements.at(-1)).toBe('These entries are now in your log.');
  });
});
