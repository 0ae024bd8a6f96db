export const importer = {
  title: 'Import and export',
  export: {
    title: 'Export to a spreadsheet',
    body: 'A CSV file with one row per cigarette, craving and smoke-free day. You choose where it goes.',
    action: 'Export CSV',
    empty: 'There is nothing to export yet. Log a cigarette or a craving first.',
  },
  import: {
    title: 'Bring in your history',
    body: 'Add what you logged elsewhere. You see a preview first, and nothing in your log is replaced.',
    sources: {
      spreadsheet: 'A spreadsheet saved as CSV, with a Date column and a Cigarettes or Time column',
      apps: 'A file from SmokingYou, Smoking Tracker or Loop Habit Tracker',
      calando: 'A CSV exported from Calando',
    },
    action: 'Choose a file',
    chooseAnother: 'Choose another file',
  },
  progress: {
    exporting: 'Preparing your file…',
    reading: 'Reading your file…',
    writing: 'Adding to your log…',
    undoing: 'Undoing…',
  },
  formats: {
    calando: 'Calando export',
    loop: 'Loop Habit Tracker',
    smokingTracker: 'Smoking Tracker',
    smokingYou: 'SmokingYou',
    spreadsheet: 'Spreadsheet',
  },
  dateOrder: {
    question: 'Which day is “{{text}}”?',
    hint: 'The dates in this file can be read in two ways.',
  },
  preview: {
    ready: 'The preview of {{name}} is ready.',
    screenTitle: 'Import preview',
    title: 'To be added',
    range: '{{start}} to {{end}}',
    moreLabels: '{{labels}} and {{count}} more',
    cigaretteCount_one: 'Cigarette',
    cigaretteCount_other: 'Cigarettes',
    cravingCount_one: 'Craving',
    cravingCount_other: 'Cravings',
    smokeFreeDayCount_one: 'Smoke-free day',
    smokeFreeDayCount_other: 'Smoke-free days',
    newTriggers: 'New triggers: {{labels}}',
    droppedLabels:
      'Triggers left out, as you can have 20 of your own, of up to 24 characters: {{labels}}',
    unusedHeaders: 'Columns not used: {{labels}}',
    beforePlan: 'Days before your plan show their count, with no goal and no savings.',
    nothingTitle: 'Nothing new to add',
    nothingBody: 'Every row of this file is skipped. Your log stays as it is.',
    confirm: 'Add to my log',
  },
  skipped: {
    title: 'Rows skipped',
    reasons: {
      alreadyPresent: 'Already in your log',
      future: 'Dated in the future',
      overLimit: 'Over 100 in a day',
      unreadable: 'Could not be read',
      ignored: 'Nothing to log (blank, total or given away)',
    },
    unreadableRow: 'Row {{rowNumber}}: “{{value}}”',
  },
  done: {
    title: 'History added',
    body: 'These entries are now in your log.',
    action: 'See it in Tracking',
    undo: 'Undo this import',
    undone: 'Import undone',
  },
  refusalTitle: 'This file was not imported',
  refusals: {
    ambiguousColumns:
      'The columns “{{value}}” and “{{otherValue}}” could hold the same thing. Remove or rename one of them.',
    ambiguousYear:
      'In “{{value}}”, the year could be the first number or the last. Write years with four digits.',
    backupFile: 'This is a Calando backup. To use it, go back and choose “Restore a backup”.',
    duplicateDay:
      'Row {{rowNumber}} gives a second total for {{value}}. Keep one row per day, or add a Time column.',
    invalidJson: 'This JSON file is incomplete or damaged. Export it again from the other app.',
    invalidQuotes:
      'Row {{rowNumber}} has a quotation mark that is not closed properly. Remove it and save the file again.',
    missingCountColumn:
      'This file has dates, but no counts or times. Name the column of counts “Cigarettes”, or the column of times “Time”.',
    missingHeader:
      'No “Date” column was found. The table needs a row of headings, such as “Date” and “Cigarettes”.',
    mixedDateOrder:
      '“{{value}}” puts the day first, and “{{otherValue}}” the month. Write every date the same way.',
    noReadableRow:
      'No row could be read. Row {{rowNumber}} has “{{value}}”, where a date like 2026-01-31, a time like 14:30 or a whole number was expected.',
    noRows: 'This file has no entries in it.',
    outcomeColumn:
      'The column “{{value}}” suggests that some rows are not cigarettes. Delete those rows, then that column.',
    runningCount:
      'The column “{{value}}” goes 1, 2, 3, so it may number the cigarettes instead of counting them. If each row is one cigarette, remove that column. Otherwise, give one total per day.',
    tooManyRows: 'This file has more than 250,000 entries. Split it and import each part.',
    unknownCountColumn:
      'The column “{{value}}” may hold counts of cigarettes. If it does, name it “Cigarettes”. Otherwise, remove it.',
    unknownJson:
      'This JSON file does not come from SmokingYou or Smoking Tracker. If your app can export a CSV file, try that.',
    yesNoHabit:
      'This Loop habit records yes or no, so it has no cigarette counts. Choose a measurable habit.',
  },
};
