import { routeResponseSchema } from '@child-travel-time/contract/route';
import { z } from 'zod';
import { buildRoute, type Route } from '../domain/trip/route';
import type { StoredTrip } from '../domain/trip/trip';
import { jsonColumnSchema } from './jsonColumn';
import { selectRows, type StorageContext } from './sql';
import { formatTripRow, TRIP_COLUMNS, tripRowSchema } from './tripRow';

const legSchema = routeResponseSchema.shape.trip.shape.legs.unwrap().element;
const routeRowSchema = z.object({ leg: jsonColumnSchema.pipe(legSchema) });

// The subquery gives null for a place that was deleted while its trip was running.
const PLACEHOLDERS = TRIP_COLUMNS.map((column) =>
  column === 'placeId' ? '(SELECT id FROM places WHERE id = ?)' : '?',
);
const ASSIGNMENTS = TRIP_COLUMNS.filter((column) => column !== 'id').map(
  (column) => `${column} = excluded.${column}`,
);
const UPSERT_TRIP_SQL = `INSERT INTO trips (${TRIP_COLUMNS.join(', ')})
  VALUES (${PLACEHOLDERS.join(', ')})
  ON CONFLICT (id) DO UPDATE SET ${ASSIGNMENTS.join(', ')}`;

/** The trip that was started last, in any state. */
export function loadLatestTrip(context: StorageContext): StoredTrip | null {
  const [trip] = selectRows(
    context,
    tripRowSchema,
    'SELECT * FROM trips ORDER BY rowid DESC LIMIT 1',
  );
  if (!trip) return null;
  const [routeRow] = selectRows(
    context,
    routeRowSchema,
    'SELECT leg FROM tripRoutes WHERE tripId = ?',
    [trip.id],
  );
  return { ...trip, route: routeRow ? buildRoute(routeRow.leg) : null };
}

/** Saves all but the route, which is large and rarely changes. */
export function saveTrip(
  { database }: StorageContext,
  trip: StoredTrip,
  wallOffsetMs: number,
): void {
  const row = formatTripRow(trip, wallOffsetMs);
  database.execute(
    UPSERT_TRIP_SQL,
    TRIP_COLUMNS.map((column) => row[column]),
  );
}

/** Only the latest trip has a route, so this deletes any other. */
export function replaceTripRoute(
  { database }: StorageContext,
  tripId: string,
  route: Route | null,
): void {
  database.execute('DELETE FROM tripRoutes');
  if (!route) return;
  database.execute('INSERT INTO tripRoutes (tripId, leg) VALUES (?, ?)', [
    tripId,
    JSON.stringify(route.leg),
  ]);
}

/** Frees the `oneOpenTrip` index when the open trip has an invalid row and was not loaded. */
export function endOpenTrip({ database }: StorageContext): void {
  database.execute(
    `UPDATE trips SET state = 'ended', destinationLat = NULL, destinationLon = NULL
     WHERE state IN ('active', 'paused')`,
  );
}
