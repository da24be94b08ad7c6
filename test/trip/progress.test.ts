import {
  changeDestination,
  getPoint,
  OFFLINE,
  POSITION_LOST,
  respondWith,
  startHalfDoneTrip,
  startLocationTrip,
  startTimerTrip,
} from './tripHarness';

test('half the first estimate reveals five pieces', async () => {
  const trip = await startHalfDoneTrip();
  expect(trip.getView()).toMatchObject({
    stepsRevealed: 5,
    displayedMinutes: 10,
    remainingFraction: 0.5,
  });
});

test('a longer estimate grows the wedge, and moves neither pieces nor car back', async () => {
  const trip = await startHalfDoneTrip();
  await trip.applyEvents(respondWith({ etaSec: 900 }));
  await trip.advanceTime(60);
  expect(trip.getView()).toMatchObject({
    stepsRevealed: 5,
    nextPieceFraction: 0.4,
    remainingFraction: 0.75,
  });
});

test('a drive that outlasts its estimate offline holds nine pieces and shows 1 minute', async () => {
  const trip = await startLocationTrip(600);
  await trip.applyEvents(OFFLINE, POSITION_LOST);
  await trip.advanceTime(900);
  expect(trip.getView()).toMatchObject({ state: 'active', stepsRevealed: 9, displayedMinutes: 1 });
});

test('a first estimate of zero holds nine pieces', async () => {
  const trip = await startLocationTrip(0);
  await trip.advanceTime(2);
  expect(trip.getView()).toMatchObject({ state: 'active', stepsRevealed: 9, displayedMinutes: 1 });
});

test('the minutes are rounded up', async () => {
  const trip = await startLocationTrip(1141);
  expect(trip.getView().displayedMinutes).toBe(20);
});

test.each([
  { etaSec: 1210, expectedMinutes: 20 },
  { etaSec: 1270, expectedMinutes: 22 },
])(
  '20 minutes shown and a new estimate of $etaSec s show $expectedMinutes',
  async ({ etaSec, expectedMinutes }) => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(respondWith({ etaSec }));
    await trip.advanceTime(60);
    expect(trip.getView().displayedMinutes).toBe(expectedMinutes);
  },
);

test('a new destination keeps the pieces and spreads the others over the new time', async () => {
  const trip = await startHalfDoneTrip();
  await trip.advanceSecond([respondWith({ etaSec: 1501 }), changeDestination(getPoint(-5000))]);
  expect(trip.listTripRows()).toMatchObject([
    { stepsRevealed: 5, initialEtaSec: 3002, currentEtaSec: 1501 },
  ]);
});

test('a wall clock that is set back an hour changes neither countdown nor refresh', async () => {
  const trip = await startLocationTrip(600);
  await trip.applyEvents(
    { type: 'clockChange', offsetSec: -3600 },
    respondWith({ isTimedOut: true }),
  );
  await trip.advanceTime(60);
  expect(trip.getEtaSec()).toBe(540);
  expect(trip.requests).toHaveLength(2);
});

test('the countdown follows timestamps when ticks come late', async () => {
  const trip = await startTimerTrip(10);
  trip.services.clock.advanceTime(99_000);
  await trip.advanceTime(1);
  expect(trip.getEtaSec()).toBe(500);
});

describe('slow traffic', () => {
  test('is reported when the estimate is constant for three minutes', async () => {
    const trip = await startLocationTrip(1200);
    await trip.advanceTime(240);
    expect(trip.getView().isTrafficSlow).toBe(true);
  });

  test('is not reported for one red light', async () => {
    const trip = await startLocationTrip(1200);
    for (const etaSec of [1140, 1140, 1080, 1020]) {
      await trip.applyEvents(respondWith({ etaSec }));
      await trip.advanceTime(60);
    }
    expect(trip.getView().isTrafficSlow).toBe(false);
  });

  test('expires when no estimates arrive', async () => {
    const trip = await startLocationTrip(1200);
    await trip.advanceTime(240);
    await trip.applyEvents(POSITION_LOST);
    await trip.advanceTime(400);
    expect(trip.getView().isTrafficSlow).toBe(false);
  });
});
