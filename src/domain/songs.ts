const SONG_DURATION_MIN = 3;

/** The remaining time in a child's unit. At least 1, because a trip in progress has time left. */
export function countSongs(minutes: number): number {
  return Math.max(1, Math.round(minutes / SONG_DURATION_MIN));
}
