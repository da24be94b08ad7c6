import {
  changeDestination,
  DESTINATION,
  moveTo,
  OFFLINE,
  PAUSE,
  respondWith,
  startTimerTrip,
} from './tripHarness';

test('a 10-minute timer reveals one piece at each whole minute', async () => {
  const trip = await startTimerTrip(10);
  for (let minute = 1; minute <= 9; minute++) {
    await trip.advanceTime(59);
    expect(trip.getView().stepsRevealed).toBe(minute - 1);
    await trip.advanceTime(1);
    expect(trip.getView().stepsRevealed).toBe(minute);
  }
});

test('a timer arrives at its expiry, with the tenth piece and a card', async () => {
  const trip = await startTimerTrip(10);
  await trip.advanceTime(600);
  expect(trip.getView()).toMatchObject({ state: 'arrived', stepsRevealed: 10 });
  expect(trip.listCards()).toHaveLength(1);
});

test('a timer that expires in the background arrives once, with no negative time', async () => {
  const trip = await startTimerTrip(5);
  await trip.advanceTime(297);
  await trip.leaveApp(60);
  await trip.advanceTime(5);
  expect(trip.getEtaSec()).toBe(0);
  expect(trip.listVoiceSlots().filter((slot) => slot === 'arrived')).toHaveLength(1);
  expect(trip.listCards()).toHaveLength(1);
});

test.each([4, 601, NaN])(
  'a timer of %d minutes is refused, and the open trip continues',
  async (durationMin) => {
    const trip = await startTimerTrip(10);
    expect(() => trip.getController().startTimerTrip(durationMin, null)).toThrow(/durationMin/);
    expect(trip.listTripRows()).toMatchObject([{ state: 'active' }]);
  },
);

test('a timer does not watch the location', async () => {
  const trip = await startTimerTrip(10);
  expect(trip.services.location.getWatcherCount()).toBe(0);
});

test('a timer shows no offline icon when offline', async () => {
  const trip = await startTimerTrip(10);
  await trip.applyEvents(OFFLINE);
  expect(trip.getView().isOfflineIconVisible).toBe(false);
});

test('a longer timer keeps the pieces and spreads the others over the new time', async () => {
  const trip = await startTimerTrip(10);
  await trip.advanceTime(300);
  trip.getController().extendTimer(5);
  await trip.advanceTime(119);
  expect(trip.getView().stepsRevealed).toBe(5);
  await trip.advanceTime(1);
  expect(trip.getView()).toMatchObject({ stepsRevealed: 6, displayedMinutes: 8 });
});

test('a timer that is extended while paused shows the new time at once', async () => {
  const trip = await startTimerTrip(10);
  await trip.applyEvents(PAUSE);
  trip.getController().extendTimer(15);
  expect(trip.getView()).toMatchObject({ state: 'paused', displayedMinutes: 25 });
});

test('a timer is not extended past 600 minutes', async () => {
  const trip = await startTimerTrip(595);
  trip.getController().extendTimer(15);
  expect(trip.getView().displayedMinutes).toBe(600);
});

test('a timer with a new destination becomes a location trip', async () => {
  const trip = await startTimerTrip(10);
  await trip.advanceTime(120);
  await trip.advanceSecond([
    moveTo(9000),
    respondWith({ etaSec: 900 }),
    changeDestination(DESTINATION),
  ]);
  expect(trip.getView()).toMatchObject({
    mode: 'location',
    stepsRevealed: 2,
    displayedMinutes: 15,
  });
});
