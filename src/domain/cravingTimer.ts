/** The craving timer. It derives from an end timestamp, so time in the background counts. */
import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { clampToRange } from './limits';

const TIMER_DURATION_SEC = 120;
const INHALE_SEC = 4;
const EXHALE_SEC = 6;
const CYCLE_SEC = INHALE_SEC + EXHALE_SEC;

export function getTimerEnd(startedAt: number): number {
  return startedAt + TIMER_DURATION_SEC * millisecondsInSecond;
}

/** Rounds up, so that 0 means that the timer has ended. */
export function getRemainingSec(endAt: number, now: number): number {
  const remainingSec = Math.ceil((endAt - now) / millisecondsInSecond);
  return clampToRange(remainingSec, { min: 0, max: TIMER_DURATION_SEC });
}

export function getElapsedSec(endAt: number, now: number): number {
  return TIMER_DURATION_SEC - getRemainingSec(endAt, now);
}

export function getBreathPhase(endAt: number, now: number): 'inhale' | 'exhale' {
  return getElapsedSec(endAt, now) % CYCLE_SEC < INHALE_SEC ? 'inhale' : 'exhale';
}

/** From 0, fully exhaled, to 1, fully inhaled, with a sine ease. It runs on the UI thread. */
export function getBreathExpansion(endAt: number, now: number): number {
  'worklet';
  const elapsedSec = Math.max(0, TIMER_DURATION_SEC - (endAt - now) / millisecondsInSecond);
  const cycleSec = elapsedSec % CYCLE_SEC;
  const progress =
    cycleSec < INHALE_SEC ? cycleSec / INHALE_SEC : (CYCLE_SEC - cycleSec) / EXHALE_SEC;
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

/** `m:ss`. */
export function formatDuration(durationSec: number): string {
  const seconds = String(durationSec % secondsInMinute).padStart(2, '0');
  return `${Math.floor(durationSec / secondsInMinute)}:${seconds}`;
}
