import { deletePlace } from '../../src/storage/places';
import {
  CONFIRM_ARRIVAL,
  DESTINATION,
  END,
  getPoint,
  moveTo,
  OFFLINE,
  PAUSE,
  respondWith,
  RESTART,
  startLocationTrip,
  startTimerTrip,
  type TripHarness,
} from './tripHarness';

/** Makes the statements that match `pattern` fail, until the returned function is called. */
function failStatements(
  { services }: TripHarness,
  pattern = /^(INSERT|UPDATE|DELETE)/,
): () => void {
  const { execute } = services.database;
  services.database.execute = (sql, parameters) => {
    if (pattern.test(sql)) throw new Error('database or disk is full');
    return execute(sql, parameters);
  };
  return () => {
    services.database.execute = execute;
  };
}

describe('a full disk', () => {
  test('does not stop the countdown', async () => {
    const trip = await startTimerTrip(10);
    failStatements(trip);
    await trip.advanceTime(180);
    expect(trip.getView()).toMatchObject({ stepsRevealed: 3, displayedMinutes: 7 });
  });

  test('is reported once for each run of consecutive failures', async () => {
    const trip = await startTimerTrip(10);
    for (let runCount = 1; runCount <= 2; runCount++) {
      const restoreWrites = failStatements(trip);
      await trip.advanceTime(100);
      expect(trip.countNotifications('saveFailed')).toBe(runCount);
      restoreWrites();
      await trip.advanceTime(20);
    }
  });

  test('loses no card when another trip starts before the next write', async () => {
    const trip = await startTimerTrip(10);
    const restoreWrites = failStatements(trip);
    await trip.applyEvents(CONFIRM_ARRIVAL);
    trip.getController().startTimerTrip(20, null);
    restoreWrites();
    await trip.advanceTime(15);
    expect(trip.listTripRows()).toMatchObject([{ state: 'arrived' }, { state: 'active' }]);
    expect(trip.listCards()).toHaveLength(1);
  });

  test('loses no card when nothing else happens', async () => {
    const trip = await startTimerTrip(10);
    const restoreWrites = failStatements(trip);
    await trip.applyEvents(CONFIRM_ARRIVAL);
    restoreWrites();
    await trip.advanceTime(15);
    expect(trip.listCards()).toHaveLength(1);
  });

  test('never saves an arrival without its card', async () => {
    const trip = await startTimerTrip(10);
    failStatements(trip, /^INSERT INTO earnedCards/);
    await trip.applyEvents(CONFIRM_ARRIVAL);
    expect(trip.listTripRows()).toMatchObject([{ state: 'active' }]);
  });
});

describe('the database', () => {
  test('refuses a second open trip', async () => {
    const trip = await startTimerTrip(10);
    trip.getController().startTimerTrip(20, null);
    expect(() =>
      trip.services.database.execute("UPDATE trips SET state = 'paused' WHERE state = 'ended'"),
    ).toThrow(/UNIQUE/);
  });

  test('refuses a second card for a trip', async () => {
    const trip = await startTimerTrip(10);
    await trip.applyEvents(CONFIRM_ARRIVAL);
    expect(() =>
      trip.services.database.execute(
        "INSERT INTO earnedCards SELECT 'copy', rewardCardId, tripId, earnedAt FROM earnedCards",
      ),
    ).toThrow(/UNIQUE/);
  });
});

test('starting a trip ends the paused one', async () => {
  const trip = await startTimerTrip(10);
  await trip.applyEvents(PAUSE);
  trip.getController().startTimerTrip(20, null);
  expect(trip.listTripRows()).toMatchObject([{ state: 'ended' }, { state: 'active' }]);
});

test('a trip whose place is deleted survives a restart and arrives', async () => {
  const trip = await startLocationTrip(1200);
  deletePlace(trip.services, trip.savePlace(DESTINATION).id);
  await trip.advanceTime(60);
  await trip.applyEvents(RESTART, moveTo(0));
  await trip.advanceTime(2);
  expect(trip.listTripRows()).toMatchObject([{ state: 'arrived', placeId: null }]);
  expect(trip.countNotifications('saveFailed')).toBe(0);
});

test('deleting a place keeps its cards', async () => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(CONFIRM_ARRIVAL);
  deletePlace(trip.services, trip.savePlace(DESTINATION).id);
  expect(trip.listCards()).toHaveLength(1);
});

test.each([
  { state: 'arrived', event: CONFIRM_ARRIVAL },
  { state: 'ended', event: END },
])('a trip that has $state keeps no coordinates', async ({ state, event }) => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(event);
  expect(trip.listTripRows()).toMatchObject([
    { state, destinationLat: null, destinationLon: null },
  ]);
});

describe('an invalid trip row', () => {
  async function launchWithInvalidRow(): Promise<TripHarness> {
    const trip = await startLocationTrip(1200);
    trip.services.database.execute("UPDATE trips SET initialEtaSec = 'many'");
    await trip.applyEvents(RESTART);
    return trip;
  }

  test('is logged and skipped', async () => {
    const trip = await launchWithInvalidRow();
    expect(trip.getController().launchScreen).toBe('Home');
    expect(trip.logWarning).toHaveBeenCalledWith(expect.stringContaining('[initialEtaSec]'));
  });

  test('is kept, and does not block the next trip', async () => {
    const trip = await launchWithInvalidRow();
    trip.getController().startTimerTrip(10, null);
    expect(trip.listTripRows()).toMatchObject([{ initialEtaSec: 'many' }, { state: 'active' }]);
  });
});

test('a launch reads no cards', async () => {
  const trip = await startTimerTrip(10);
  const execute = jest.spyOn(trip.services.database, 'execute');
  await trip.applyEvents(RESTART);
  expect(execute).not.toHaveBeenCalledWith(
    expect.stringContaining('earnedCards'),
    expect.anything(),
  );
});

describe('a steady Journey', () => {
  function spyOnWritesAndViewChanges(trip: TripHarness) {
    const execute = jest.spyOn(trip.services.database, 'execute');
    const onViewChange = jest.fn();
    trip.getController().subscribe(onViewChange);
    return { execute, onViewChange };
  }

  test('makes no write and no view change for a fix, even as a piece falls due', async () => {
    const trip = await startLocationTrip(600);
    await trip.applyEvents(OFFLINE);
    const { execute, onViewChange } = spyOnWritesAndViewChanges(trip);
    trip.services.clock.advanceTime(60_000);
    trip.services.location.reportFix({
      ...getPoint(19_000),
      accuracyM: 5,
      speedMps: 17,
      timestampMs: 9,
    });
    expect(execute).not.toHaveBeenCalled();
    expect(onViewChange).not.toHaveBeenCalled();
  });

  test.each([300, 600, 3600])(
    'of %d s at 130 km/h makes at most 15 writes and view changes a minute',
    async (etaSec) => {
      const speedMps = 36;
      const trip = await startLocationTrip(etaSec, moveTo(etaSec * speedMps));
      const { execute, onViewChange } = spyOnWritesAndViewChanges(trip);
      for (let remainingSec = etaSec - 1; remainingSec >= etaSec - 240; remainingSec--) {
        await trip.advanceSecond([
          moveTo(remainingSec * speedMps),
          respondWith({ etaSec: remainingSec }),
        ]);
      }
      expect(execute.mock.calls.filter(([sql]) => sql === 'COMMIT').length / 4).toBeLessThanOrEqual(
        15,
      );
      expect(onViewChange.mock.calls.length / 4).toBeLessThanOrEqual(15);
    },
  );
});

test('a disposed controller leaves no timeout and no location watch', async () => {
  const trip = await startLocationTrip(1200);
  await trip.applyEvents(respondWith({ isTimedOut: true }));
  await trip.advanceTime(61);
  trip.getController().dispose();
  await trip.applyEvents();
  expect(trip.services.clock.getTimeoutCount()).toBe(0);
  expect(trip.services.location.getWatcherCount()).toBe(0);
});
