import { useEffect } from 'react';
import { useAppStore } from './useAppStore';

/** Sends `text` to the screen reader on mount and on each change, unless it is undefined. */
export function useAnnouncement(text: string | undefined): void {
  const { device } = useAppStore().services;
  useEffect(() => {
    if (text !== undefined) {
      device.announceText(text);
    }
  }, [device, text]);
}
