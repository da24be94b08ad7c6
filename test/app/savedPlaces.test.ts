import { screen } from '@testing-library/react-native';
import { START_POSITION } from '../../dev/standIns/fakePlaceService';
import { MAX_FAVORITE_COUNT } from '../../src/domain/place';
import { listPlaces, saveHome } from '../../src/storage/places';
import { pressButton, user } from '../appActions';
import type { TestServices } from '../createTestServices';
import { advanceTime } from '../renderApp';
import { seedFavorites, seedPlaces } from '../seedData';
import { renderSettings } from './settingsActions';

async function renderPlaces(prepare?: (services: TestServices) => void): Promise<TestServices> {
  const services = await renderSettings(prepare);
  await pressButton(/^Saved places/);
  return services;
}

async function renderExpandedZoo(favoriteCount = 0): Promise<TestServices> {
  const services = await renderPlaces((context) => {
    seedPlaces(context, ['Seaside Zoo']);
    seedFavorites(context, favoriteCount);
  });
  await pressButton(/^Seaside Zoo/);
  return services;
}

async function enterName(name: string): Promise<void> {
  await pressButton('Rename');
  await user.paste(screen.getByLabelText('Name of the place'), name);
  await pressButton('Save');
}

async function saveCurrentPosition(): Promise<void> {
  await pressButton('Save where I am as Home');
  await advanceTime(11);
}

test('without places the screen says what to do', async () => {
  await renderPlaces();
  expect(screen.getByText('No places yet')).toBeOnTheScreen();
});

test('a new name is stored without stray spaces', async () => {
  const services = await renderExpandedZoo();
  await enterName('  Grandma’s   zoo ');
  expect(listPlaces(services)).toMatchObject([{ label: 'Grandma’s zoo' }]);
});

test.each(['   ', ', ', '\u200B'])('the blank name %j is refused', async (name) => {
  await renderExpandedZoo();
  await enterName(name);
  expect(screen.getByText('Type a name.')).toBeOnTheScreen();
});

test('a failed rename keeps the typed name', async () => {
  const services = await renderExpandedZoo();
  services.database.execute('PRAGMA query_only = ON');
  await enterName('Grandma');
  expect(screen.getByLabelText('Name of the place')).toHaveDisplayValue('Grandma');
});

test('a place can be deleted', async () => {
  const services = await renderExpandedZoo();
  await pressButton('Delete');
  await pressButton('Delete place');
  expect(listPlaces(services)).toEqual([]);
});

test('a place can become a favourite', async () => {
  const services = await renderExpandedZoo();
  await pressButton('Add to favourites');
  expect(listPlaces(services)).toMatchObject([{ kind: 'favorite' }]);
});

test('a favourite past the limit is refused with a message', async () => {
  const services = await renderExpandedZoo(MAX_FAVORITE_COUNT);
  await pressButton('Add to favourites');
  expect(screen.getByText('That’s 20 favourites')).toBeOnTheScreen();
  expect(listPlaces(services).at(-1)?.kind).toBe('recent');
});

test('a favourite can be removed at the limit', async () => {
  const services = await renderPlaces((context) => seedFavorites(context, MAX_FAVORITE_COUNT));
  await pressButton(/^Playground 1,/);
  await pressButton('Remove from favourites');
  expect(listPlaces(services).filter(({ kind }) => kind === 'recent')).toHaveLength(1);
});

describe('"Save where I am as Home"', () => {
  test('stores the current position', async () => {
    const services = await renderPlaces();
    await saveCurrentPosition();
    expect(listPlaces(services)).toMatchObject([{ kind: 'home', ...START_POSITION }]);
  });

  test('replaces an earlier home only after a confirmation', async () => {
    const oldHome = { label: 'Home', lat: 1, lon: 1 };
    const services = await renderPlaces((context) => saveHome(context, oldHome));
    await saveCurrentPosition();
    expect(listPlaces(services)).toMatchObject([oldHome]);
    await pressButton('Move Home');
    expect(listPlaces(services)).toMatchObject([START_POSITION]);
  });

  test('skips a coarse first fix', async () => {
    const services = await renderPlaces(({ location }) => {
      const { watchPosition } = location;
      location.watchPosition = (listener) => {
        listener({ lat: 1, lon: 1, accuracyM: 1400, speedMps: null, timestampMs: 0 });
        return watchPosition(listener);
      };
    });
    await saveCurrentPosition();
    expect(listPlaces(services)).toMatchObject([START_POSITION]);
  });

  test.each([
    [{ permissionAnswer: 'denied' }, 'Location is off'],
    [{ permissionAnswer: 'approximate' }, 'Your location is approximate'],
    [{ hasSignal: false }, 'We can’t tell where you are'],
  ])('with %j stores nothing and says why', async (conditions, expectedTitle) => {
    const services = await renderPlaces();
    Object.assign(services.location.conditions, conditions);
    await saveCurrentPosition();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(listPlaces(services)).toEqual([]);
  });
});
