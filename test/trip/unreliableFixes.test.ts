import {
  BACKGROUND,
  FOREGROUND,
  getPoint,
  moveTo,
  OFFLINE,
  POSITION_LOST,
  respondWith,
  RESTART,
  startLocationTrip,
} from './tripHarness';

describe('one stray fix beside the destination reveals no piece', () => {
  test.each([
    { name: 'the start', events: [] },
    { name: 'a restart', events: [RESTART] },
    { name: 'a return from the background', events: [BACKGROUND, FOREGROUND] },
  ])('when it is the first after $name', async ({ events }) => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(...events);

    await trip.advanceSecond([moveTo(400), respondWith({ etaSec: 30 })]);
    await trip.advanceSecond([moveTo(20_000), respondWith({ etaSec: 1200 })]);

    expect(trip.getView().stepsRevealed).toBe(0);
  });

  test('when it is the first after over a minute in the background', async () => {
    const trip = await startLocationTrip(1200);
    await trip.leaveApp(70, moveTo(400), respondWith({ etaSec: 30 }));

    await trip.advanceSecond([]);
    await trip.advanceSecond([moveTo(20_000), respondWith({ etaSec: 1200 })]);

    expect(trip.getView().stepsRevealed).toBe(0);
  });
});

describe('a cell tower fix gives no estimate', () => {
  const cellTowerEvents = [moveTo(14_000, { accuracyM: 5000 }), respondWith({ etaSec: 600 })];

  test('after a long tunnel', async () => {
    const trip = await startLocationTrip(1200);
    await trip.advanceTime(5);
    await trip.applyEvents(POSITION_LOST);
    await trip.advanceTime(130);

    await trip.applyEvents(...cellTowerEvents);
    await trip.advanceTime(10);

    expect(trip.getView().stepsRevealed).toBe(1);
  });

  test('after a restart', async () => {
    const trip = await startLocationTrip(1200);
    await trip.advanceTime(20);

    await trip.applyEvents(RESTART, ...cellTowerEvents);
    await trip.advanceTime(10);

    expect(trip.getView().stepsRevealed).toBe(0);
  });

  test('to the plan when an accurate fix follows it', async () => {
    const trip = await startLocationTrip(1200, moveTo(14_000, { accuracyM: 5000 }));

    await trip.advanceSecond([moveTo(20_000)]);

    expect(trip.requests).toMatchObject([{ from: getPoint(20_000) }]);
  });
});

test('an hour parked without signal reveals no piece from the straight line', async () => {
  const trip = await startLocationTrip(2700, moveTo(5800));
  await trip.advanceSecond([OFFLINE]);

  await trip.leaveApp(3600);
  await trip.advanceTime(30);

  expect(trip.getView().stepsRevealed).toBe(0);
});
