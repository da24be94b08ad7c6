import { screen } from '@testing-library/react-native';
import {
  openSearch,
  pickPlace,
  pressButton,
  searchPlaces,
  setOnline,
  typeQuery,
  user,
} from '../appActions';
import type { TestServices } from '../createTestServices';
import { advanceTime, renderApp } from '../renderApp';
import { seedPlaces } from '../seedData';

async function renderSearch(prepare?: (services: TestServices) => void) {
  const services = await renderApp(prepare);
  const search = jest.spyOn(services.placeService, 'search');
  await openSearch();
  return { services, search };
}

function grantPermission({ location }: TestServices): void {
  location.conditions.permission = 'precise';
}

test('a search is sent 400 ms after typing stops', async () => {
  const { search } = await renderSearch();
  await typeQuery('Zo');
  await advanceTime(0.3);
  await typeQuery('Zoo');

  await advanceTime(0.399);
  expect(search).not.toHaveBeenCalled();
  await advanceTime(0.001);
  expect(search.mock.calls.map(([query]) => query)).toEqual(['Zoo']);
});

test('one character between spaces is not searched', async () => {
  const { search } = await renderSearch();
  await searchPlaces(' Z ');
  expect(search).not.toHaveBeenCalled();
});

test('the search field accepts at most 100 characters', async () => {
  await renderSearch();
  const field = screen.getByLabelText('Destination');
  await typeQuery('a'.repeat(99));

  await user.type(field, 'bc');

  expect(field).toHaveDisplayValue(`${'a'.repeat(99)}b`);
});

test('search does not ask for the location permission', async () => {
  const { services } = await renderSearch();
  await searchPlaces('Seaside Zoo');

  expect(screen.getByRole('button', { name: 'Seaside Zoo, Exampletown' })).toBeVisible();
  expect(services.location.conditions.permission).toBe('undetermined');
});

test('with the permission, a result shows its distance', async () => {
  await renderSearch(grantPermission);
  await searchPlaces('Seaside Zoo');
  expect(screen.getByText('20 km')).toBeVisible();
});

test('the focus is sent rounded to 2 decimals', async () => {
  const { search } = await renderSearch(grantPermission);
  await searchPlaces('Zoo');
  expect(search).toHaveBeenCalledWith('Zoo', { lat: 51.32, lon: -0.12 }, expect.anything());
});

test('a slow response does not replace a newer one', async () => {
  const { services, search } = await renderSearch();
  search.mockImplementationOnce(async (...request) => {
    await new Promise((resolve) => setTimeout(resolve, 3000));
    return services.placeService.search(...request);
  });
  await searchPlaces('Zoo');

  await searchPlaces('Willow');
  await advanceTime(5);

  expect(screen.getByText('Willow Farm')).toBeVisible();
  expect(screen.queryByText('Seaside Zoo')).toBeNull();
});

test('a picked result becomes a recent search and a saved place', async () => {
  await renderSearch();
  await pickPlace('Willow');

  await pressButton('Back');
  await pressButton('Clear the search');

  expect(screen.getByRole('button', { name: 'Willow' })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Willow Farm/ })).toBeVisible();
});

test('a query without matches says so', async () => {
  await renderSearch();
  await searchPlaces('Zzyzx');
  expect(screen.getByText('We couldn’t find that')).toBeVisible();
});

test('offline, search says that it needs internet and offers the saved places', async () => {
  const { services } = await renderSearch((context) => seedPlaces(context, ['Sandy Cove']));

  await setOnline(services, false);

  expect(screen.getByText('Search needs internet')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Sandy Cove/ })).toBeVisible();
});

test('a search that times out twice fails, and "Try again" repeats it', async () => {
  const { services, search } = await renderSearch();
  services.placeService.conditions.failure = 'timeout';
  await searchPlaces('Willow');
  await advanceTime(8 + 5 + 8);
  expect(search).toHaveBeenCalledTimes(2);

  services.placeService.conditions.failure = null;
  await pressButton('Try again');
  await advanceTime(0.1);

  expect(screen.getByText('Willow Farm')).toBeVisible();
});
