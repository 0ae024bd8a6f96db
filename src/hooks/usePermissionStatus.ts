import { useEffect, useState } from 'react';
import { getPermissionStatus, type PermissionStatus } from '../domain/notificationPermission';
import { handleActionError } from '../store/toastActions';
import { useAppState, useAppStore } from './useAppStore';

/** The notification permission, read again on each return to the foreground. Null at first. */
export function usePermissionStatus(): PermissionStatus | null {
  const store = useAppStore();
  const hasRequestedPermission = useAppState(({ settings }) => settings.hasRequestedPermission);
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const { scheduler, device } = store.services;
    let isStale = false;
    function readPermission(): void {
      scheduler.getPermission().then(
        (permission) => {
          if (!isStale) {
            setStatus(getPermissionStatus(permission, hasRequestedPermission));
          }
        },
        (error: unknown) => handleActionError(store, error),
      );
    }
    readPermission();
    const removeListener = device.addForegroundListener(readPermission);
    return () => {
      isStale = true;
      removeListener();
    };
  }, [store, hasRequestedPermission]);

  return status;
}
