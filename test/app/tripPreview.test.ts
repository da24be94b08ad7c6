import { screen } from '@testing-library/react-native';
import {
  openSearch,
  passGate,
  pressButton,
  previewTrip,
  setAppState,
  setOnline,
  user,
} from '../appActions';
import { advanceTime, renderApp } from '../renderApp';
import { seedPlaces } from '../seedData';

test('a place under 2 minutes away gets a warning, and can still be started', async () => {
  await renderApp();
  await previewTrip('Corner Playground');

  expect(screen.getByText('Too close for a puzzle')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('a place without a road route offers the timer', async () => {
  await renderApp();
  await previewTrip('Puffin Island');

  expect(screen.getByText('We can’t find a road there')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Set a timer' })).toBeVisible();
});

test('10 s without a fix offer the timer', async () => {
  await renderApp(({ location }) => (location.conditions.hasSignal = false));
  await previewTrip();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();

  await advanceTime(10);

  expect(screen.getByRole('button', { name: 'Set a timer' })).toBeVisible();
});

test('approximate location gives an ETA and says that arrival is manual', async () => {
  await renderApp(({ location }) => (location.conditions.permissionAnswer = 'approximate'));
  await previewTrip();
  await advanceTime(3);

  expect(screen.getByText('20 min')).toBeVisible();
  expect(screen.getByText('Your location is approximate')).toBeVisible();
});

test('a permission granted in the system settings applies on return', async () => {
  const services = await renderApp(({ location }) => (location.conditions.permission = 'denied'));
  await previewTrip();

  await setAppState(services, 'background');
  services.location.conditions.permission = 'precise';
  await setAppState(services, 'active');
  await passGate();

  expect(screen.getByText('20 min')).toBeVisible();
});

test('offline, a saved place gets a rough estimate at 50 km/h', async () => {
  const services = await renderApp((context) => seedPlaces(context, ['Seaside Zoo']));
  await setOnline(services, false);

  await pressButton(/^Seaside Zoo/);
  await passGate();
  await advanceTime(1);

  expect(screen.getByText('This is a rough guess')).toBeVisible();
  expect(screen.getByText('24 min')).toBeVisible();
});

test.each(['4', '601', '7.5', ''])('a timer of "%s" minutes cannot start', async (text) => {
  await renderApp();
  await openSearch();
  await pressButton('Use a timer instead');

  await user.paste(screen.getByLabelText('Minutes'), text);

  expect(screen.getByText('Enter a whole number from 5 to 600.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});
