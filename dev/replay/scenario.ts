import { coordinatesSchema } from '@child-travel-time/contract/coordinates';
import { z } from 'zod';
import { MAX_TIMER_MIN, MIN_TIMER_MIN } from '../../src/domain/trip/limits';

const MAX_DURATION_SEC = 48 * 3600;

const atSec = z.int().nonnegative();

const routeResponseSchema = z
  .strictObject({
    atSec,
    type: z.literal('routeResponse'),
    etaSec: z.number().optional(),
    httpStatus: z.int().min(400).max(599).optional(),
    retryAfterSec: z.int().nonnegative().optional(),
    isTimedOut: z.literal(true).optional(),
    delaySec: z.number().nonnegative().optional(),
  })
  .refine(
    ({ etaSec, httpStatus, isTimedOut }) =>
      [etaSec, httpStatus, isTimedOut].filter((value) => value !== undefined).length === 1,
    'Expected exactly one of etaSec, httpStatus and isTimedOut',
  );

const parentActionSchema = z.discriminatedUnion('action', [
  z.strictObject({
    atSec,
    type: z.literal('parentAction'),
    action: z.enum(['pause', 'resume', 'end', 'confirmArrival']),
  }),
  z.strictObject({
    atSec,
    type: z.literal('parentAction'),
    action: z.literal('changeDestination'),
    destination: coordinatesSchema,
  }),
]);

const eventSchema = z.discriminatedUnion('type', [
  z.strictObject({
    atSec,
    type: z.literal('position'),
    ...coordinatesSchema.shape,
    accuracyM: z.number().optional(),
    speedMps: z.number().optional(),
  }),
  z.strictObject({ atSec, type: z.literal('positionLost') }),
  routeResponseSchema,
  z.strictObject({ atSec, type: z.literal('connectivity'), isOnline: z.boolean() }),
  z.strictObject({
    atSec,
    type: z.literal('appState'),
    state: z.enum(['active', 'inactive', 'background']),
  }),
  z.strictObject({ atSec, type: z.literal('restart') }),
  z.strictObject({ atSec, type: z.literal('clockChange'), offsetSec: z.int32() }),
  parentActionSchema,
]);

export const scenarioSchema = z.strictObject({
  trip: z.discriminatedUnion('mode', [
    z.strictObject({ mode: z.literal('location'), destination: coordinatesSchema }),
    z.strictObject({
      mode: z.literal('timer'),
      durationMin: z.number().min(MIN_TIMER_MIN).max(MAX_TIMER_MIN),
    }),
  ]),
  durationSec: z.int().nonnegative().max(MAX_DURATION_SEC),
  events: z.array(eventSchema).default([]),
});

type OmitTime<Event> = Event extends unknown ? Omit<Event, 'atSec'> : never;

export type Scenario = z.infer<typeof scenarioSchema>;
export type ReplayEvent = OmitTime<z.infer<typeof eventSchema>>;
export type ScriptedResponse = Omit<z.infer<typeof routeResponseSchema>, 'atSec' | 'type'>;
