import type { NotificationFamily, NotificationSetting } from '../../src/domain/model';
import {
  planNotifications,
  planOnboardingReminder,
  type ScheduleInput,
} from '../../src/domain/notificationSchedule';
import { buildCounts, buildPlan } from '../support/summaryContext';

/** Ends on 2027-02-26. Its quota is 13 or 14 in the week before `NOW`. */
const PLAN = buildPlan('2027-01-01');
const NOW = Date.parse('2027-01-26T10:00:00+01:00');

function createSetting(
  family: NotificationFamily,
  overrides: Partial<NotificationSetting> = {},
): NotificationSetting {
  return {
    family,
    enabled: true,
    time: '15:00',
    frequency: 'daily',
    recurrenceStartDay: '2027-01-26',
    scheduledIds: [],
    ...overrides,
  };
}

function planSchedule(settings: NotificationSetting[], overrides: Partial<ScheduleInput> = {}) {
  return planNotifications({
    notificationSettings: settings,
    areNotificationsOff: false,
    plans: [PLAN],
    pauses: [],
    savingsPeriods: [],
    dayCounts: [],
    now: NOW,
    timeZone: 'Europe/Paris',
    ...overrides,
  });
}

function listDeliveryDays(setting: NotificationSetting, overrides?: Partial<ScheduleInput>) {
  return planSchedule([setting], overrides).map(({ deliveryDay }) => deliveryDay);
}

describe('the pending set', () => {
  const dailySettings = [
    createSetting('setup'),
    createSetting('feedback'),
    createSetting('encouragement', { time: '09:00' }),
  ];

  test('shares 30 notifications between three daily families', () => {
    const families = planSchedule(dailySettings).map(({ family }) => family);
    expect(families).toHaveLength(30);
    expect(families.filter((family) => family === 'setup')).toHaveLength(3);
    expect(families.filter((family) => family === 'feedback')).toHaveLength(14);
    expect(families.filter((family) => family === 'encouragement')).toHaveLength(13);
  });

  test('is empty with "All off"', () => {
    expect(planSchedule(dailySettings, { areNotificationsOff: true })).toEqual([]);
  });

  test('has nothing from a disabled family', () => {
    expect(planSchedule([createSetting('feedback', { enabled: false })])).toEqual([]);
  });

  test('keeps the days of "every 2 days" when planned a day later', () => {
    const setting = createSetting('encouragement', { frequency: 'every2days' });
    const days = listDeliveryDays(setting, { now: Date.parse('2027-01-27T10:00:00+01:00') });
    expect(days.slice(0, 2)).toEqual(['2027-01-28', '2027-01-30']);
  });

  test('delivers at 15:00 in the current time zone', () => {
    const [first] = planSchedule([createSetting('feedback')], { timeZone: 'America/Toronto' });
    expect(first?.deliverAt).toBe(Date.parse('2027-01-26T15:00:00-05:00'));
  });
});

describe('setup reminders', () => {
  const setting = createSetting('setup', { frequency: 'weekly' });

  test('start on the day that the plan ends', () => {
    expect(listDeliveryDays(setting)).toEqual(['2027-02-26', '2027-03-05', '2027-03-12']);
  });

  test('move with a pause of the plan', () => {
    const pauses = [{ startDay: '2027-01-20', dayCount: 7 }];
    expect(listDeliveryDays(setting, { pauses })[0]).toBe('2027-03-05');
  });

  test('start on the day of enabling when the plan has already ended', () => {
    const plans = [{ ...PLAN, lengthDays: 14 }];
    expect(listDeliveryDays(setting, { plans })[0]).toBe('2027-01-26');
  });

  test('stop once the user keeps the target', () => {
    const plans = [{ ...PLAN, lengthDays: 14, isTargetKept: true }];
    expect(listDeliveryDays(setting, { plans })).toEqual([]);
  });

  test('are delivered tomorrow after "Remind me later"', () => {
    expect(planOnboardingReminder({ now: NOW, timeZone: 'Europe/Paris' })).toMatchObject({
      reason: 'onboardingUnfinished',
      deliverAt: Date.parse('2027-01-27T10:00:00+01:00'),
    });
  });
});

describe('feedback', () => {
  const settings = [createSetting('feedback')];

  test('counts the cravings of the seven days that end on the delivery day', () => {
    const dayCounts = [
      buildCounts('2027-01-20', 0, { resistedCount: 2 }),
      buildCounts('2027-01-26', 0, { resistedCount: 1 }),
    ];
    expect(planSchedule(settings, { dayCounts }).slice(0, 8)).toMatchObject(
      [3, 1, 1, 1, 1, 1, 1, 0].map((resistedCount) => ({ resistedCount })),
    );
  });

  test('counts a day within quota only when it is logged and over by the delivery', () => {
    const dayCounts = [
      buildCounts('2027-01-24', 5),
      buildCounts('2027-01-25', 19),
      buildCounts('2027-01-26', 5),
    ];
    expect(planSchedule(settings, { dayCounts }).slice(0, 2)).toMatchObject([
      { withinQuotaDayCount: 1 },
      { withinQuotaDayCount: 2 },
    ]);
  });
});

describe('encouragement', () => {
  test('keeps the message of a day across reschedules', () => {
    const settings = [createSetting('encouragement')];
    const dayLater = { now: Date.parse('2027-01-27T10:00:00+01:00') };
    expect(planSchedule(settings, dayLater)[0]).toEqual(planSchedule(settings)[1]);
  });

  test.each(['daily', 'every2days', 'weekly'] as const)(
    'has consecutive sequence numbers at frequency %s',
    (frequency) => {
      const sequenceNumbers = planSchedule([createSetting('encouragement', { frequency })]).flatMap(
        (item) => (item.family === 'encouragement' ? [item.sequenceNumber] : []),
      );
      expect(new Set(sequenceNumbers).size).toBe(30);
      expect(Math.max(...sequenceNumbers) - Math.min(...sequenceNumbers)).toBe(29);
    },
  );
});
