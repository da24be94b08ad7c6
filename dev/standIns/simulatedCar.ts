import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { RouteResponse } from '@child-travel-time/contract/route';
import { getDistance } from 'geolib';
import { buildRoute } from '../../src/domain/trip/route';
import type { Clock, PlaceService } from '../../src/services';
import { START_POSITION } from './fakePlaceService';

export interface SimulatedCar {
  getMotion: () => Coordinates & { speedMps: number };
  /** Moves the car in one jump. It then waits for the next route. */
  setPosition: (position: Coordinates) => void;
  /** The car's speed relative to the route's own: 1 is on time, and 0 is parked. */
  setPace: (pace: number) => void;
  /** Wraps `placeService`, so that the car drives to each destination that the app routes to. */
  observeRoutes: (placeService: PlaceService) => PlaceService;
}

/** A shape point, with the speed on the segment that ends at it. */
interface Waypoint extends Coordinates {
  speedMps: number;
}

export function createSimulatedCar(clock: Clock): SimulatedCar {
  let position = START_POSITION;
  let destination: Coordinates | null = null;
  let waypoints: Waypoint[] = [];
  let pace = 1;
  let updatedAtMs = clock.getMonotonicTimeMs();

  function updatePosition(): void {
    const nowMs = clock.getMonotonicTimeMs();
    let remainingSec = ((nowMs - updatedAtMs) / 1000) * pace;
    updatedAtMs = nowMs;

    for (let next = waypoints[0]; next && remainingSec > 0; next = waypoints[0]) {
      const segmentSec = measureDistanceM(position, next) / next.speedMps;
      const fraction = Math.min(1, remainingSec / segmentSec);
      position = {
        lat: position.lat + (next.lat - position.lat) * fraction,
        lon: position.lon + (next.lon - position.lon) * fraction,
      };
      remainingSec -= segmentSec;
      if (fraction === 1) waypoints.shift();
    }
  }

  return {
    getMotion() {
      updatePosition();
      return { ...position, speedMps: (waypoints[0]?.speedMps ?? 0) * pace };
    },
    setPosition(newPosition) {
      position = { lat: newPosition.lat, lon: newPosition.lon };
      destination = null;
      waypoints = [];
    },
    setPace(newPace) {
      updatePosition();
      pace = newPace;
    },
    observeRoutes: (placeService) => ({
      search: placeService.search,
      async route(from, to, options) {
        if (destination?.lat === to.lat && destination.lon === to.lon) {
          return placeService.route(from, to, options);
        }
        const response = await placeService.route(from, to, { ...options, includeShape: true });
        updatePosition();
        destination = to;
        waypoints = listWaypoints(response);
        return options.includeShape ? response : { trip: { summary: response.trip.summary } };
      },
    }),
  };
}

function listWaypoints({ trip }: RouteResponse): Waypoint[] {
  return (trip.legs ?? [])
    .flatMap((leg) => buildRoute(leg)?.segments ?? [])
    .filter((segment) => segment.durationSec > 0)
    .map(({ end, lengthM, durationSec }) => ({ ...end, speedMps: lengthM / durationSec }));
}

// geolib rounds to whole metres by default, which would distort a slow car's one-second steps.
function measureDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to, 0.01);
}
