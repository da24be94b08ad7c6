import { MAX_TIMER_MIN, MIN_TIMER_MIN } from './trip/limits';

/** Null unless `text` is an integer from `MIN_TIMER_MIN` to `MAX_TIMER_MIN`. */
export function parseTimerMinutes(text: string): number | null {
  if (!/^\s*\d+\s*$/.test(text)) return null;
  const minutes = Number(text);
  return minutes >= MIN_TIMER_MIN && minutes <= MAX_TIMER_MIN ? minutes : null;
}

/** The next round number of minutes in `direction`. Steps are larger above one hour. */
export function stepTimerMinutes(minutes: number, direction: 1 | -1): number {
  const stepMin = minutes + direction > 60 ? 15 : 5;
  const round = direction === 1 ? Math.floor : Math.ceil;
  const steppedMin = (round(minutes / stepMin) + direction) * stepMin;
  return Math.min(MAX_TIMER_MIN, Math.max(MIN_TIMER_MIN, steppedMin));
}
