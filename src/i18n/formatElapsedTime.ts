import { secondsInMinute } from 'date-fns/constants';

/** "1 min 10 s", which cannot be taken for a time of day. The symbols are the same in French. */
export function formatElapsedTime(durationSec: number): string {
  const minutes = Math.floor(durationSec / secondsInMinute);
  const seconds = durationSec % secondsInMinute;
  const parts = [
    minutes > 0 && `${minutes}\u00a0min`,
    (seconds > 0 || minutes === 0) && `${seconds}\u00a0s`,
  ];
  return parts.filter(Boolean).join(' ');
}
