import { RESTART, startHalfDoneTrip, startTimerTrip } from './tripHarness';

test('a 10-minute trip repeats no slot within 90 s, and says "almost there" once', async () => {
  const trip = await startTimerTrip(10);
  const slotsByMinute = [trip.listVoiceSlots()];
  for (let minute = 1; minute <= 10; minute++) {
    trip.notifications.length = 0;
    await trip.advanceTime(60);
    slotsByMinute.push(trip.listVoiceSlots());
  }
  expect(slotsByMinute).toEqual([
    ['start'],
    ['progress'],
    [],
    ['progress'],
    [],
    ['progress'],
    [],
    ['progress'],
    ['almostThere'],
    ['progress'],
    ['arrived'],
  ]);
});

test.each([
  { pieceIntervalSec: 84, expectedSlots: ['start', 'progress'] },
  { pieceIntervalSec: 90, expectedSlots: ['start', 'progress', 'progress'] },
])(
  'two pieces $pieceIntervalSec s apart queue $expectedSlots',
  async ({ pieceIntervalSec, expectedSlots }) => {
    const trip = await startTimerTrip((pieceIntervalSec * 10) / 60);
    await trip.advanceTime(2 * pieceIntervalSec);
    expect(trip.listVoiceSlots()).toEqual(expectedSlots);
  },
);

test('every piece is announced for its chime, also without a message', async () => {
  const trip = await startTimerTrip(10);
  await trip.advanceTime(600);
  expect(trip.countNotifications('pieceRevealed')).toBe(10);
});

test('several pieces at once give one message', async () => {
  const trip = await startHalfDoneTrip();
  expect(trip.listVoiceSlots()).toEqual(['start', 'progress']);
});

test('a return from the background past eight pieces gives only "almost there"', async () => {
  const trip = await startTimerTrip(10);
  await trip.leaveApp(550);
  expect(trip.listVoiceSlots()).toEqual(['start', 'almostThere']);
});

test('the 90 s rule holds across a restart', async () => {
  const trip = await startTimerTrip(10);
  await trip.advanceTime(60);
  await trip.applyEvents(RESTART);
  await trip.advanceTime(60);
  expect(trip.listVoiceSlots()).toEqual(['start', 'progress']);
});

test('"almost there" is not repeated after a restart', async () => {
  const trip = await startTimerTrip(30);
  await trip.leaveApp(24 * 60);
  await trip.relaunchApp(3 * 60);
  expect(trip.listVoiceSlots()).toEqual(['start', 'almostThere', 'progress']);
});

test('a listener sees the view that its notification is about', async () => {
  const trip = await startTimerTrip(10);
  const visitedStepCounts = new Set<number>();
  trip
    .getController()
    .subscribeToNotifications(() => visitedStepCounts.add(trip.getView().stepsRevealed));
  await trip.advanceTime(60);
  expect([...visitedStepCounts]).toEqual([1]);
});
