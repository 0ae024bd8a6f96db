export const backup = {
  title: 'Back up and restore',
  introTitle: 'Your log is only on this phone',
  introBody:
    'A backup is one file with your plan, log and settings. Use it to move to a new phone, or if you lose this one.',
  noBackup: 'No backup yet',
  lastBackup: 'Last created on {{date}} at {{time}}',
  create: 'Create a backup',
  creating: 'Preparing your backup…',
  storageAdvice:
    'Keep the file somewhere private, outside this phone. Anyone who has it can read it.',
  tooLarge: 'Your log is over 50 MB, too large for a backup. You can still export it as CSV.',
  transferHint: 'Other apps and spreadsheets',
  restore: {
    title: 'Restore a backup',
    link: 'Restore a backup',
    rowHint: 'From a Calando backup file',
    introTitle: 'Pick up where you were',
    introBody:
      'Choose your Calando backup file. You will see what it holds before anything changes.',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    checking: 'Checking the file…',
    confirm: 'Restore this backup',
    replace: 'Replace my data',
    restoring: 'Restoring…',
    done: 'Backup restored',
  },
  preview: {
    createdAt: 'Backup of {{date}} at {{time}}',
    loggedRange: 'Log from {{startDate}} to {{endDate}}',
    emptyLog: 'A plan and settings, with nothing logged yet',
    loggedDayCount_one: 'Day logged',
    loggedDayCount_other: 'Days logged',
    cigaretteCount_one: 'Cigarette',
    cigaretteCount_other: 'Cigarettes',
    cravingCount_one: 'Craving',
    cravingCount_other: 'Cravings',
    replaceTitle: 'This replaces the data on this phone',
    replaceSettings: 'Your current plan and settings will be replaced. This cannot be undone.',
    replaceLog_one:
      'Your current plan, settings and {{count}} logged day will be replaced. This cannot be undone.',
    replaceLog_other:
      'Your current plan, settings and {{count}} logged days will be replaced. This cannot be undone.',
  },
  refusals: {
    unchanged: 'Nothing was changed.',
    empty: {
      title: 'This file is empty',
      body: 'If it is stored online, let it finish downloading, then choose it again.',
    },
    truncated: {
      title: 'This backup is incomplete',
      body: 'It may not have been copied in full. Try another copy of it.',
    },
    foreign: {
      title: 'This is not a Calando backup',
      body: 'A backup’s name starts with “calando-backup”. For a file from another app or a spreadsheet, use Import and export, under Back up and restore in Profile.',
    },
    newerVersion: {
      title: 'This backup is from a newer version',
      body: 'Update Calando, then choose it again.',
    },
    damaged: {
      title: 'This backup is damaged',
      body: 'Part of it is missing or invalid. Try another copy of it.',
    },
    tooLarge: {
      title: 'This file is over 50 MB',
      body: 'A Calando backup is always smaller than that.',
    },
    notUtf8: {
      title: 'This file cannot be read',
      body: 'It is either another kind of file or a damaged backup.',
    },
  },
  fileRefusals: {
    tooLarge: 'This file is over 50 MB, which is more than Calando can open.',
    notUtf8:
      'Calando cannot read this kind of file. In your spreadsheet, save it again as “CSV UTF-8”.',
  },
};
