import { getDailyCounts, getRefusal, parseText, planText } from '../../support/historyFiles';

describe('a sheet with one row per day', () => {
  test.each([
    ['commas', 'date,cigarettes\n2025-05-12,9\n2025-05-13,4\n'],
    ['semicolons and CRLF', 'date;cigarettes\r\n2025-05-12;9\r\n2025-05-13;4\r\n'],
    ['tabs and mixed line ends', 'date\tcount\r2025-05-12\t9\r\n2025-05-13\t4\n'],
    ['French headers', ' JOUR ; Nb de cigarettes fumées \n2025-05-12;9\n2025-05-13;4'],
    ['notes in headers', 'Date (ISO),Cigarettes/day\n2025-05-12,9\n2025-05-13,4'],
    ['title rows', 'My log, spring\nDate;2025-06-01\n\nDate;Qté\n2025-05-12;9\n2025-05-13;4'],
    ['a sep line', 'sep=;\ndate;cigarettes\n2025-05-12;9\n2025-05-13;4'],
    ['empty rows', 'date,cigarettes\n\n2025-05-12,9\n,\n  \n2025-05-13,4\n,\n'],
    ['spaces before quotes', '"date", "cigarettes"\n"2025-05-12", "9"\n"2025-05-13", "4"'],
    ['a weekday column', 'Day,Cigarettes,Date\nMonday,9,2025-05-12\nTuesday,4,2025-05-13'],
    ['a cumulative column', 'Date,Total,Cigarettes\n2025-05-12,9,9\n2025-05-13,13,4'],
    ['a goal column', 'Date,Cigarettes (goal),Smoked\n2025-05-12,15,9\n2025-05-13,14,4'],
    ['an avoided column', 'Date;Cigarettes (évitées);Fumées\n2025-05-12;11;9\n2025-05-13;16;4'],
    ['a total row', 'date,cigarettes\n2025-05-12,9\n2025-05-13,4\nTotal,13'],
    ['zero decimals and units', 'date;cigarettes\n2025-05-12;9,00\n2025-05-13;4 cigs'],
    ['a Value column', 'Date,Value\n2025-05-12,9\n2025-05-13,4'],
    ['a row per trigger', 'Date,Count,Trigger\n2025-05-12,6,Work\n2025-05-12,3,\n2025-05-13,4,'],
  ])('reads the same with %s', (_, text) => {
    expect(getDailyCounts(text)).toEqual({ '2025-05-12': 9, '2025-05-13': 4 });
    expect(parseText(text).unreadableRows).toEqual([]);
  });

  test.each(['2.5', '"2,5"', '2,5', '-3', 'n/a', 'about 5', '5-6', '1e99'])(
    'the count %s is unreadable',
    (count) => {
      const history = parseText(`date,cigarettes\n2025-05-12,9\n2025-05-13,${count}`);
      expect(history.unreadableRows).toMatchObject([{ rowNumber: 3 }]);
    },
  );

  test('an unquoted decimal comma before a note is unreadable', () => {
    const history = parseText('date,cigarettes,note\n2025-05-12,9,ok\n2025-05-13,2,5,ok');
    expect(history.unreadableRows).toMatchObject([{ rowNumber: 3 }]);
  });

  test('a blank count leaves the day unlogged, and zero makes it smoke-free', () => {
    const plan = planText('date,cigarettes\n2025-05-12,\n2025-05-13,0');
    expect(plan.added.smokeFreeDays).toEqual(['2025-05-13']);
    expect(plan.skippedCounts.ignored).toBe(1);
  });

  test('names the columns that it does not use', () => {
    expect(parseText('Date,Mood,Cigarettes,\n2025-05-12,ok,9,').unusedHeaders).toEqual(['Mood']);
  });
});

describe('a sheet with one row per cigarette', () => {
  test('a date that is typed once applies to the times below it', () => {
    const text = 'Date;Heure\n12/05/2025;8h\n;12h15\n13/05/2025;9h';
    expect(getDailyCounts(text)).toEqual({ '2025-05-12': 2, '2025-05-13': 1 });
  });

  test('a count beside a time is that many cigarettes', () => {
    const text = 'Date,Time,Count\n2025-05-12,8:00,3\n2025-05-12,20:00,2\n2025-05-13,9:00,0';
    expect(getDailyCounts(text)).toEqual({ '2025-05-12': 5 });
  });

  test('a row with a trigger and no time is a cigarette at an unknown time', () => {
    const { cigarettes } = planText('Date,Time,Trigger\n2025-05-12,,Work').added;
    expect(cigarettes).toMatchObject([{ source: 'backfilled', triggerIds: ['work'] }]);
  });

  test('a row with only a date is unreadable', () => {
    const { unreadableRows } = parseText('Date,Time\n2025-05-12,8:00\n2025-05-13,');
    expect(unreadableRows).toEqual([{ rowNumber: 3, value: '2025-05-13' }]);
  });

  test.each(['Date,Time', 'Date,Time,,'])(
    'a row of several times under %s is unreadable',
    (header) => {
      const history = parseText(`${header}\n2025-05-12,8:00\n2025-05-13,9:00,10:00,11:00`);
      expect(history.unreadableRows).toMatchObject([{ rowNumber: 3 }]);
    },
  );

  test('a type column does not hide the unused columns', () => {
    const text = 'Date,Time,Type,Sticks\n2025-05-12,8:00,Cigarette,3';
    expect(parseText(text).unusedHeaders).toEqual(['Sticks']);
  });

  test.each([
    ['numbers that are not about cigarettes', 'Urge level', '7'],
    ['words about cigarettes', 'Cigarette brand', 'Blue'],
  ])('an unused column of %s is no count', (_, header, cell) => {
    const text = `Date,Time,${header}\n2025-05-12,8:00,${cell}`;
    expect(getDailyCounts(text)).toEqual({ '2025-05-12': 1 });
  });

  test('one cell can list several triggers', () => {
    const { cigarettes } = planText('Date;Heure;Raison\n2025-05-12;8h;cafe, ENNUI').added;
    expect(cigarettes[0]?.triggerIds).toEqual(['coffee', 'boredom']);
  });
});

describe('a column that numbers the cigarettes', () => {
  const createText = (rows: string[]) =>
    ['Date,Time,Cigarette', ...rows.map((row) => `2025-05-${row}`)].join('\n');

  test.each([
    ['within each day', ['12,8:00,1', '12,9:00,2', '13,8:00,1']],
    ['across days', ['12,8:00,1', '13,8:00,2', '14,8:00,3']],
    ['from an earlier file', ['12,8:00,41', '12,9:00,42', '13,8:00,43']],
    ['with a missing row', ['12,8:00,1', '12,9:00,2', '12,10:00,3', '12,14:00,5']],
    ['past midnight', ['12,8:00,1', '12,9:00,2', '12,22:00,3', '12,0:30,4']],
    ['latest first, with equal times', ['12,9:00,3', '12,9:00,2', '12,8:00,1']],
  ])('is refused when it runs %s', (_, rows) => {
    expect(getRefusal(createText(rows))).toEqual({ code: 'runningCount', value: 'Cigarette' });
  });

  test.each([
    ['counts that vary', ['12,8:00,1', '12,9:00,2', '12,10:00,1'], { '2025-05-12': 4 }],
    ['one total a day', ['12,22:00,11', '13,22:00,12'], { '2025-05-12': 11, '2025-05-13': 12 }],
  ])('is not inferred from %s', (_, rows, expectedCounts) => {
    expect(getDailyCounts(createText(rows))).toEqual(expectedCounts);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', { code: 'noRows' }],
    ['a header without rows', 'Date,Cigarettes\n', { code: 'noRows' }],
    ['rows without a header', '2025-05-12,9', { code: 'missingHeader' }],
    ['an unknown count column', 'Date,Sticks\n2025-05-12,9', { code: 'missingCountColumn' }],
    ['packs', 'Date,Cigarettes (packs)\n2025-05-12 00:00,1', { code: 'missingCountColumn' }],
    [
      'two count columns',
      'Date,Cigs,Cigarettes\n2025-05-12,9,4',
      { code: 'ambiguousColumns', value: 'Cigs', otherValue: 'Cigarettes' },
    ],
    [
      'two totals for one day',
      'Date,Count\n2025-05-12,9\n\n12 May 2025,4',
      { code: 'duplicateDay', rowNumber: 4, value: '2025-05-12' },
    ],
    [
      'one time column per cigarette',
      'Date,Time 1,Time 2\n2025-05-12,8:00,9:30',
      { code: 'ambiguousColumns', value: 'Time 1', otherValue: 'Time 2' },
    ],
    [
      'counts under a question',
      'Timestamp,How many cigarettes today?\n2025-05-12 21:30,12',
      { code: 'unknownCountColumn', value: 'How many cigarettes today?' },
    ],
    [
      'counts under a French question, beside a type column',
      'Date;Heure;Type;Combien ?\n2025-05-12;8h;Cigarette;3',
      { code: 'unknownCountColumn', value: 'Combien ?' },
    ],
    [
      'a yes or no question on smoking',
      'Date,Time,Did I smoke?\n2025-05-12,8:00,no',
      { code: 'outcomeColumn', value: 'Did I smoke?' },
    ],
    [
      'counts of another product',
      'Date,Type,Count\n2025-05-12,Cigarettes,3\n2025-05-13,Vape,20',
      { code: 'outcomeColumn', value: 'Type' },
    ],
    [
      'rows that may be resisted cravings',
      'Date,Time,Resisted\n2025-05-12,8:00,yes',
      { code: 'outcomeColumn', value: 'Resisted' },
    ],
    [
      'an outcome column beside a type column',
      'Date,Time,Type,Resisted\n2025-05-12,8:00,Cigarette,yes',
      { code: 'outcomeColumn', value: 'Resisted' },
    ],
    [
      'cravings among the rows',
      'Date,Time,Type\n2025-05-12,8:00,smoked\n2025-05-12,9:00,resisted',
      { code: 'outcomeColumn', value: 'Type' },
    ],
    [
      'a type without a count',
      'Date,Type,Sticks\n2025-05-12,Cigarette,9',
      { code: 'missingCountColumn' },
    ],
    [
      'an unclosed quote',
      'Date,Count,Note\n2025-05-12,9,"long day\n2025-05-13,4,',
      { code: 'invalidQuotes', rowNumber: 2 },
    ],
    [
      'dates without a year',
      'Date,Count\n12 May,9',
      { code: 'noReadableRow', rowNumber: 2, value: '12 May' },
    ],
    ['250,001 rows', `Date,Time\n${'2025-05-12,8:00\n'.repeat(250_001)}`, { code: 'tooManyRows' }],
  ])('names the cause for %s', (_, text, refusal) => {
    expect(getRefusal(text)).toMatchObject(refusal);
  });
});
