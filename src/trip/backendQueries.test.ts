import { createTripHarness } from '../../test/trip/tripHarness';
import { BackendError } from '../domain/backendError';
import { createQueryClient, createSearchQuery } from './backendQueries';

async function startSearch(search: jest.Mock) {
  const harness = await createTripHarness();
  harness.services.placeService.search = search;
  const options = createSearchQuery(harness.services, 'zoo', { lat: 51.50735, lon: -0.12776 });
  const result = createQueryClient()
    .query(options)
    .catch((error: unknown) => error);
  await harness.applyEvents();
  return { harness, result };
}

test('a search gives labelled points', async () => {
  const feature = {
    geometry: { coordinates: [-0.12, 51.5] },
    properties: { label: 'Seaside Zoo' },
  };
  const { result } = await startSearch(jest.fn().mockResolvedValue({ features: [feature] }));
  expect(await result).toEqual([{ label: 'Seaside Zoo', lat: 51.5, lon: -0.12 }]);
});

test('a search sends its focus rounded to 2 decimals', async () => {
  const search = jest.fn().mockResolvedValue({ features: [] });
  await startSearch(search);
  expect(search).toHaveBeenCalledWith('zoo', { lat: 51.51, lon: -0.13 }, expect.anything());
});

test('a search is aborted after 8 s', async () => {
  const search = jest.fn().mockReturnValue(new Promise(() => {}));
  const { harness } = await startSearch(search);
  const { signal } = search.mock.calls[0][2];
  await harness.advanceTime(7);
  expect(signal.aborted).toBe(false);
  await harness.advanceTime(1);
  expect(signal.aborted).toBe(true);
});

test('a failed search is retried once, after 5 s', async () => {
  const search = jest.fn().mockRejectedValue(new BackendError(503));
  const { harness, result } = await startSearch(search);
  await harness.advanceTime(5);
  expect(await result).toMatchObject({ httpStatus: 503 });
  expect(search).toHaveBeenCalledTimes(2);
});

test('a refused search is logged', async () => {
  const { harness } = await startSearch(jest.fn().mockRejectedValue(new BackendError(429)));
  expect(harness.logWarning.mock.calls).toMatchObject([[expect.any(String), { httpStatus: 429 }]]);
});
