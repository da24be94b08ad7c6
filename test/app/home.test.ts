import { screen } from '@testing-library/react-native';
import { START_POSITION } from '../../dev/standIns/fakePlaceService';
import { saveHome } from '../../src/storage/places';
import { chooseFromParentMenu, passGate, pressButton, startTimerTrip } from '../appActions';
import { advanceTime, renderApp } from '../renderApp';
import { seedCards, seedPlaces } from '../seedData';

test('Home lists only the last three destinations', async () => {
  await renderApp((services) =>
    seedPlaces(services, ['Seaside Zoo', 'Willow Farm', 'Sandy Cove', 'Hilltop Zoo']),
  );

  expect(screen.getByText('Sandy Cove')).toBeVisible();
  expect(screen.queryByText('Hilltop Zoo')).toBeNull();
});

test('"Go home" leads through the gate straight to Trip Preview', async () => {
  await renderApp((services) =>
    saveHome(services, { label: 'Home', lat: START_POSITION.lat, lon: 0 }),
  );

  await pressButton('Go home');
  await passGate();
  await advanceTime(1);

  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('a trip that arrives while Home shows opens Arrival', async () => {
  await renderApp();
  await startTimerTrip(5);
  await chooseFromParentMenu(/^Home screen/);

  await advanceTime(300);

  expect(screen.getByRole('button', { name: 'Turn over your card' })).toBeVisible();
});

test('the album opens without the gate, and is empty at first', async () => {
  await renderApp();
  await pressButton('My cards');
  expect(screen.getByText('Your first card is waiting!')).toBeVisible();
});

test('a card in the album opens large, with its full date', async () => {
  await renderApp((services) => seedCards(services, 1));
  await pressButton('My cards');

  await pressButton(/, 11 Jun$/);

  expect(screen.getByText('11 June 2027')).toBeOnTheScreen();
});

test('the screens follow the first device language that the app speaks', async () => {
  await renderApp(({ locale }) => (locale.languageTags = ['ja-JP', 'de-AT']));
  expect(screen.getByRole('button', { name: 'Einstellungen' })).toBeVisible();
});
