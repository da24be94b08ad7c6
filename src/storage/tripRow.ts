import { latitudeSchema, longitudeSchema } from '@child-travel-time/contract/coordinates';
import { z } from 'zod';
import { REWARD_CARD_IDS } from '../domain/rewardCards';
import { getCurrentEtaSec } from '../domain/trip/countdown';
import { PIECE_COUNT } from '../domain/trip/limits';
import { isOpen, type StoredTrip } from '../domain/trip/trip';
import type { SqlValue } from '../services';

const timestampSchema = z.iso.datetime().transform((timestamp) => Date.parse(timestamp));
const flagSchema = z.literal([0, 1]).transform(Boolean);
const fractionSchema = z.number().min(0).max(1);
const countSchema = z.int().nonnegative();

const columnsSchema = z.object({
  id: z.string(),
  mode: z.enum(['location', 'timer']),
  state: z.enum(['active', 'paused', 'arrived', 'ended']),
  placeId: z.string().nullable(),
  destinationLat: latitudeSchema.nullable(),
  destinationLon: longitudeSchema.nullable(),
  startedAt: timestampSchema,
  arrivedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
  initialEtaSec: z.int().positive(),
  currentEtaSec: countSchema,
  priorCountdownSec: countSchema.nullable(),
  lastEtaAt: timestampSchema,
  isRough: flagSchema,
  backOffUntil: timestampSchema.nullable(),
  hasReportedRefusal: flagSchema,
  hasHadAccurateFix: flagSchema,
  routeOffsetM: z.number().nonnegative(),
  stepsRevealed: countSchema.max(PIECE_COUNT),
  nextPieceFraction: fractionSchema,
  remainingFraction: fractionSchema,
  displayedMinutes: countSchema,
  heldUntil: timestampSchema.nullable(),
  isOfflineIconVisible: flagSchema,
  isNightMode: flagSchema,
  progressVoiceAt: timestampSchema.nullable(),
  hasQueuedAlmostThere: flagSchema,
  rewardCardId: z.enum(REWARD_CARD_IDS).nullable(),
  isCardFlipped: flagSchema,
});

type TripColumn = keyof typeof columnsSchema.shape;

export const TRIP_COLUMNS = columnsSchema.keyof().options;

/** Parses a row of `trips`. The times of the result are wall-clock times. */
export const tripRowSchema = columnsSchema
  .refine((row) => !isOpen(row) || row.stepsRevealed < PIECE_COUNT, { path: ['stepsRevealed'] })
  .transform(
    ({
      destinationLat: lat,
      destinationLon: lon,
      startedAt,
      arrivedAt,
      updatedAt,
      currentEtaSec,
      priorCountdownSec,
      lastEtaAt,
      backOffUntil,
      heldUntil,
      progressVoiceAt,
      ...unchangedFields
    }): Omit<StoredTrip, 'route'> => ({
      ...unchangedFields,
      destination: lat === null || lon === null ? null : { lat, lon },
      startedAtMs: startedAt,
      arrivedAtMs: arrivedAt,
      updatedAtMs: updatedAt,
      currentEtaMs: currentEtaSec * 1000,
      priorCountdownMs: priorCountdownSec === null ? null : priorCountdownSec * 1000,
      lastEtaAtMs: lastEtaAt,
      backOffUntilMs: backOffUntil,
      heldUntilMs: heldUntil,
      progressVoiceAtMs: progressVoiceAt,
    }),
  );

/** `wallOffsetMs` is the wall clock minus the trip clock, whose readings end with the process. */
export function formatTripRow(
  trip: StoredTrip,
  wallOffsetMs: number,
): Record<TripColumn, SqlValue> {
  function formatTime(timeMs: number | null): string | null {
    return timeMs === null ? null : new Date(timeMs + wallOffsetMs).toISOString();
  }

  return {
    id: trip.id,
    mode: trip.mode,
    state: trip.state,
    placeId: trip.placeId,
    destinationLat: trip.destination?.lat ?? null,
    destinationLon: trip.destination?.lon ?? null,
    startedAt: formatTime(trip.startedAtMs),
    arrivedAt: formatTime(trip.arrivedAtMs),
    updatedAt: formatTime(trip.updatedAtMs),
    initialEtaSec: trip.initialEtaSec,
    currentEtaSec: getCurrentEtaSec(trip),
    priorCountdownSec:
      trip.priorCountdownMs === null ? null : Math.ceil(trip.priorCountdownMs / 1000),
    lastEtaAt: formatTime(trip.lastEtaAtMs),
    isRough: Number(trip.isRough),
    backOffUntil: formatTime(trip.backOffUntilMs),
    hasReportedRefusal: Number(trip.hasReportedRefusal),
    hasHadAccurateFix: Number(trip.hasHadAccurateFix),
    routeOffsetM: trip.routeOffsetM,
    stepsRevealed: trip.stepsRevealed,
    nextPieceFraction: trip.nextPieceFraction,
    remainingFraction: trip.remainingFraction,
    displayedMinutes: trip.displayedMinutes,
    heldUntil: formatTime(trip.heldUntilMs),
    isOfflineIconVisible: Number(trip.isOfflineIconVisible),
    isNightMode: Number(trip.isNightMode),
    progressVoiceAt: formatTime(trip.progressVoiceAtMs),
    hasQueuedAlmostThere: Number(trip.hasQueuedAlmostThere),
    rewardCardId: trip.rewardCardId,
    isCardFlipped: Number(trip.isCardFlipped),
  };
}
