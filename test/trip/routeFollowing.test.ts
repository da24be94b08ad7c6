import polyline from '@mapbox/polyline';
import type { RouteSource } from '../../dev/replay/scriptedBackend';
import {
  CONFIRM_ARRIVAL,
  createTripHarness,
  DESTINATION,
  END,
  getPoint,
  moveTo,
  OFFLINE,
  RESTART,
  type TripHarness,
} from './tripHarness';

type Waypoint = [southM: number, eastM: number];

/** Answers every request with the road through `waypoints`, each stretch taking its `timesSec`. */
function createRoad(waypoints: Waypoint[], timesSec: number[]): RouteSource {
  const points = waypoints.map((waypoint) => getPoint(...waypoint));
  const leg = {
    shape: polyline.encode(
      points.map(({ lat, lon }) => [lat, lon]),
      6,
    ),
    maneuvers: timesSec.map((time, index) => ({
      time,
      begin_shape_index: index,
      end_shape_index: index + 1,
    })),
  };
  const summary = { time: timesSec.reduce((sum, time) => sum + time), length: 1 };
  return async (_from, _to, { includeShape }) => ({
    trip: { summary, legs: includeShape ? [leg] : undefined },
  });
}

/** 5 km from the destination across an estuary, and 3,000 s by the road around it. */
const ESTUARY_ROAD = createRoad(
  [
    [5000, 0],
    [5000, 20_000],
    [0, 20_000],
    [0, 0],
  ],
  [1000, 500, 1500],
);

async function startRoadTrip(road: RouteSource): Promise<TripHarness> {
  const trip = await createTripHarness(road);
  await trip.startTrip({ mode: 'location', destination: DESTINATION }, [moveTo(5000)]);
  return trip;
}

/** Offline for so long that the fallback is in use, and parked at the start. */
async function startFallbackTrip(road: RouteSource): Promise<TripHarness> {
  const trip = await startRoadTrip(road);
  await trip.applyEvents(OFFLINE);
  await trip.leaveApp(601);
  await trip.advanceTime(1);
  return trip;
}

/** Drives straight from `from` to `to` at 10 m/s. */
async function drive(trip: TripHarness, from: Waypoint, to: Waypoint): Promise<void> {
  const stepCount = Math.round(Math.hypot(to[0] - from[0], to[1] - from[1]) / 10);
  for (let step = 1; step <= stepCount; step++) {
    const interpolate = (axis: 0 | 1) => from[axis] + ((to[axis] - from[axis]) * step) / stepCount;
    await trip.advanceSecond([moveTo(interpolate(0), { eastM: interpolate(1) })]);
  }
}

async function jumpTo(trip: TripHarness, [southM, eastM]: Waypoint): Promise<void> {
  await trip.applyEvents(moveTo(southM, { eastM }));
  await trip.advanceTime(2);
}

describe('the position on the stored route', () => {
  test('gives the minutes and the pieces in place of the straight line', async () => {
    const trip = await startFallbackTrip(ESTUARY_ROAD);
    await jumpTo(trip, [2500, 20_000]);
    expect(trip.getEtaSec()).toBe(1750);
    expect(trip.getView()).toMatchObject({ stepsRevealed: 4, displayedMinutes: 30 });
  });

  test('is not used in the first 10 minutes without an estimate', async () => {
    const trip = await startRoadTrip(ESTUARY_ROAD);
    await trip.applyEvents(OFFLINE);
    await trip.advanceTime(600);
    expect(trip.getEtaSec()).toBe(2400);
  });

  test('reveals no piece for an hour at lunch without a connection', async () => {
    const trip = await startFallbackTrip(ESTUARY_ROAD);
    await trip.leaveApp(3600);
    await trip.advanceTime(30);
    expect(trip.getView().stepsRevealed).toBe(0);
  });

  test('is found again after a restart', async () => {
    const trip = await startFallbackTrip(ESTUARY_ROAD);
    await trip.applyEvents(RESTART);
    await jumpTo(trip, [2500, 20_000]);
    expect(trip.getEtaSec()).toBe(1750);
  });

  test('stays on the lower leg of a hairpin when a fix is nearer the upper one', async () => {
    const hairpin = createRoad(
      [
        [5000, 0],
        [5000, 1000],
        [4970, 1000],
        [4970, 0],
        [0, 0],
      ],
      [100, 10, 100, 500],
    );
    const trip = await startFallbackTrip(hairpin);
    await drive(trip, [5000, 0], [5000, 200]);
    await trip.advanceSecond([moveTo(4975, { eastM: 210 })]);
    expect(trip.getEtaSec()).toBe(689);
  });

  describe('that doubles back', () => {
    const outAndBack = createRoad(
      [
        [5000, 0],
        [5000, 2000],
        [5000, 0],
        [0, 0],
      ],
      [200, 200, 500],
    );

    test('is on the outward pass before the turn', async () => {
      const trip = await startFallbackTrip(outAndBack);
      await drive(trip, [5000, 0], [5000, 1000]);
      expect(trip.getEtaSec()).toBe(800);
    });

    test('is on the return pass after the turn', async () => {
      const trip = await startFallbackTrip(outAndBack);
      await drive(trip, [5000, 0], [5000, 2000]);
      await drive(trip, [5000, 2000], [5000, 1900]);
      expect(trip.getEtaSec()).toBe(690);
    });

    test('is on the return pass after an early turn', async () => {
      const trip = await startFallbackTrip(outAndBack);
      await drive(trip, [5000, 0], [5000, 1000]);
      await drive(trip, [5000, 1000], [5000, 700]);
      expect(trip.getEtaSec()).toBe(570);
    });

    test('is on the earlier pass after a gap in the fixes', async () => {
      const trip = await startFallbackTrip(outAndBack);
      await jumpTo(trip, [5000, 1000]);
      expect(trip.getEtaSec()).toBe(800);
    });

    test('stays on the return pass across a restart', async () => {
      const trip = await startFallbackTrip(outAndBack);
      await drive(trip, [5000, 0], [5000, 2000]);
      await drive(trip, [5000, 2000], [5000, 1000]);
      await trip.applyEvents(RESTART);
      await trip.advanceTime(2);
      expect(trip.getEtaSec()).toBe(600);
    });
  });
});

describe('the time from the stored route', () => {
  test('grows for a car that has been slower than the route', async () => {
    const trip = await startFallbackTrip(ESTUARY_ROAD);
    await drive(trip, [5000, 0], [5000, 12_000]);
    // 600 s of route took 1,200 s, and the 300 s prior is added to both.
    expect(trip.getEtaSec()).toBeCloseTo((2400 * 1500) / 900, -2);
  });

  test('counts only a minute of a long stop as slowness', async () => {
    const trip = await startFallbackTrip(ESTUARY_ROAD);
    await trip.advanceTime(1800);
    await jumpTo(trip, [5000, 12_000]);
    expect(trip.getEtaSec()).toBeCloseTo((2400 * 960) / 900, -1);
  });

  test('applies a briefly sampled pace only to the nearest part of the route', async () => {
    const trip = await startFallbackTrip(ESTUARY_ROAD);
    await trip.advanceTime(300);
    await jumpTo(trip, [5000, 2000]);
    // 100 s of route counted as 160 s, which adds 15% to the next 600 s.
    expect(trip.getEtaSec()).toBe(2900 + 90);
  });
});

describe('near the stored route', () => {
  test('the time includes the way back to it, also after two minutes', async () => {
    const trip = await startFallbackTrip(ESTUARY_ROAD);
    await jumpTo(trip, [4500, 0]);
    await trip.advanceTime(300);
    // 500 m at 15 km/h.
    expect(trip.getEtaSec()).toBeCloseTo(3000 + 120, -1);
  });

  test('a later part of it does not shorten the countdown', async () => {
    const trip = await startFallbackTrip(ESTUARY_ROAD);
    await jumpTo(trip, [500, 2000]);
    expect(trip.getEtaSec()).toBe(2998);
  });

  test('an hour at lunch beside a later part of it reveals no piece', async () => {
    const trip = await startFallbackTrip(ESTUARY_ROAD);
    await jumpTo(trip, [500, 2000]);
    await trip.leaveApp(3600);
    await trip.advanceTime(30);
    expect(trip.getView().stepsRevealed).toBe(0);
  });
});

describe('off the stored route', () => {
  async function leaveRoute(): Promise<TripHarness> {
    const trip = await startFallbackTrip(ESTUARY_ROAD);
    await jumpTo(trip, [4000, 0]);
    return trip;
  }

  test('the countdown runs for two minutes', async () => {
    const trip = await leaveRoute();
    await trip.advanceTime(119);
    expect(trip.getEtaSec()).toBe(2879);
  });

  test('the straight line takes over after two minutes', async () => {
    const trip = await leaveRoute();
    await trip.advanceTime(120);
    expect(trip.getEtaSec()).toBe(288);
  });

  test('the route takes over again when the car returns to it', async () => {
    const trip = await leaveRoute();
    await trip.advanceTime(130);
    await jumpTo(trip, [5000, 0]);
    expect(trip.getEtaSec()).toBe(3000);
  });
});

describe('the shape', () => {
  test('is requested only by the plan while the car stays on the route', async () => {
    const trip = await startRoadTrip(ESTUARY_ROAD);
    await drive(trip, [5000, 0], [5000, 1100]);
    expect(trip.requests.map((request) => request.includeShape)).toEqual([true, false, false]);
  });

  test('is requested again when the car has left the route', async () => {
    const trip = await startRoadTrip(ESTUARY_ROAD);
    await drive(trip, [5000, 0], [4400, 0]);
    expect(trip.requests.map((request) => request.includeShape)).toEqual([true, true]);
  });

  test.each([
    { name: 'arrives', event: CONFIRM_ARRIVAL },
    { name: 'ends', event: END },
  ])('is deleted when the trip $name', async ({ event }) => {
    const trip = await startRoadTrip(ESTUARY_ROAD);
    const listRoutes = () => trip.services.database.execute('SELECT * FROM tripRoutes');
    expect(listRoutes()).toHaveLength(1);
    await trip.applyEvents(event);
    expect(listRoutes()).toEqual([]);
  });

  test('is ignored when its maneuvers run past its end', async () => {
    const trip = await startFallbackTrip(
      createRoad(
        [
          [5000, 0],
          [0, 0],
        ],
        [1000, 1000],
      ),
    );
    expect(trip.getEtaSec()).toBe(360);
  });
});

test('a trip arrives at the end of a road that stops 2 km short of the destination', async () => {
  const trip = await startRoadTrip(
    createRoad(
      [
        [5000, 0],
        [2000, 0],
      ],
      [300],
    ),
  );
  await jumpTo(trip, [2100, 0]);
  expect(trip.getView().state).toBe('arrived');
});
