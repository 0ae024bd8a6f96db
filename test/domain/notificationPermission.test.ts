import { getPermissionStatus } from '../../src/domain/notificationPermission';

test.each([
  ['never requested', { isGranted: false, canAskAgain: true }, false, 'undetermined'],
  ['refused once on Android', { isGranted: false, canAskAgain: true }, true, 'blocked'],
  ['refused in the system settings', { isGranted: false, canAskAgain: false }, false, 'blocked'],
  ['granted', { isGranted: true, canAskAgain: false }, true, 'granted'],
])('classifies a permission that was %s', (_, permission, hasRequestedPermission, expected) => {
  expect(getPermissionStatus(permission, hasRequestedPermission)).toBe(expected);
});
