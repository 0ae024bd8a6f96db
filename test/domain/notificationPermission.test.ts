import { isPermissionBlocked } from '../../src/domain/notificationPermission';

it.each([
  ['never requested', { isGranted: false, canAskAgain: true }, false, false],
  ['refused once on Android', { isGranted: false, canAskAgain: true }, true, true],
  ['refused in the system settings', { isGranted: false, canAskAgain: false }, false, true],
  ['granted', { isGranted: true, canAskAgain: false }, true, false],
])('classifies a permission that was %s', (_, permission, hasRequestedPermission, expected) => {
  expect(isPermissionBlocked(permission, hasRequestedPermission)).toBe(expected);
});
