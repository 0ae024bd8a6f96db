import type { NotificationSetting } from '../../src/domain/model';
import {
  applySettingChange,
  getNextDeliveryDay,
  listOccurrences,
} from '../../src/domain/notificationRecurrence';

const TEN_O_CLOCK = { now: Date.parse('2027-01-26T10:00:00+01:00'), timeZone: 'Europe/Paris' };
const WEEKLY_SETTING: NotificationSetting = {
  family: 'feedback',
  enabled: true,
  time: '09:00',
  frequency: 'weekly',
  recurrenceStartDay: '2027-01-03',
  scheduledIds: [],
};

describe('getNextDeliveryDay', () => {
  test.each([
    ['09:00', '2027-01-27'],
    ['10:00', '2027-01-27'],
    ['10:01', '2027-01-26'],
  ])('at 10:00, delivers %s on %s', (time, expectedDay) => {
    expect(getNextDeliveryDay(time, TEN_O_CLOCK)).toBe(expectedDay);
  });

  test('skips a time less than a minute ahead, across midnight too', () => {
    const now = Date.parse('2027-01-26T23:59:30+01:00');
    expect(getNextDeliveryDay('00:00', { ...TEN_O_CLOCK, now })).toBe('2027-01-28');
  });
});

describe('listOccurrences', () => {
  function listDailyInstants(fromDay: string, timeZone: string) {
    return listOccurrences(
      { time: '02:30', frequency: 'daily', recurrenceStartDay: '2026-01-01' },
      { fromDay, count: 3, timeZone },
    ).map(({ deliverAt }) => new Date(deliverAt).toISOString());
  }

  test('has one occurrence on a day that skips its time', () => {
    expect(listDailyInstants('2026-10-03', 'Australia/Sydney')).toEqual([
      '2026-10-02T16:30:00.000Z',
      '2026-10-03T16:30:00.000Z',
      '2026-10-04T15:30:00.000Z',
    ]);
  });

  test('has one occurrence on a day that repeats its time', () => {
    expect(listDailyInstants('2026-10-24', 'Europe/Paris')).toEqual([
      '2026-10-24T00:30:00.000Z',
      '2026-10-25T00:30:00.000Z',
      '2026-10-26T01:30:00.000Z',
    ]);
  });

  test.each(['2027-01-03', '2027-06-06'])('keeps the weekday of %s', (recurrenceStartDay) => {
    const occurrences = listOccurrences(
      { time: '09:00', frequency: 'weekly', recurrenceStartDay },
      { fromDay: '2027-01-26', count: 2, timeZone: 'Europe/Paris' },
    );
    expect(occurrences.map(({ deliveryDay }) => deliveryDay)).toEqual(['2027-01-31', '2027-02-07']);
  });
});

describe('applySettingChange', () => {
  test('starts tomorrow when enabled at 10:00 for 09:00', () => {
    const disabledSetting = { ...WEEKLY_SETTING, enabled: false };
    expect(applySettingChange(disabledSetting, { enabled: true }, TEN_O_CLOCK)).toMatchObject({
      recurrenceStartDay: '2027-01-27',
    });
  });

  test('restarts when the frequency changes', () => {
    expect(
      applySettingChange(WEEKLY_SETTING, { frequency: 'every2days' }, TEN_O_CLOCK),
    ).toMatchObject({ recurrenceStartDay: '2027-01-27' });
  });

  test('does not restart when the same frequency is chosen again', () => {
    expect(applySettingChange(WEEKLY_SETTING, { frequency: 'weekly' }, TEN_O_CLOCK)).toEqual(
      WEEKLY_SETTING,
    );
  });

  test('keeps the frequency and the days when the time changes', () => {
    expect(applySettingChange(WEEKLY_SETTING, { time: '15:00' }, TEN_O_CLOCK)).toEqual({
      ...WEEKLY_SETTING,
      time: '15:00',
    });
  });
});
