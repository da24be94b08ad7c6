import type { ReplayEvent } from '../../dev/replay/scenario';
import { getCurrentPosition } from '../../src/trip/currentPosition';
import type { TripPlan } from '../../src/trip/tripTypes';
import {
  createTripHarness,
  DESTINATION,
  getPoint,
  moveTo,
  OFFLINE,
  respondWith,
} from './tripHarness';

async function startPlanning(...events: ReplayEvent[]) {
  const trip = await createTripHarness();
  const plans: TripPlan[] = [];
  await trip.applyEvents(...events);
  const cancelPlan = trip
    .getController()
    .planTrip(trip.savePlace(DESTINATION), (plan) => plans.push(plan));
  return { trip, plans, cancelPlan };
}

const ROUGH_PLAN = {
  status: 'ready',
  estimate: { etaSec: 1440, distanceM: 20_000, isRough: true },
};

test('a plan reports each stage up to the routed estimate', async () => {
  const { trip, plans } = await startPlanning(moveTo(20_000), respondWith({ etaSec: 1200 }));
  await trip.advanceTime(1);
  expect(plans).toMatchObject([
    { status: 'locating' },
    { status: 'routing' },
    { status: 'ready', estimate: { etaSec: 1200, isRough: false } },
  ]);
});

test('a plan made offline is rough, and sends no request', async () => {
  const { trip, plans } = await startPlanning(moveTo(20_000), OFFLINE);
  await trip.advanceTime(1);
  expect(plans.at(-1)).toEqual(ROUGH_PLAN);
  expect(trip.requests).toEqual([]);
});

test('a plan is rough once its request and the retry have failed', async () => {
  const { trip, plans } = await startPlanning(moveTo(20_000), respondWith({ httpStatus: 503 }));
  await trip.advanceTime(6);
  expect(plans.at(-1)).toEqual(ROUGH_PLAN);
});

test('a plan reports that there is no road route', async () => {
  const { trip, plans } = await startPlanning(moveTo(20_000), respondWith({ httpStatus: 422 }));
  await trip.advanceTime(1);
  expect(plans.at(-1)).toEqual({ status: 'noRoute' });
});

test('a plan reports no fix after 10 s', async () => {
  const { trip, plans } = await startPlanning();
  await trip.advanceTime(9);
  expect(plans.at(-1)).toEqual({ status: 'locating' });
  await trip.advanceTime(1);
  expect(plans.at(-1)).toEqual({ status: 'noFix' });
});

test('a plan continues when a fix arrives after the timeout', async () => {
  const { trip, plans } = await startPlanning(respondWith({ etaSec: 1200 }));
  await trip.advanceTime(20);
  await trip.advanceSecond([moveTo(20_000)]);
  expect(plans.at(-1)?.status).toBe('ready');
});

test('a cancelled plan reports nothing more and is not retried', async () => {
  const { trip, plans, cancelPlan } = await startPlanning(
    moveTo(20_000),
    respondWith({ httpStatus: 503 }),
  );
  await trip.advanceTime(1);
  cancelPlan();
  await trip.advanceTime(20);
  expect(plans.at(-1)).toEqual({ status: 'routing' });
  expect(trip.requests).toHaveLength(1);
});

test('a plan stops watching the location once it has a fix', async () => {
  const { trip } = await startPlanning(moveTo(20_000));
  await trip.advanceTime(1);
  expect(trip.services.location.getWatcherCount()).toBe(0);
});

test('the current position is the first valid fix', async () => {
  const trip = await createTripHarness();
  const position = getCurrentPosition(trip.services);
  await trip.advanceSecond([moveTo(500, { accuracyM: -1 })]);
  await trip.advanceSecond([moveTo(900, { accuracyM: 20 })]);
  await expect(position).resolves.toMatchObject(getPoint(900));
});

test('the current position is null after 10 s without a fix', async () => {
  const trip = await createTripHarness();
  const position = getCurrentPosition(trip.services);
  await trip.advanceTime(10);
  await expect(position).resolves.toBeNull();
});

test('the location watch ends when the current position times out', async () => {
  const trip = await createTripHarness();
  void getCurrentPosition(trip.services);
  await trip.advanceTime(10);
  expect(trip.services.location.getWatcherCount()).toBe(0);
});
