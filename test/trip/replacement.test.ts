import { respondWith, startHalfDoneTrip, startLocationTrip, startTimerTrip } from './tripHarness';

describe('a timer in place of the destination', () => {
  test('keeps the revealed pieces', async () => {
    const trip = await startHalfDoneTrip();

    trip.getController().changeToTimer(20, null);

    expect(trip.getView()).toMatchObject({ mode: 'timer', stepsRevealed: 5, displayedMinutes: 20 });
  });

  test('arrives when it expires', async () => {
    const trip = await startHalfDoneTrip();
    trip.getController().changeToTimer(5, null);

    await trip.advanceTime(300);

    expect(trip.getView().state).toBe('arrived');
  });
});

describe('a trip that replaces an open one', () => {
  test('stays in night mode', async () => {
    const trip = await startTimerTrip(10);
    trip.getController().setNightMode(true);

    trip.getController().startTimerTrip(20, null);

    expect(trip.getView().isNightMode).toBe(true);
  });

  test('keeps backing off after a 429', async () => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(respondWith({ httpStatus: 429 }));
    await trip.advanceTime(60);
    const requestCount = trip.requests.length;

    await trip.startTrip({ mode: 'location', destination: { lat: 47.1, lon: 9.5 } }, []);
    await trip.advanceTime(120);

    expect(trip.requests).toHaveLength(requestCount);
  });
});

test('a trip after an arrival starts without night mode', async () => {
  const trip = await startTimerTrip(10);
  trip.getController().setNightMode(true);
  trip.getController().confirmArrival();

  trip.getController().startTimerTrip(20, null);

  expect(trip.getView().isNightMode).toBe(false);
});
