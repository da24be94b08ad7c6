import type { Coordinates } from '@child-travel-time/contract/coordinates';
import type { RouteResponse } from '@child-travel-time/contract/route';
import { MAX_RESULT_COUNT, type SearchResponse } from '@child-travel-time/contract/search';
import polyline from '@mapbox/polyline';
import { getDistance } from 'geolib';
import { BackendError } from '../../src/domain/backendError';
import { splitLabel, type LabelledPoint } from '../../src/domain/place';
import type { PlaceService } from '../../src/services';
import places from './places.json';

/** 20 minutes from Seaside Zoo, 1 from Corner Playground and 600 from Northern Lights Lodge. */
export const START_POSITION: Coordinates = { lat: 51.32034, lon: -0.12 };

const SECONDS_PER_KILOMETER = 60;
const SHAPE_POINT_SPACING_M = 1000;

/** Searches an invented region, in which every road is straight and is driven at 60 km/h. */
export function createFakePlaceService(): PlaceService {
  return {
    async search(query, focus) {
      const words = query.toLowerCase().split(/[\s,]+/);
      const matches = places.filter((place) =>
        words.every((word) => place.label.toLowerCase().includes(word)),
      );
      if (focus) matches.sort((a, b) => getDistance(focus, a) - getDistance(focus, b));
      return {
        type: 'FeatureCollection',
        features: matches.slice(0, MAX_RESULT_COUNT).map(createFeature),
      };
    },

    async route(from, to, { includeShape }) {
      const destination = places.find((place) => place.lat === to.lat && place.lon === to.lon);
      if (destination?.hasRoadAccess === false) throw new BackendError(422);

      const length = getDistance(from, to) / 1000;
      const summary = { time: Math.round(length * SECONDS_PER_KILOMETER), length };
      const legs = includeShape ? createLegs(from, to, summary.time) : undefined;
      return { trip: { summary, legs } };
    },
  };
}

/** Returns the place whose label starts with `name`. */
export function getFakePlace(name: string): LabelledPoint {
  const place = places.find(({ label }) => label.startsWith(name));
  if (!place) throw new Error(`places.json has no label that starts with "${name}"`);
  return { label: place.label, lat: place.lat, lon: place.lon };
}

function createFeature({ label, lat, lon }: LabelledPoint): SearchResponse['features'][number] {
  const { name, area } = splitLabel(label);
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { label, name, locality: area || undefined },
  };
}

function createLegs(
  from: Coordinates,
  to: Coordinates,
  time: number,
): RouteResponse['trip']['legs'] {
  const segmentCount = Math.max(1, Math.ceil(getDistance(from, to) / SHAPE_POINT_SPACING_M));
  const points = Array.from({ length: segmentCount + 1 }, (_, index): [number, number] => [
    from.lat + ((to.lat - from.lat) * index) / segmentCount,
    from.lon + ((to.lon - from.lon) * index) / segmentCount,
  ]);
  const maneuvers = [{ time, begin_shape_index: 0, end_shape_index: segmentCount }];
  return [{ shape: polyline.encode(points, 6), maneuvers }];
}
