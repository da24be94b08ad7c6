import { getCurrentEtaSec, getPieceEtaSec } from './countdown';
import { PIECE_COUNT } from './limits';
import type { Trip } from './trip';

/** Smaller increases are not displayed, so that a red light does not make the digits flicker. */
const MIN_DISPLAYED_INCREASE_MIN = 2;
// The wedge and the car move in increments, because each move is a render.
const MAX_INCREMENTS_PER_PIECE = 10;
const MIN_INCREMENT_SEC = 6;

/** Brings the pieces, the car, the minutes and the wedge up to date with the countdown. */
export function updateProgress(trip: Trip): Trip {
  return { ...trip, ...computePieces(trip), ...computeClockFace(trip) };
}

/** Keeps the revealed pieces and spreads the others over `etaSec`. */
export function rebaseProgress(trip: Trip, etaSec: number): Trip {
  const hiddenPieceCount = PIECE_COUNT - trip.stepsRevealed;
  const rebasedTrip: Trip = {
    ...trip,
    initialEtaSec: Math.max(1, Math.ceil((etaSec * PIECE_COUNT) / hiddenPieceCount)),
    currentEtaMs: etaSec * 1000,
    priorCountdownMs: null,
    heldUntilMs: null,
  };
  return {
    ...rebasedTrip,
    displayedMinutes: computeMinutes(rebasedTrip),
    remainingFraction: computeRemainingFraction(rebasedTrip),
  };
}

function computePieces(trip: Trip): Pick<Trip, 'stepsRevealed' | 'nextPieceFraction'> {
  const incrementsPerPiece = getIncrementsPerPiece(trip);
  const totalIncrementCount = PIECE_COUNT * incrementsPerPiece;
  const elapsedSec = trip.initialEtaSec - getPieceEtaSec(trip);
  // Multiplying first keeps the arithmetic exact. The last increment is left for the arrival.
  const incrementCount = Math.min(
    Math.floor((elapsedSec * totalIncrementCount) / trip.initialEtaSec),
    totalIncrementCount - 1,
  );
  const stepsRevealed = Math.floor(incrementCount / incrementsPerPiece);
  const nextPieceFraction = (incrementCount % incrementsPerPiece) / incrementsPerPiece;
  const isAhead = stepsRevealed + nextPieceFraction > trip.stepsRevealed + trip.nextPieceFraction;
  return isAhead
    ? { stepsRevealed, nextPieceFraction }
    : { stepsRevealed: trip.stepsRevealed, nextPieceFraction: trip.nextPieceFraction };
}

function computeClockFace(trip: Trip): Pick<Trip, 'displayedMinutes' | 'remainingFraction'> {
  const minutes = computeMinutes(trip);
  const remainingFraction = computeRemainingFraction(trip);
  if (minutes >= trip.displayedMinutes + MIN_DISPLAYED_INCREASE_MIN) {
    return { displayedMinutes: minutes, remainingFraction };
  }
  return {
    displayedMinutes: Math.min(minutes, trip.displayedMinutes),
    remainingFraction: Math.min(remainingFraction, trip.remainingFraction),
  };
}

function computeMinutes(trip: Trip): number {
  return Math.max(1, Math.ceil(getCurrentEtaSec(trip) / 60));
}

function computeRemainingFraction(trip: Trip): number {
  const totalIncrementCount = PIECE_COUNT * getIncrementsPerPiece(trip);
  const incrementCount = Math.ceil(
    (getCurrentEtaSec(trip) * totalIncrementCount) / trip.initialEtaSec,
  );
  return Math.min(1, Math.max(1, incrementCount) / totalIncrementCount);
}

function getIncrementsPerPiece(trip: Trip): number {
  const incrementCount = Math.floor(trip.initialEtaSec / PIECE_COUNT / MIN_INCREMENT_SEC);
  return Math.min(MAX_INCREMENTS_PER_PIECE, Math.max(1, incrementCount));
}
