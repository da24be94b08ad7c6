import { MAX_PLACE_COUNT, placeSchema, type LabelledPoint, type Place } from '../domain/place';
import { getTimestamp, selectRows, type StorageContext } from './sql';

/** Most recently used first. */
export function listPlaces(context: StorageContext): Place[] {
  return selectRows(context, placeSchema, 'SELECT * FROM places ORDER BY lastUsedAt DESC');
}

/** Saves `point`, or marks the place at its coordinates as used and keeps that place's label. */
export function savePlace(context: StorageContext, point: LabelledPoint): string {
  const savedPlace = listPlaces(context).find(
    (place) => place.lat === point.lat && place.lon === point.lon,
  );
  if (!savedPlace) return insertPlace(context, point, 'recent');
  markPlaceUsed(context, savedPlace.id);
  return savedPlace.id;
}

/** Saves `point` as the home, in place of the previous home. */
export function saveHome(context: StorageContext, point: LabelledPoint): void {
  context.database.execute("DELETE FROM places WHERE kind = 'home'");
  insertPlace(context, point, 'home');
}

export function markPlaceUsed(context: StorageContext, placeId: string): void {
  context.database.execute('UPDATE places SET lastUsedAt = ? WHERE id = ?', [
    getTimestamp(context),
    placeId,
  ]);
}

export function renamePlace({ database }: StorageContext, placeId: string, label: string): void {
  database.execute('UPDATE places SET label = ? WHERE id = ?', [label, placeId]);
}

export function setPlaceKind(
  { database }: StorageContext,
  placeId: string,
  kind: 'recent' | 'favorite',
): void {
  database.execute('UPDATE places SET kind = ? WHERE id = ?', [kind, placeId]);
}

export function deletePlace({ database }: StorageContext, placeId: string): void {
  database.execute('DELETE FROM places WHERE id = ?', [placeId]);
}

function insertPlace(context: StorageContext, point: LabelledPoint, kind: Place['kind']): string {
  evictPlaceAtLimit(context);
  const id = context.random.createUuid();
  const timestamp = getTimestamp(context);
  context.database.execute(
    `INSERT INTO places (id, label, lat, lon, kind, createdAt, lastUsedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, point.label, point.lat, point.lon, kind, timestamp, timestamp],
  );
  return id;
}

function evictPlaceAtLimit(context: StorageContext): void {
  const places = listPlaces(context);
  if (places.length < MAX_PLACE_COUNT) return;

  const openTripPlaceIds = context.database
    .execute("SELECT placeId FROM trips WHERE state IN ('active', 'paused')")
    .map((row) => row.placeId);
  const leastRecentPlace = places
    .filter((place) => place.kind === 'recent' && !openTripPlaceIds.includes(place.id))
    .at(-1);
  if (leastRecentPlace) deletePlace(context, leastRecentPlace.id);
}
