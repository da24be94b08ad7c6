import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { Route, RouteSegment } from './route';

const METERS_PER_DEGREE = 111_320;

// Hairpins and roads that are driven twice put several parts of a route beside one position. Each
// part costs its distance from the position, plus a penalty for the move along the route that it
// implies. The caps let a match recover after a gap in the fixes or a shortcut.
const FORWARD_PENALTY_PER_M = 0.2;
const MAX_FORWARD_PENALTY_M = 60;
const BACKWARD_PENALTY_PER_M = 0.5;
const MAX_BACKWARD_PENALTY_M = 100;
/** Beyond this distance along the route, both penalties are at their caps. */
const NEARBY_RANGE_M = MAX_FORWARD_PENALTY_M / FORWARD_PENALTY_PER_M;
/** Two passes along one road differ in cost only by rounding, and the earlier one must win. */
const COST_TOLERANCE_M = 1;

export interface RouteMatch {
  offsetM: number;
  remainingSec: number;
  distanceFromRouteM: number;
  costM: number;
}

/** Finds where on `route` a car at `position` is, given that it had come `previousOffsetM`. */
export function matchRoute(
  route: Route,
  position: Coordinates,
  previousOffsetM: number,
): RouteMatch | null {
  function findBestMatch(segments: RouteSegment[]): RouteMatch | null {
    const matches = segments.map((segment) => {
      const { fraction, distanceM } = projectOntoSegment(position, segment);
      const offsetM = segment.offsetM + fraction * segment.lengthM;
      return {
        offsetM,
        remainingSec: route.durationSec - segment.offsetSec - fraction * segment.durationSec,
        distanceFromRouteM: distanceM,
        costM: distanceM + getMovePenaltyM(offsetM - previousOffsetM),
      };
    });
    const minCostM = matches.reduce((costM, match) => Math.min(costM, match.costM), Infinity);
    return matches.find((match) => match.costM <= minCostM + COST_TOLERANCE_M) ?? null;
  }

  const nearbyMatch = findBestMatch(
    route.segments.slice(
      findSegmentIndex(route, previousOffsetM - NEARBY_RANGE_M),
      findSegmentIndex(route, previousOffsetM + NEARBY_RANGE_M) + 1,
    ),
  );
  const isUnbeatable = nearbyMatch !== null && nearbyMatch.costM < MAX_FORWARD_PENALTY_M;
  return isUnbeatable ? nearbyMatch : findBestMatch(route.segments);
}

/**
 * The `previousOffsetM` for the next match. It lags behind a move backwards, so that the penalty
 * builds up until the return pass of a road that is driven twice wins.
 */
export function getNextOffsetM(previousOffsetM: number, match: RouteMatch): number {
  const maxLagM = MAX_BACKWARD_PENALTY_M / BACKWARD_PENALTY_PER_M;
  return Math.min(Math.max(previousOffsetM, match.offsetM), match.offsetM + maxLagM);
}

function getMovePenaltyM(moveM: number): number {
  return moveM >= 0
    ? Math.min(MAX_FORWARD_PENALTY_M, moveM * FORWARD_PENALTY_PER_M)
    : Math.min(MAX_BACKWARD_PENALTY_M, -moveM * BACKWARD_PENALTY_PER_M);
}

/** Binary search for the last segment that starts at or before `offsetM`. */
function findSegmentIndex({ segments }: Route, offsetM: number): number {
  let lowIndex = 0;
  let highIndex = segments.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((segments[middleIndex]?.offsetM ?? Infinity) <= offsetM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Works in a plane around `position`, which is exact enough within sight of a road. */
function projectOntoSegment(
  position: Coordinates,
  { start, end }: RouteSegment,
): { fraction: number; distanceM: number } {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((position.lat * Math.PI) / 180);
  const positionX = (position.lon - start.lon) * metersPerLonDegree;
  const positionY = (position.lat - start.lat) * METERS_PER_DEGREE;
  const endX = (end.lon - start.lon) * metersPerLonDegree;
  const endY = (end.lat - start.lat) * METERS_PER_DEGREE;
  const lineFraction = (positionX * endX + positionY * endY) / (endX ** 2 + endY ** 2);
  const fraction = Math.min(1, Math.max(0, lineFraction));
  return {
    fraction,
    distanceM: Math.hypot(positionX - fraction * endX, positionY - fraction * endY),
  };
}
