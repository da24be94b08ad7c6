import {
  changeDestination,
  getPoint,
  moveTo,
  OFFLINE,
  ONLINE,
  PAUSE,
  POSITION_LOST,
  respondWith,
  RESUME,
  startLocationTrip,
  type TripHarness,
} from './tripHarness';

describe('a refresh', () => {
  test('is requested 60 s after the last request', async () => {
    const trip = await startLocationTrip(1200);
    await trip.advanceTime(59);
    expect(trip.requests).toHaveLength(1);
    await trip.advanceTime(1);
    expect(trip.requests).toHaveLength(2);
  });

  test('is requested more than 500 m from the last request', async () => {
    const trip = await startLocationTrip(1200);
    for (let second = 1; second <= 16; second++) {
      await trip.advanceSecond([moveTo(20_000 - 30 * second)]);
    }
    expect(trip.requests).toHaveLength(1);
    await trip.advanceSecond([moveTo(20_000 - 510)]);
    expect(trip.requests).toHaveLength(2);
  });

  test('waits for the request in flight', async () => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(respondWith({ etaSec: 1100, delaySec: 7 }));
    await trip.advanceTime(60);
    await trip.applyEvents(moveTo(19_000));
    await trip.advanceTime(6);
    expect(trip.requests).toHaveLength(2);
  });

  test('is not requested offline', async () => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(OFFLINE);
    await trip.advanceTime(180);
    expect(trip.requests).toHaveLength(1);
  });

  test('is not requested from a fix older than 30 s, so a tunnel counts down', async () => {
    const trip = await startLocationTrip(1200);
    await trip.advanceTime(20);
    await trip.applyEvents(POSITION_LOST);
    await trip.advanceTime(280);
    expect(trip.requests).toHaveLength(1);
    expect(trip.getEtaSec()).toBe(900);
  });

  test('is not retried from a fix that has become older than 30 s', async () => {
    const trip = await startLocationTrip(1200);
    await trip.advanceTime(32);
    await trip.applyEvents(POSITION_LOST, respondWith({ httpStatus: 503 }));
    await trip.advanceTime(40);
    expect(trip.requests).toHaveLength(2);
  });

  test('uses a fix whose own timestamp is far from the wall clock', async () => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(POSITION_LOST);
    await trip.advanceTime(100);
    trip.services.location.reportFix({
      ...getPoint(19_000),
      accuracyM: 5,
      speedMps: 9,
      timestampMs: 7,
    });
    expect(trip.requests).toHaveLength(2);
  });

  test('is requested from approximate fixes when there are no others', async () => {
    const trip = await startLocationTrip(1200, moveTo(20_000, { accuracyM: 3000 }));
    // The plan waits 3 s for an accurate fix.
    await trip.advanceTime(3 + 60);
    expect(trip.requests).toHaveLength(2);
  });

  test('is not requested from approximate fixes among accurate ones', async () => {
    const trip = await startLocationTrip(1200);
    await trip.advanceTime(10);
    await trip.applyEvents(moveTo(0, { accuracyM: 2000 }));
    await trip.advanceTime(10);
    expect(trip.requests).toHaveLength(1);
  });
});

describe('a jump in position', () => {
  test('reveals no piece when it is one stray fix beside the destination', async () => {
    const trip = await startLocationTrip(1200);
    await trip.advanceTime(10);
    await trip.advanceSecond([moveTo(200), respondWith({ etaSec: 20 })]);
    await trip.advanceSecond([moveTo(20_000)]);
    await trip.advanceTime(10);
    expect(trip.getView().stepsRevealed).toBe(0);
  });

  test.each([
    { speedKmh: 240, expectedRequestCount: 2 },
    { speedKmh: 260, expectedRequestCount: 1 },
  ])(
    'at $speedKmh km/h leaves $expectedRequestCount requests',
    async ({ speedKmh, expectedRequestCount }) => {
      const trip = await startLocationTrip(1200);
      await trip.applyEvents(POSITION_LOST);
      await trip.advanceTime(9);
      await trip.advanceSecond([moveTo(20_000 - (speedKmh / 3.6) * 10)]);
      expect(trip.requests).toHaveLength(expectedRequestCount);
    },
  );

  test('feeds an estimate once the next fix confirms it', async () => {
    const trip = await startLocationTrip(1200);
    await trip.advanceTime(10);
    await trip.applyEvents(moveTo(10_000), respondWith({ etaSec: 600 }));
    await trip.advanceTime(2);
    expect(trip.getView().stepsRevealed).toBe(5);
  });
});

describe('a slow response', () => {
  async function startTripWithSlowRequest(): Promise<TripHarness> {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(respondWith({ etaSec: 60, delaySec: 5 }));
    await trip.advanceTime(61);
    return trip;
  }

  test('is dropped after a destination change', async () => {
    const trip = await startTripWithSlowRequest();
    const place = trip.savePlace(getPoint(-9000));
    await trip.applyEvents(respondWith({ etaSec: 1800 }));
    trip
      .getController()
      .changeDestination(place, { etaSec: 1800, distanceM: 29_000, isRough: false });
    await trip.advanceTime(10);
    expect(trip.getView()).toMatchObject({ stepsRevealed: 0, displayedMinutes: 30 });
  });

  test('is dropped while a new destination is being routed', async () => {
    const trip = await startTripWithSlowRequest();
    await trip.advanceSecond([
      respondWith({ etaSec: 1800, delaySec: 6 }),
      changeDestination(getPoint(-9000)),
    ]);
    await trip.advanceTime(10);
    expect(trip.getView()).toMatchObject({ stepsRevealed: 0, displayedMinutes: 30 });
  });

  test('is dropped after a pause', async () => {
    const trip = await startTripWithSlowRequest();
    await trip.applyEvents(PAUSE, respondWith({ isTimedOut: true }), RESUME);
    await trip.advanceTime(10);
    expect(trip.getEtaSec()).toBe(1129);
  });
});

describe('the offline icon', () => {
  test('shows at once when connectivity is lost', async () => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(OFFLINE);
    expect(trip.getView().isOfflineIconVisible).toBe(true);
  });

  test('clears with the estimate that is requested when connectivity returns', async () => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(OFFLINE, respondWith({ etaSec: 1100, delaySec: 2 }));
    await trip.advanceTime(20);
    await trip.applyEvents(ONLINE);
    expect(trip.getView().isOfflineIconVisible).toBe(true);
    await trip.advanceTime(2);
    expect(trip.getView().isOfflineIconVisible).toBe(false);
  });

  test('causes at most one request in 15 s on an intermittent connection', async () => {
    const trip = await startLocationTrip(1200);
    for (let second = 1; second <= 45; second++) await trip.advanceSecond([OFFLINE, ONLINE]);
    expect(trip.requests).toHaveLength(4);
  });
});
