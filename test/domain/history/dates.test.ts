import { getLocaleDateOrder } from '../../../src/domain/history/dateOrder';
import { parseHistoryFile } from '../../../src/domain/history/parseHistoryFile';
import { getDailyCounts, getRefusal, parseText } from '../../support/historyFiles';

describe('date spellings', () => {
  test.each([
    '2025-03-04',
    '2025/3/4',
    '20250304',
    '04/03/2025',
    '4.3.25',
    '4 March 2025',
    'March 4th, 2025',
    'Mar 4 2025',
    'Tue, Mar 4, 2025',
    '04-Mar-25',
    'mardi 4 mars 2025',
    'mar. 04/03/2025',
    'mar. 4 mars 2025',
    '04/03/2025 (mar.)',
    'March 4, 2025 (Tuesday)',
    'Mar-04-2025',
    '2025-03-04 (Tue)',
    '45720',
    '2025-03-04 00:00:00',
    '2025-03-04T00:00:00.000Z',
  ])('reads %s as 4 March 2025', (date) => {
    expect(getDailyCounts(`Date;Cigarettes\n${date};7`)).toEqual({ '2025-03-04': 7 });
  });

  test.each([
    ['1er août 2025', '2025-08-01'],
    ['14 févr. 2025', '2025-02-14'],
    ['14 juil. 2025', '2025-07-14'],
    ['25 DÉCEMBRE 2025', '2025-12-25'],
  ])('reads the French date %s', (date, dayKey) => {
    expect(getDailyCounts(`Date;Nombre\n${date};7`)).toEqual({ [dayKey]: 7 });
  });

  test.each(['2025-02-30', '4 March', '04/03', '4 jui 2025', '1970-01-01', '04/03/0025', '12'])(
    'does not guess a day for %s',
    (value) => {
      const { unreadableRows } = parseText(`Date;Cigarettes\n2025-01-01;1\n${value};7`);
      expect(unreadableRows).toEqual([{ rowNumber: 3, value }]);
    },
  );

  test.each(['mar. 04/03', '4 mars 10.15', 'Mar 4 10.15', 'March 8-14'])(
    'does not read the last number of %s as a year',
    (value) => {
      const { unreadableRows } = parseText(`Date;Cigarettes\n2025-01-01;1\n${value};7`);
      expect(unreadableRows).toEqual([{ rowNumber: 3, value }]);
    },
  );
});

describe('time spellings', () => {
  const expectedTimestamp = Date.parse('2025-03-04T21:30+01:00');

  test.each(['21:30', '21:30:00', '21h30', '21 H 30', '21.30', '9:30 PM', '9:30p.m.', '0,895833'])(
    'reads %s in a time column',
    (time) => {
      const { records } = parseText(`Date;Time\n2025-03-04;${time}`);
      expect(records[0]?.timestamp).toBe(expectedTimestamp);
    },
  );

  test.each([
    '2025-03-04T21:30',
    '2025-03-04T20:30:00Z',
    '2025-03-04 15:30:00-05:00',
    '2025-03-05T05:30+0900',
    '4 mars 2025 à 21h30',
    'March 4, 2025 at 9:30 PM',
    '45720.8958333',
    '1741120200',
    '1741120200000',
  ])('reads %s in a date column', (dateTime) => {
    const { records } = parseText(`Timestamp;Trigger\n${dateTime};`);
    expect(records).toMatchObject([{ timestamp: expectedTimestamp, dayKey: '2025-03-04' }]);
  });

  test.each([
    ['12:15 am', '2025-03-04T00:15+01:00'],
    ['12:15 pm', '2025-03-04T12:15+01:00'],
    ['9h', '2025-03-04T09:00+01:00'],
  ])('reads %s on the 24-hour clock', (time, instant) => {
    const { records } = parseText(`Date;Time\n2025-03-04;${time}`);
    expect(records[0]?.timestamp).toBe(Date.parse(instant));
  });

  test.each([
    ['23.40', '2025-03-04T00:25+01:00'],
    ['0.895833', '2025-03-04T06:00+01:00'],
  ])('in a column that has %s, reads 0.25 as %s', (otherTime, instant) => {
    const { records } = parseText(`Date;Time\n2025-03-03;${otherTime}\n2025-03-04;0.25`);
    expect(records[1]?.timestamp).toBe(Date.parse(instant));
  });

  test.each(['25:00', '9:75', '13:00 pm', 'morning', '9:30-10:00', '9:30 EST'])(
    'does not guess a time for %s',
    (time) => {
      const { unreadableRows } = parseText(`Date;Time\n2025-03-04;8:00\n2025-03-04;${time}`);
      expect(unreadableRows).toEqual([{ rowNumber: 3, value: `2025-03-04 ${time}` }]);
    },
  );
});

describe('day and month order', () => {
  const ambiguousText = 'Date,Cigarettes\n05/05/2025,1\n04/03/2025,7';

  test('reports a date that reads two ways', () => {
    expect(parseText(ambiguousText).ambiguousDate).toEqual({
      text: '04/03/2025',
      dayFirst: '2025-03-04',
      monthFirst: '2025-04-03',
    });
  });

  test('applies the chosen order to an ambiguous file', () => {
    const history = parseHistoryFile(ambiguousText, { timeZone: 'UTC', dateOrder: 'monthFirst' });
    expect(history.records[1]?.dayKey).toBe('2025-04-03');
  });

  test('one date that reads one way settles the whole file', () => {
    const { records, ambiguousDate } = parseText('Date,Cigarettes\n4/3/2025,7\n4/25/2025,1');
    expect([records[0]?.dayKey, ambiguousDate]).toEqual(['2025-04-03', null]);
  });

  test('refuses a file that uses both orders', () => {
    expect(getRefusal('Date,Cigarettes\n25/04/2025,7\n04/26/2025,1')).toEqual({
      code: 'mixedDateOrder',
      value: '25/04/2025',
      otherValue: '04/26/2025',
    });
  });

  test('refuses two-digit years that seem to come first', () => {
    expect(getRefusal('Date,Cigarettes\n25-03-04,7\n25-03-05,1')).toEqual({
      code: 'ambiguousYear',
      value: '25-03-04',
    });
  });

  test('refuses two-digit years that seem to come first across a new year', () => {
    expect(getRefusal('Date,Cigarettes\n25-12-31,7\n26-01-01,1')?.code).toBe('ambiguousYear');
  });

  test('refuses a single date whose first number is the more probable year', () => {
    expect(getRefusal('Date,Cigarettes\n26-03-01,7')?.code).toBe('ambiguousYear');
  });

  test('reads two-digit years that come last across a new year', () => {
    const text = 'Date,Cigarettes\n31-12-25,7\n01-01-26,1';
    expect(getDailyCounts(text)).toEqual({ '2025-12-31': 7, '2026-01-01': 1 });
  });

  test.each([
    ['en-US', 'monthFirst'],
    ['en-GB', 'dayFirst'],
    ['fr-FR', 'dayFirst'],
    ['fr-CA', 'dayFirst'],
  ])('the order of locale %s is %s', (languageTag, dateOrder) => {
    expect(getLocaleDateOrder(languageTag)).toBe(dateOrder);
  });
});

test.each([
  ['an AM/PM column', 'Date,Time,AM/PM\n2025-05-12,9:30,PM'],
  ['a time zone column', 'Date,Time,Time zone\n2025-05-12,19:30,UTC'],
  ['a time zone column beside a timestamp', 'Timestamp,Timezone\n2025-05-12 15:30,-04:00'],
])('a time is completed by %s', (_, text) => {
  expect(parseText(text).records).toMatchObject([{ timestamp: Date.parse('2025-05-12T19:30Z') }]);
});
