import { act, screen } from '@testing-library/react-native';
import {
  chooseFromParentMenu,
  enterGateAnswer,
  openParentMenu,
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

test('Arrival cannot be left before the card is turned over', async () => {
  await renderApp();
  await startTimerTrip(5);

  await advanceTime(300);

  expect(screen.getAllByRole('button')).toEqual([screen.getByLabelText('Turn over your card')]);
});

test('a gate over a parent screen gives the puzzle back when it is left alone', async () => {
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
