import { screen } from '@testing-library/react-native';
import {
  enterGateAnswer,
  openSearch,
  passGate,
  pressButton,
  readGateAnswer,
  setAppState,
  typeQuery,
} from '../appActions';
import { relaunchApp, renderApp } from '../renderApp';
import { seedPlaces } from '../seedData';

const WRONG_ANSWER = 1;

function queryGate() {
  return screen.queryByRole('heading', { name: 'Grown-ups only' });
}

test.each(['Start a trip', 'Settings', 'Seaside Zoo, Exampletown'])(
  'the gate guards "%s"',
  async (buttonName) => {
    await renderApp((services) => seedPlaces(services, ['Seaside Zoo']));
    await pressButton(buttonName);
    expect(queryGate()).toBeVisible();
  },
);

test('a wrong answer brings a different sum', async () => {
  await renderApp();
  await pressButton('Start a trip');
  const firstAnswer = readGateAnswer();

  await enterGateAnswer(WRONG_ANSWER);

  expect(readGateAnswer()).not.toBe(firstAnswer);
});

test('closing the gate does not reset the count of wrong answers', async () => {
  await renderApp();
  await pressButton('Start a trip');
  await enterGateAnswer(WRONG_ANSWER);

  await pressButton('Close');
  await pressButton('Start a trip');

  expect(screen.getByText('Not quite. 2 tries left.')).toBeVisible();
});

test('the lockout survives a restart', async () => {
  const services = await renderApp();
  await pressButton('Start a trip');
  for (let attempt = 0; attempt < 3; attempt += 1) await enterGateAnswer(WRONG_ANSWER);

  await relaunchApp(services, 10);
  await pressButton('Start a trip');

  expect(screen.getByText('Try again in 20 seconds.')).toBeVisible();
});

test('a pass ends when Home shows again', async () => {
  await renderApp();
  await openSearch();

  await pressButton('Back');
  await pressButton('Start a trip');

  expect(queryGate()).toBeVisible();
});

test('a system dialog does not end a pass', async () => {
  const services = await renderApp();
  await openSearch();

  await setAppState(services, 'inactive');
  await setAppState(services, 'active');

  expect(queryGate()).toBeNull();
});

test('backgrounding ends a pass', async () => {
  const services = await renderApp();
  await openSearch();

  await setAppState(services, 'background');
  await setAppState(services, 'active');

  expect(queryGate()).toBeVisible();
  expect(screen.queryByLabelText('Destination')).toBeNull();
});

test('typed text is kept while the gate covers the screen', async () => {
  const services = await renderApp();
  await openSearch();
  await typeQuery('Sandy');

  await setAppState(services, 'background');
  await setAppState(services, 'active');
  await passGate();

  expect(screen.getByLabelText('Destination')).toHaveDisplayValue('Sandy');
});
