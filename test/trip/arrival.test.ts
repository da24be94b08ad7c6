import {
  CONFIRM_ARRIVAL,
  createTripHarness,
  DESTINATION,
  END,
  moveTo,
  OFFLINE,
  PAUSE,
  POSITION_LOST,
  startLocationTrip,
  startTimerTrip,
} from './tripHarness';

test('two fixes 40 m away at 39 km/h arrive while the estimate says 180 s', async () => {
  const trip = await startLocationTrip(180);
  await trip.applyEvents(moveTo(40, { speedMps: 39 / 3.6 }));
  await trip.advanceTime(2);
  expect(trip.getView()).toMatchObject({ state: 'arrived', stepsRevealed: 10 });
});

test('a jump to the destination arrives at its second fix, without accuracy or speed', async () => {
  const trip = await startLocationTrip(1200);
  await trip.advanceTime(5);
  await trip.advanceSecond([moveTo(0)]);
  expect(trip.getView().state).toBe('active');
  await trip.advanceTime(1);
  expect(trip.getView().state).toBe('arrived');
});

test.each([
  { name: 'with an accuracy of 2,000 m', fix: moveTo(0, { accuracyM: 2000 }) },
  { name: 'with a negative accuracy', fix: moveTo(0, { accuracyM: -1 }) },
  { name: '100 m away at 41 km/h', fix: moveTo(100, { speedMps: 41 / 3.6 }) },
  { name: '160 m away', fix: moveTo(160) },
])('five fixes $name do not arrive', async ({ fix }) => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(fix);
  await trip.advanceTime(5);
  expect(trip.getView().state).toBe('active');
});

test('two fixes inside the radius with one outside between them do not arrive', async () => {
  const trip = await startLocationTrip(1200);
  for (const southM of [140, 160, 140]) await trip.advanceSecond([moveTo(southM)]);
  expect(trip.getView().state).toBe('active');
});

test('one fix that is delivered twice does not arrive', async () => {
  const trip = await startLocationTrip(1200);
  const fix = { ...DESTINATION, accuracyM: 5, speedMps: 0, timestampMs: 42 };
  trip.services.location.reportFix(fix);
  trip.services.location.reportFix(fix);
  expect(trip.getView().state).toBe('active');
});

test('the parent can confirm the arrival while paused', async () => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(PAUSE, CONFIRM_ARRIVAL);
  expect(trip.getView()).toMatchObject({ state: 'arrived', stepsRevealed: 10 });
});

test('an arrival saves the card that the view shows', async () => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(CONFIRM_ARRIVAL);
  const { id, rewardCardId } = trip.getView();
  expect(trip.listCards()).toMatchObject([{ tripId: id, rewardCardId }]);
});

test('a second confirmation gives no second card', async () => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(CONFIRM_ARRIVAL, CONFIRM_ARRIVAL);
  expect(trip.listCards()).toHaveLength(1);
});

test('the same random values give a different card once the first is owned', async () => {
  const trip = await createTripHarness();
  trip.services.random.getFraction = () => 0;
  for (let tripCount = 0; tripCount < 2; tripCount++) {
    trip.getController().startTimerTrip(5, null);
    await trip.applyEvents(CONFIRM_ARRIVAL);
  }
  expect(trip.listCards().map((card) => card.rewardCardId)).toEqual(['lionIceCream', 'foxKite']);
});

test('an ended trip gives no card and no view', async () => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(END, CONFIRM_ARRIVAL);
  expect(trip.getController().getSnapshot()).toBeNull();
  expect(trip.listTripRows()).toMatchObject([{ state: 'ended' }]);
  expect(trip.listCards()).toEqual([]);
});

test('dismissing the arrival clears the view', async () => {
  const trip = await startTimerTrip(5);
  await trip.applyEvents(CONFIRM_ARRIVAL);
  trip.getController().dismissArrival();
  expect(trip.getController().getSnapshot()).toBeNull();
});

describe('the "Are we there?" button', () => {
  test('shows after two minutes stopped within 1 km', async () => {
    const trip = await startLocationTrip(600, moveTo(800));
    await trip.advanceTime(120);
    expect(trip.getView().isArrivalPromptVisible).toBe(false);
    await trip.advanceTime(1);
    expect(trip.getView().isArrivalPromptVisible).toBe(true);
  });

  test('does not show for a stop farther away', async () => {
    const trip = await startLocationTrip(600, moveTo(1200));
    await trip.advanceTime(180);
    expect(trip.getView().isArrivalPromptVisible).toBe(false);
  });

  test('is hidden when the car moves again', async () => {
    const trip = await startLocationTrip(600, moveTo(800));
    await trip.advanceTime(180);
    await trip.advanceSecond([moveTo(740)]);
    expect(trip.getView().isArrivalPromptVisible).toBe(false);
  });

  test('shows when the countdown reaches zero without a fix', async () => {
    const trip = await startLocationTrip(300);
    await trip.applyEvents(POSITION_LOST);
    await trip.advanceTime(300);
    expect(trip.getView().isArrivalPromptVisible).toBe(true);
  });

  test('does not show at zero while fixes place the car far away', async () => {
    const trip = await startLocationTrip(300);
    await trip.applyEvents(OFFLINE);
    await trip.advanceTime(300);
    expect(trip.getView().isArrivalPromptVisible).toBe(false);
  });
});
