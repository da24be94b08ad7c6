export const PIECE_COUNT = 10;
export const MIN_TIMER_MIN = 5;
export const MAX_TIMER_MIN = 600;
/** A first estimate below this gets the "Too close for a puzzle" warning. */
export const MIN_PUZZLE_ETA_SEC = 120;
