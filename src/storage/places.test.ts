import { createFakePlaceService } from '../../dev/standIns/fakePlaceService';
import { createSimulatedDevice } from '../../dev/standIns/simulatedDevice';
import { createStorageContext } from '../../test/storage/createStorageContext';
import { createQueryClient } from '../trip/backendQueries';
import { createTripController } from '../trip/tripController';
import {
  deletePlace,
  listPlaces,
  markPlaceUsed,
  renamePlace,
  saveHome,
  savePlace,
  setPlaceKind,
} from './places';
import type { StorageContext } from './sql';

const createPoint = (index: number) => ({ label: `Place ${index}`, lat: 50, lon: index });
const listLabels = (context: StorageContext) => listPlaces(context).map((place) => place.label);

/** Returns the id of the least recently used place, "Place 0". */
function seedPlacesToLimit(context: StorageContext): string {
  const oldestId = savePlace(context, createPoint(0));
  for (let index = 1; index < 50; index += 1) savePlace(context, createPoint(index));
  return oldestId;
}

test('places are listed most recently used first', async () => {
  const context = await createStorageContext();
  const firstId = savePlace(context, createPoint(1));
  savePlace(context, createPoint(2));
  savePlace(context, createPoint(3));
  markPlaceUsed(context, firstId);
  expect(listLabels(context)).toEqual(['Place 1', 'Place 3', 'Place 2']);
});

test('saving the same coordinates again keeps one place, with its new name', async () => {
  const context = await createStorageContext();
  const id = savePlace(context, createPoint(1));
  renamePlace(context, id, 'Grandma');
  expect(savePlace(context, createPoint(1))).toBe(id);
  expect(listLabels(context)).toEqual(['Grandma']);
});

test('a label with SQL syntax is stored as text', async () => {
  const context = await createStorageContext();
  const label = "St John's'); DROP TABLE places; --";
  savePlace(context, { ...createPoint(1), label });
  expect(listLabels(context)).toEqual([label]);
});

test('the 51st place evicts the least recently used one', async () => {
  const context = await createStorageContext();
  seedPlacesToLimit(context);
  savePlace(context, createPoint(99));
  expect(listLabels(context)).toHaveLength(50);
  expect(listLabels(context)).not.toContain('Place 0');
});

test('a favourite is never evicted', async () => {
  const context = await createStorageContext();
  setPlaceKind(context, seedPlacesToLimit(context), 'favorite');
  savePlace(context, createPoint(99));
  expect(listLabels(context).slice(-2)).toEqual(['Place 2', 'Place 0']);
});

test("the open trip's place is never evicted", async () => {
  const context = await createStorageContext();
  seedPlacesToLimit(context);
  const device = createSimulatedDevice(context.clock, createFakePlaceService());
  const controller = createTripController({ ...context, ...device }, createQueryClient());
  controller.startTimerTrip(10, listPlaces(context).at(-1) ?? null);
  controller.dispose();
  savePlace(context, createPoint(99));
  expect(listLabels(context).slice(-2)).toEqual(['Place 2', 'Place 0']);
});

test('the home is never evicted', async () => {
  const context = await createStorageContext();
  saveHome(context, { label: 'Home', lat: 1, lon: 1 });
  seedPlacesToLimit(context);
  expect(listLabels(context).slice(-2)).toEqual(['Place 1', 'Home']);
});

test('a new home replaces the previous one', async () => {
  const context = await createStorageContext();
  saveHome(context, createPoint(1));
  saveHome(context, createPoint(2));
  expect(listPlaces(context)).toMatchObject([{ kind: 'home', lon: 2 }]);
});

test('deletePlace deletes only the given place', async () => {
  const context = await createStorageContext();
  savePlace(context, createPoint(1));
  deletePlace(context, savePlace(context, createPoint(2)));
  expect(listLabels(context)).toEqual(['Place 1']);
});

test('a place with an invalid latitude is skipped', async () => {
  const context = await createStorageContext();
  savePlace(context, createPoint(1));
  savePlace(context, { ...createPoint(2), lat: 91 });
  expect(listLabels(context)).toEqual(['Place 1']);
});
