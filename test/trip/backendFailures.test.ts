import { createHttpPlaceService } from '../../src/adapters/httpPlaceService';
import {
  createTripHarness,
  DESTINATION,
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

afterEach(() => jest.restoreAllMocks());

test('a request that times out after 8 s is retried 5 s later', async () => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(respondWith({ isTimedOut: true }));
  await trip.advanceTime(72);
  expect(trip.requests).toHaveLength(2);
  await trip.advanceTime(1);
  expect(trip.requests).toHaveLength(3);
});

test('a failed request is retried only once', async () => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(respondWith({ httpStatus: 503 }));
  await trip.advanceTime(119);
  expect(trip.requests).toHaveLength(3);
});

test('the offline icon shows only when the retry has failed too', async () => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(respondWith({ httpStatus: 503 }));
  await trip.advanceTime(64);
  expect(trip.getView().isOfflineIconVisible).toBe(false);
  await trip.advanceTime(1);
  expect(trip.getView().isOfflineIconVisible).toBe(true);
});

test('a pause cancels the retry', async () => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(respondWith({ httpStatus: 503 }));
  await trip.advanceTime(61);
  await trip.applyEvents(PAUSE);
  await trip.advanceTime(10);
  expect(trip.requests).toHaveLength(2);
});

test.each([401, 422, 429])('status %d is not retried', async (httpStatus) => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(respondWith({ httpStatus }));
  await trip.advanceTime(119);
  expect(trip.requests).toHaveLength(2);
});

test.each([
  { name: 'malformed JSON', body: '{"trip":' },
  { name: 'a negative time', body: '{"trip":{"summary":{"time":-5,"length":1}}}' },
  { name: 'an HTML page', body: '<html>Log in to the hotel network</html>' },
])('$name is a failed request, and the countdown continues', async ({ body }) => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => new Response(body))
    .mockResolvedValueOnce(Response.json({ trip: { summary: { time: 1200, length: 20 } } }));
  const trip = await createTripHarness(
    createHttpPlaceService({ baseUrl: 'https://backend.test' }).route,
  );
  await trip.startTrip({ mode: 'location', destination: DESTINATION }, [moveTo(20_000)]);
  await trip.advanceTime(70);
  expect(trip.getView().isOfflineIconVisible).toBe(true);
  expect(trip.getEtaSec()).toBe(1130);
});

describe.each([401, 429])('status %d', (httpStatus) => {
  async function startRefusedTrip(retryAfterSec?: number): Promise<TripHarness> {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(respondWith({ httpStatus, retryAfterSec }));
    await trip.advanceTime(60);
    return trip;
  }

  test('is logged', async () => {
    const trip = await startRefusedTrip();
    expect(trip.logWarning.mock.calls).toMatchObject([[expect.any(String), { httpStatus }]]);
  });

  test('switches to the straight-line estimate at once', async () => {
    const trip = await startRefusedTrip();
    expect(trip.getEtaSec()).toBe(1440);
  });

  test('is reported once in a trip', async () => {
    const trip = await startRefusedTrip(60);
    await trip.applyEvents(RESTART);
    await trip.advanceTime(200);
    expect(trip.countNotifications('backendRefused')).toBe(1);
  });

  test.each([
    { retryAfterSec: 40, expectedDelaySec: 40 },
    { retryAfterSec: undefined, expectedDelaySec: 300 },
  ])(
    'with Retry-After $retryAfterSec delays the next request by $expectedDelaySec s',
    async ({ retryAfterSec, expectedDelaySec }) => {
      const trip = await startRefusedTrip(retryAfterSec);
      await trip.advanceTime(expectedDelaySec - 1);
      expect(trip.requests).toHaveLength(2);
      await trip.advanceTime(1);
      expect(trip.requests).toHaveLength(3);
    },
  );

  test('with an excessive Retry-After is still saved', async () => {
    const trip = await startRefusedTrip(1e20);
    expect(trip.countNotifications('saveFailed')).toBe(0);
  });

  test('delays requests across a restart and a pause', async () => {
    const trip = await startRefusedTrip();
    await trip.applyEvents(RESTART, PAUSE, RESUME);
    await trip.advanceTime(299);
    expect(trip.requests).toHaveLength(2);
  });

  test('in Trip Preview is reported', async () => {
    const trip = await startLocationTrip(1200, respondWith({ httpStatus }));
    expect(trip.countNotifications('backendRefused')).toBe(1);
  });

  test('in Trip Preview delays the requests of the trip', async () => {
    const trip = await startLocationTrip(1200, respondWith({ httpStatus }));
    await trip.advanceTime(299);
    expect(trip.requests).toHaveLength(1);
  });
});

describe('the straight-line estimate', () => {
  test('takes over after more than 10 minutes without an estimate', async () => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(OFFLINE);
    await trip.advanceTime(600);
    expect(trip.getEtaSec()).toBe(600);
    await trip.advanceTime(1);
    expect(trip.getEtaSec()).toBe(1440);
  });

  test('leaves the countdown running without a fresh fix', async () => {
    const trip = await startLocationTrip(1200);
    await trip.advanceTime(10);
    await trip.applyEvents(OFFLINE, POSITION_LOST);
    await trip.advanceTime(690);
    expect(trip.getEtaSec()).toBe(500);
  });

  test('gives the minutes but not the pieces when it is shorter than the countdown', async () => {
    const trip = await startLocationTrip(2700, moveTo(5800));
    await trip.applyEvents(OFFLINE);
    await trip.advanceTime(610);
    expect(trip.getView()).toMatchObject({ displayedMinutes: 7, stepsRevealed: 2 });
  });

  test('holds the pieces back when it is longer than the countdown', async () => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(OFFLINE);
    await trip.advanceTime(1100);
    expect(trip.getView().stepsRevealed).toBe(5);
  });

  test('ends with the next routed estimate', async () => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(OFFLINE);
    await trip.advanceTime(700);
    await trip.applyEvents(respondWith({ etaSec: 300 }), ONLINE);
    await trip.advanceTime(10);
    expect(trip.getEtaSec()).toBe(290);
  });

  test('is rebased by the first routed estimate when it began the trip', async () => {
    const trip = await startLocationTrip(1200, OFFLINE);
    await trip.applyEvents(moveTo(15_000));
    await trip.advanceTime(400);
    await trip.applyEvents(respondWith({ etaSec: 400 }), ONLINE);
    expect(trip.listTripRows()).toMatchObject([{ stepsRevealed: 2, initialEtaSec: 500 }]);
  });
});
