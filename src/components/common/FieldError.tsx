import { useEffect } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from './AppText';

/** The inline error of a field, announced when it appears. */
export function FieldError({ message }: { message: string | undefined }) {
  const { device } = useAppStore().services;
  useEffect(() => {
    if (message !== undefined) {
      device.announceText(message);
    }
  }, [device, message]);

  return message === undefined ? null : (
    <AppText role="alert" preset="captionStrong" color="danger">
      {message}
    </AppText>
  );
}
