export interface NotificationPermission {
  isGranted: boolean;
  /** False once the system no longer shows its prompt. */
  canAskAgain: boolean;
}

/**
 * True when only the system settings can grant the permission. Android 13 reports a permission
 * that was never requested exactly like one that was refused once, hence `hasRequestedPermission`.
 */
export function isPermissionBlocked(
  { isGranted, canAskAgain }: NotificationPermission,
  hasRequestedPermission: boolean,
): boolean {
  return !isGranted && (hasRequestedPermission || !canAskAgain);
}
