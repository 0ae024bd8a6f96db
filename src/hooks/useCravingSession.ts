import { useEffect, useState } from 'react';
import { getElapsedSec, getTimerEnd } from '../domain/cravingTimer';
import { useAppStore } from './useAppStore';

interface CravingSession {
  startedAt: number;
  /** Null while the timer is stopped. */
  endAt: number | null;
  /** The total time of the stopped runs of the timer. */
  durationSec: number;
}

/** One craving, in memory only. The timer starts at once and keeps the screen awake while it runs. */
export function useCravingSession() {
  const { device } = useAppStore().services;
  const [session, setSession] = useState((): CravingSession => {
    const startedAt = Date.now();
    return { startedAt, endAt: getTimerEnd(startedAt), durationSec: 0 };
  });
  const { endAt, durationSec } = session;
  useEffect(() => (endAt === null ? undefined : device.keepScreenAwake()), [device, endAt]);

  return {
    ...session,
    stopTimer: () => {
      const elapsedSec = endAt === null ? 0 : getElapsedSec(endAt, Date.now());
      setSession({ ...session, endAt: null, durationSec: durationSec + elapsedSec });
    },
    restartTimer: () => setSession({ ...session, endAt: getTimerEnd(Date.now()) }),
  };
}
