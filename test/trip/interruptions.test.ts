import {
  BACKGROUND,
  CONFIRM_ARRIVAL,
  createTripHarness,
  END,
  moveTo,
  OFFLINE,
  PAUSE,
  POSITION_LOST,
  respondWith,
  RESTART,
  RESUME,
  startHalfDoneTrip,
  startLocationTrip,
  startTimerTrip,
} from './tripHarness';

describe('a pause', () => {
  test('freezes the countdown, the pieces and the voice', async () => {
    const trip = await startTimerTrip(10);
    await trip.applyEvents(PAUSE);
    await trip.advanceTime(700);
    expect(trip.getEtaSec()).toBe(600);
    expect(trip.getView()).toMatchObject({ state: 'paused', stepsRevealed: 0 });
    expect(trip.listVoiceSlots()).toEqual(['start']);
  });

  test('stops automatic arrival', async () => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(PAUSE, moveTo(0));
    await trip.advanceTime(5);
    expect(trip.getView().state).toBe('paused');
  });

  test('stops route requests', async () => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(PAUSE);
    await trip.advanceTime(120);
    expect(trip.requests).toHaveLength(1);
  });

  test('ends with a request for a fresh estimate', async () => {
    const trip = await startLocationTrip(1200);
    await trip.applyEvents(PAUSE, respondWith({ etaSec: 600 }));
    await trip.advanceTime(5);
    await trip.advanceSecond([RESUME]);
    expect(trip.getView()).toMatchObject({ state: 'active', stepsRevealed: 5 });
  });

  test('ends with the shown minutes held for 15 s without an estimate', async () => {
    const trip = await startLocationTrip(1141);
    await trip.applyEvents(PAUSE, OFFLINE, RESUME);
    await trip.advanceTime(14);
    expect(trip.getView().displayedMinutes).toBe(20);
    await trip.advanceTime(1);
    expect(trip.getView().displayedMinutes).toBe(19);
  });
});

describe('the background', () => {
  test('counts its 5 s once when the app passes through inactive', async () => {
    const trip = await startLocationTrip(600);
    await trip.applyEvents({ type: 'appState', state: 'inactive' });
    await trip.leaveApp(5);
    expect(trip.getEtaSec()).toBe(595);
  });

  test('counts no time when the wall clock is set back', async () => {
    const trip = await startTimerTrip(10);
    await trip.leaveApp(30, { type: 'clockChange', offsetSec: -3600 });
    expect(trip.getEtaSec()).toBe(600);
  });

  test('reveals no piece for an hour parked with the estimate unchanged', async () => {
    const trip = await startHalfDoneTrip();
    await trip.leaveApp(3600, respondWith({ etaSec: 600, delaySec: 4 }));
    await trip.advanceTime(30);
    expect(trip.getView()).toMatchObject({ stepsRevealed: 5, displayedMinutes: 10 });
  });

  test('is caught up after 15 s without a fresh estimate', async () => {
    const trip = await startLocationTrip(1200);
    await trip.leaveApp(600, POSITION_LOST);
    await trip.advanceTime(14);
    expect(trip.getView().stepsRevealed).toBe(0);
    await trip.advanceTime(1);
    expect(trip.getView().stepsRevealed).toBe(5);
  });

  test('is caught up at once when it lasted 60 s', async () => {
    const trip = await startLocationTrip(600);
    await trip.leaveApp(60, POSITION_LOST);
    expect(trip.getView().stepsRevealed).toBe(1);
  });

  test('restarts a wait for a fresh estimate that it interrupts', async () => {
    const trip = await startHalfDoneTrip();
    await trip.leaveApp(3600);
    await trip.leaveApp(20);
    await trip.advanceTime(5);
    expect(trip.getView().stepsRevealed).toBe(5);
  });

  test('returns to the second trip after the first has finished', async () => {
    const trip = await startTimerTrip(5);
    await trip.applyEvents(CONFIRM_ARRIVAL);
    trip.getController().startTimerTrip(20, null);
    await trip.leaveApp(30);
    expect(trip.getView()).toMatchObject({ state: 'active', displayedMinutes: 20 });
    expect(trip.listCards()).toHaveLength(1);
  });
});

test.each([
  { name: 'paused', event: PAUSE },
  { name: 'in the background', event: BACKGROUND },
  { name: 'arrived', event: CONFIRM_ARRIVAL },
  { name: 'ended', event: END },
])('a trip that is $name watches no location and runs no timeout', async ({ event }) => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(event);
  expect(trip.services.location.getWatcherCount()).toBe(0);
  expect(trip.services.clock.getTimeoutCount()).toBe(0);
});

describe('a restart', () => {
  test('opens on Home without a trip', async () => {
    const trip = await createTripHarness();
    expect(trip.getController().launchScreen).toBe('Home');
  });

  test.each([
    { state: 'active', events: [] },
    { state: 'paused', events: [PAUSE] },
  ])('opens on Journey with the same view of a trip that is $state', async ({ events }) => {
    const trip = await startHalfDoneTrip();
    trip.getController().setNightMode(true);
    await trip.applyEvents(...events);
    const expectedView = { ...trip.getView(), isNightMode: true };
    await trip.applyEvents(RESTART);
    expect(trip.getController().launchScreen).toBe('Journey');
    expect(trip.getView()).toEqual(expectedView);
  });

  test('opens on Arrival with the same card while it is unflipped', async () => {
    const trip = await startTimerTrip(5);
    await trip.applyEvents(CONFIRM_ARRIVAL);
    const { rewardCardId } = trip.getView();
    await trip.relaunchApp(60);
    expect(trip.getController().launchScreen).toBe('Arrival');
    expect(trip.getView()).toMatchObject({ rewardCardId, isCardFlipped: false });
  });

  test('opens on Home once the card is flipped', async () => {
    const trip = await startTimerTrip(5);
    await trip.applyEvents(CONFIRM_ARRIVAL);
    trip.getController().flipCard();
    await trip.applyEvents(RESTART);
    expect(trip.getController().launchScreen).toBe('Home');
    expect(trip.getController().getSnapshot()).toBeNull();
  });

  test('opens on Arrival, with its message, for a timer that expired meanwhile', async () => {
    const trip = await startTimerTrip(5);
    await trip.relaunchApp(400);
    expect(trip.getController().launchScreen).toBe('Arrival');
    expect(trip.listVoiceSlots()).toEqual(['start', 'arrived']);
  });

  test('opens on Home after 12 idle hours, with the trip still open', async () => {
    const trip = await startHalfDoneTrip();
    await trip.relaunchApp(12 * 3600);
    expect(trip.getController().launchScreen).toBe('Home');
    expect(trip.getView()).toMatchObject({ state: 'active', stepsRevealed: 5 });
  });

  test('puts the card of a timer that expired 12 idle hours ago in the album, silently', async () => {
    const trip = await startTimerTrip(5);
    await trip.relaunchApp(13 * 3600);
    expect(trip.listCards()).toHaveLength(1);
    expect(trip.listVoiceSlots()).toEqual(['start']);
  });

  test('counts the time that the app was closed', async () => {
    const trip = await startTimerTrip(10);
    await trip.advanceTime(22);
    await trip.relaunchApp(100);
    expect(trip.getEtaSec()).toBe(478);
  });

  test('does not count an earlier change of the wall clock', async () => {
    const trip = await startTimerTrip(10);
    await trip.advanceSecond([{ type: 'clockChange', offsetSec: 3600 }]);
    await trip.relaunchApp(9);
    expect(trip.getEtaSec()).toBe(590);
  });

  test('reveals no piece for an hour parked, also when it is repeated', async () => {
    const trip = await startHalfDoneTrip();
    await trip.relaunchApp(3600);
    await trip.relaunchApp(1);
    await trip.advanceTime(30);
    expect(trip.getView().stepsRevealed).toBe(5);
  });
});
