import { getDistance } from 'geolib';
import { systemClock } from '../../src/adapters/systemClock';
import { createFakePlaceService, getFakePlace, START_POSITION } from './fakePlaceService';
import { createSimulatedCar } from './simulatedCar';

const zoo = getFakePlace('Seaside Zoo');

async function routeCarToZoo() {
  const car = createSimulatedCar(systemClock);
  const options = { signal: new AbortController().signal, includeShape: false };
  const placeService = car.observeRoutes(createFakePlaceService());
  return { car, response: await placeService.route(START_POSITION, zoo, options) };
}

beforeEach(() => jest.useFakeTimers());

test('the car covers half of the route in half of its time', async () => {
  const { car, response } = await routeCarToZoo();
  jest.advanceTimersByTime((response.trip.summary.time * 1000) / 2);
  expect(getDistance(car.getMotion(), zoo, 100)).toBe(10_000);
});

test('the car stops at its destination', async () => {
  const { car } = await routeCarToZoo();
  jest.advanceTimersByTime(3_600_000);
  expect(car.getMotion()).toEqual({ lat: zoo.lat, lon: zoo.lon, speedMps: 0 });
});

test('a parked car does not move', async () => {
  const { car } = await routeCarToZoo();
  car.setPace(0);
  jest.advanceTimersByTime(60_000);
  expect(car.getMotion()).toEqual({ ...START_POSITION, speedMps: 0 });
});

test('the app gets no shape unless it requested one', async () => {
  const { response } = await routeCarToZoo();
  expect(response.trip.legs).toBeUndefined();
});
