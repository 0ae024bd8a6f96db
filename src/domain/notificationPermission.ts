export interface NotificationPermission {
  isGranted: boolean;
  /** False once the system no longer shows its prompt. */
  canAskAgain: boolean;
}

/** `blocked` means that the user has to go to the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'blocked';

/** Android 13 reports a permission that was never requested exactly like one refused once. */
export function getPermissionStatus(
  { isGranted, canAskAgain }: NotificationPermission,
  hasRequestedPermission: boolean,
): PermissionStatus {
  if (isGranted) {
    return 'granted';
  }
  return hasRequestedPermission || !canAskAgain ? 'blocked' : 'undetermined';
}
