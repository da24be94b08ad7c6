import { createSeededRandom } from '../dev/standIns/seededRandom';
import { createSimulatedClock } from '../dev/standIns/simulatedClock';
import { createFakePlaceService, getFakePlace } from '../dev/standIns/fakePlaceService';
import { createSimulatedDevice } from '../dev/standIns/simulatedDevice';
import { insertPhoto } from '../src/storage/photos';
import { savePlace, setPlaceKind } from '../src/storage/places';
import type { StorageContext } from '../src/storage/sql';
import { createQueryClient } from '../src/trip/backendQueries';
import { createTripController } from '../src/trip/tripController';

const DAY_MS = 86_400_000;

/** Saves the fake places with these names, the first as the most recently used. */
export function seedPlaces(context: StorageContext, names: string[]): void {
  names.forEach((name, index) => {
    const usedAtMs = context.clock.getWallTimeMs() - (index + 1) * DAY_MS;
    const clock = { ...context.clock, getWallTimeMs: () => usedAtMs };
    savePlace({ ...context, clock }, getFakePlace(name));
  });
}

/** Finishes one trip a day, up to yesterday, through the real controller. */
export function seedCards(context: StorageContext, cardCount: number): void {
  const clock = createSimulatedClock();
  clock.shiftWallTime(context.clock.getWallTimeMs() - clock.getWallTimeMs() - cardCount * DAY_MS);
  const device = createSimulatedDevice(clock, createFakePlaceService());
  const random = { ...context.random, getFraction: createSeededRandom('cards').getFraction };
  const controller = createTripController(
    { ...context, ...device, clock, random },
    createQueryClient(),
  );
  for (let index = 0; index < cardCount; index += 1) {
    controller.startTimerTrip(10, null);
    controller.confirmArrival();
    controller.dismissArrival();
    clock.advanceTime(DAY_MS);
  }
  controller.dispose();
}

export function seedFavorites(context: StorageContext, favoriteCount: number): void {
  for (let index = 1; index <= favoriteCount; index += 1) {
    const point = { label: `Playground ${index}, Exampletown`, lat: 10, lon: index };
    setPlaceKind(context, savePlace(context, point), 'favorite');
  }
}

/** Stores rows for photo-1.jpg and so on, without their files. */
export function seedPhotos(context: StorageContext, photoCount: number): void {
  for (let index = 1; index <= photoCount; index += 1) insertPhoto(context, `photo-${index}.jpg`);
}
