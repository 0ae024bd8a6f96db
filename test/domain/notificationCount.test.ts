import { countActiveFamilies } from '../../src/domain/notificationCount';

const notificationSettings = [{ enabled: true }, { enabled: false }, { enabled: true }];

test.each([
  { isPermitted: true, areNotificationsOff: false, expectedCount: 2 },
  { isPermitted: true, areNotificationsOff: true, expectedCount: 0 },
  { isPermitted: false, areNotificationsOff: false, expectedCount: 0 },
])(
  'counts $expectedCount for isPermitted $isPermitted and areNotificationsOff $areNotificationsOff',
  ({ isPermitted, areNotificationsOff, expectedCount }) => {
    const preferences = { settings: { areNotificationsOff }, notificationSettings };
    expect(countActiveFamilies(preferences, isPermitted)).toBe(expectedCount);
  },
);
