import { act, screen } from '@testing-library/react-native';
import {
  chooseFromParentMenu,
  enterGateAnswer,
  openParentMenu,
  passGate,
  pressButton,
  setAppState,
  startTimerTrip,
} from '../appActions';
import { advanceTime, renderApp } from '../renderApp';

describe('the back button', () => {
  test('does nothing on Journey', async () => {
    const { backButton } = await renderApp();
    await startTimerTrip(10);

    expect(await act(backButton.pressButton)).toBe(true);
    expect(screen.getByLabelText(/^Puzzle:/)).toBeVisible();
  });

  test('does nothing on Arrival', async () => {
    const { backButton } = await renderApp();
    await startTimerTrip(5);
    await advanceTime(300);

    expect(await act(backButton.pressButton)).toBe(true);
    expect(screen.getByLabelText('Turn over your card')).toBeVisible();
  });

  test('closes the parent menu', async () => {
    const { backButton } = await renderApp();
    await startTimerTrip(10);
    await openParentMenu();

    await act(backButton.pressButton);

    expect(screen.queryByText('End trip')).toBeNull();
  });
});

describe('the second tap of a double tap', () => {
  test('is blocked after a screen change', async () => {
    await renderApp();
    await advanceTime(1);
    expect(screen.queryByTestId('touch-blocker')).toBeNull();

    await pressButton('My cards');

    expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  });

  test('is blocked after the gate is passed', async () => {
    await renderApp();
    await pressButton('Settings');
    await advanceTime(1);
    expect(screen.queryByTestId('touch-blocker')).toBeNull();

    await passGate();

    expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  });
});

test('Arrival cannot be left before the card is turned over', async () => {
  await renderApp();
  await startTimerTrip(5);

  await advanceTime(300);

  expect(screen.getAllByRole('button')).toEqual([screen.getByLabelText('Turn over your card')]);
});

test('a gate over a parent screen times out to Journey', async () => {
  const services = await renderApp();
  await startTimerTrip(10);
  await chooseFromParentMenu(/^Change destination/);
  await setAppState(services, 'background');
  await setAppState(services, 'active');

  await advanceTime(45);

  expect(screen.getByLabelText(/^Puzzle:/)).toBeVisible();
});

test('the gate stays locked on a full disk when it is closed and opened again', async () => {
  const { database } = await renderApp();
  database.execute('PRAGMA query_only = ON');
  await pressButton('Settings');
  for (const wrongAnswer of [1, 2, 3]) await enterGateAnswer(wrongAnswer);

  await pressButton('Close');
  await pressButton('Settings');

  expect(screen.getByText('Owl is having a little nap')).toBeVisible();
});

test('an arrival behind the album opens Arrival on the way back', async () => {
  await renderApp();
  await startTimerTrip(5);
  await chooseFromParentMenu(/^Home screen/);
  await pressButton('My cards');
  await advanceTime(300);

  await pressButton('Home');

  expect(screen.getByLabelText('Turn over your card')).toBeVisible();
});
