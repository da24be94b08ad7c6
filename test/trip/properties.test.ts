import * as fc from 'fast-check';
import type { ReplayEvent } from '../../dev/replay/scenario';
import type { TripView } from '../../src/trip/tripTypes';
import {
  BACKGROUND,
  changeDestination,
  CONFIRM_ARRIVAL,
  DESTINATION,
  END,
  FOREGROUND,
  getPoint,
  moveTo,
  OFFLINE,
  ONLINE,
  PAUSE,
  POSITION_LOST,
  respondWith,
  RESTART,
  RESUME,
  startLocationTrip,
  type TripHarness,
} from './tripHarness';

const RUN_OPTIONS = { seed: 20_270_612, numRuns: 20 };

type Step = (trip: TripHarness) => unknown;

/** Names a step, so that a counterexample prints readably. */
function createStep(name: string, step: Step): Step {
  return Object.assign(step, { [fc.toStringMethod]: () => name });
}

function mapToStep<Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  run: (trip: TripHarness, value: Value) => unknown,
): fc.Arbitrary<Step> {
  return values.map((value) =>
    createStep(`${name}(${JSON.stringify(value)})`, (trip) => run(trip, value)),
  );
}

const events: fc.Arbitrary<ReplayEvent> = fc.oneof(
  fc.constantFrom(OFFLINE, ONLINE, BACKGROUND, FOREGROUND, POSITION_LOST, RESTART, PAUSE, RESUME),
  fc
    .tuple(
      fc.constantFrom(0, 140, 900, 5000, 20_000),
      fc.constantFrom(5, 2000, -1),
      fc.constantFrom(0, 30),
    )
    .map(([southM, accuracyM, speedMps]) => moveTo(southM, { accuracyM, speedMps })),
  fc.record({ etaSec: fc.integer({ min: -10, max: 3000 }), delaySec: fc.nat(10) }).map(respondWith),
  fc.constantFrom(401, 422, 429, 503).map((httpStatus) => respondWith({ httpStatus })),
  fc
    .integer({ min: -7200, max: 7200 })
    .map((offsetSec) => ({ type: 'clockChange' as const, offsetSec })),
  fc.constantFrom(
    END,
    CONFIRM_ARRIVAL,
    changeDestination(getPoint(5000)),
    RESTART,
    FOREGROUND,
    RESUME,
  ),
);

const steps = fc.array(
  fc.oneof(
    {
      weight: 10,
      arbitrary: mapToStep('event', events, (trip, event) => trip.advanceSecond([event])),
    },
    { weight: 4, arbitrary: mapToStep('wait', fc.nat(70), (trip, sec) => trip.advanceTime(sec)) },
    mapToStep('leave', fc.nat(900), (trip, sec) => trip.leaveApp(sec)),
    mapToStep('relaunch', fc.nat(900), (trip, sec) => trip.relaunchApp(sec)),
    mapToStep('extend', fc.constantFrom(5, 15), (trip, min) =>
      trip.getController().extendTimer(min),
    ),
    mapToStep('startTimer', fc.integer({ min: 5, max: 20 }), (trip, min) =>
      trip.getController().startTimerTrip(min, null),
    ),
    mapToStep('startLocation', fc.constant(DESTINATION), (trip, destination) =>
      trip.startTrip({ mode: 'location', destination }, []),
    ),
  ),
  { minLength: 20, maxLength: 50 },
);

/** Checks `assertInvariant` after each step of random sequences that begin on a location trip. */
function checkInvariant(
  assertInvariant: (trip: TripHarness, previousView: TripView | null) => void,
): Promise<void> {
  const property = fc.asyncProperty(steps, async (sequence) => {
    const trip = await startLocationTrip(1200);
    for (const step of sequence) {
      const previousView = trip.getController().getSnapshot();
      await step(trip);
      assertInvariant(trip, previousView);
    }
  });
  return fc.assert(property, RUN_OPTIONS);
}

test('the pieces of a trip never decrease', () =>
  checkInvariant((trip, previousView) => {
    const view = trip.getController().getSnapshot();
    if (!view || view.id !== previousView?.id) return;
    expect(view.stepsRevealed).toBeGreaterThanOrEqual(previousView.stepsRevealed);
  }));

test('a trip has ten pieces if and only if it has arrived', () =>
  checkInvariant((trip) => {
    for (const row of trip.listTripRows()) {
      expect(row.stepsRevealed === 10).toBe(row.state === 'arrived');
    }
  }));

test('each arrived trip has exactly one card, and no other trip has any', () =>
  checkInvariant((trip) => {
    const arrivedRows = trip.listTripRows().filter((row) => row.state === 'arrived');
    expect(trip.listCards().map((card) => card.tripId)).toEqual(
      arrivedRows.map((row) => row.id).reverse(),
    );
  }));

test('at most one trip is open, and it is the one on screen', () =>
  checkInvariant((trip) => {
    const view = trip.getController().getSnapshot();
    const openRows = trip
      .listTripRows()
      .filter((row) => row.state === 'active' || row.state === 'paused');
    expect(openRows.map((row) => row.id)).toEqual(
      view && view.state !== 'arrived' ? [view.id] : [],
    );
  }));

test('no time is negative or NaN', () =>
  checkInvariant((trip) => {
    const view = trip.getController().getSnapshot();
    expect(trip.getEtaSec()).toBeGreaterThanOrEqual(0);
    if (!view) return;
    expect(view.displayedMinutes).toBeGreaterThanOrEqual(view.state === 'arrived' ? 0 : 1);
    expect(view.remainingFraction).toBeGreaterThanOrEqual(0);
  }));

test('every write succeeds, and every row that is read back is valid', () =>
  checkInvariant((trip) => {
    expect(trip.logWarning.mock.calls.filter(([message]) => !/refused/.test(message))).toEqual([]);
  }));
