import { act, screen } from '@testing-library/react-native';
import { content } from '../../src/i18n/en/content';
import { listEarnedCards } from '../../src/storage/earnedCards';
import {
  chooseFromParentMenu,
  openSearch,
  pickPlace,
  pressButton,
  reportEta,
  setAppState,
  startTimerTrip,
  startTrip,
} from '../appActions';
import { getMinutesLeft, getPieceCount, listTripStates } from '../appQueries';
import type { TestServices } from '../createTestServices';
import { advanceTime, relaunchApp, renderApp } from '../renderApp';

const HOUR_SEC = 3600;

describe('after a restart', () => {
  test('a timer trip opens on Journey and has kept counting', async () => {
    const services = await renderApp();
    await startTimerTrip(10);
    await advanceTime(60);

    await relaunchApp(services, 120);

    expect([getPieceCount(), getMinutesLeft()]).toEqual([3, 7]);
  });

  test('an hour parked with the app closed reveals no piece', async () => {
    const services = await renderApp();
    await startTrip();
    await reportEta(services, 600);

    await relaunchApp(services, HOUR_SEC);
    await advanceTime(20);

    expect([getPieceCount(), getMinutesLeft()]).toEqual([5, 10]);
  });

  test('a paused trip opens on Journey, still paused', async () => {
    const services = await renderApp();
    await startTimerTrip(10);
    await chooseFromParentMenu(/^Pause/);

    await relaunchApp(services, HOUR_SEC);

    expect(screen.getByLabelText('The trip is paused')).toBeVisible();
  });

  test('an unflipped card waits on Arrival, and is the same card', async () => {
    const services = await renderApp();
    await startTimerTrip(10);
    await chooseFromParentMenu('We’re here');
    const earnedCards = listEarnedCards(services);

    await relaunchApp(services);
    await pressButton('Turn over your card');

    const cardTitles = earnedCards.map((card) => content.cards[card.rewardCardId]);
    expect(screen.getByText(cardTitles.join())).toBeOnTheScreen();
    expect(listEarnedCards(services)).toEqual(earnedCards);
  });

  test('12 idle hours open on Home', async () => {
    const services = await renderApp();
    await startTrip();

    await relaunchApp(services, 12 * HOUR_SEC + 1);

    expect(screen.getByRole('button', { name: 'Back to the trip' })).toBeVisible();
  });
});

test('a trip that follows an arrived one is still on Journey after backgrounding', async () => {
  const services = await renderApp();
  await startTimerTrip(10);
  await chooseFromParentMenu('We’re here');
  await pressButton('Turn over your card');
  await pressButton('Done');
  await startTimerTrip(20);

  await setAppState(services, 'background');
  await setAppState(services, 'active');

  expect(getMinutesLeft()).toBe(20);
  expect(listEarnedCards(services)).toHaveLength(1);
});

describe('while writes fail', () => {
  function setWritable({ database }: TestServices, isWritable: boolean): void {
    database.execute(`PRAGMA query_only = ${isWritable ? 'OFF' : 'ON'}`);
  }

  test('the countdown continues, and the parent is told', async () => {
    const services = await renderApp();
    await startTimerTrip(10);
    setWritable(services, false);

    await advanceTime(15);
    expect(screen.getByText(/^The trip carries on, but it can’t be saved/)).toBeOnTheScreen();
    await advanceTime(105);
    expect(getPieceCount()).toBe(2);
  });

  test('an arrival and its card are saved once writes work again', async () => {
    const services = await renderApp();
    await startTimerTrip(10);
    setWritable(services, false);
    await chooseFromParentMenu('We’re here');
    expect(listTripStates(services)).toEqual(['active']);

    setWritable(services, true);
    await advanceTime(15);

    expect(listTripStates(services)).toEqual(['arrived']);
    expect(listEarnedCards(services)).toHaveLength(1);
  });

  test('picking a search result says that it could not be saved', async () => {
    const services = await renderApp();
    await openSearch();
    setWritable(services, false);

    await pickPlace('Seaside Zoo');

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('after an error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  test('a render error shows the crash screen, which recovers the running trip', async () => {
    const { childLock } = await renderApp();
    await startTimerTrip(10);
    const failingRead = jest.spyOn(childLock, 'getSnapshot').mockImplementation(() => {
      throw new Error('Simulated render error');
    });
    await act(() => childLock.setValue(true));
    expect(screen.getByText('Oops, a little bump')).toBeVisible();

    failingRead.mockRestore();
    await advanceTime(120);
    await pressButton('Keep going');

    expect(getPieceCount()).toBe(2);
  });

  test('a database that cannot be opened is reported, and can be tried again', async () => {
    await renderApp(({ database }) =>
      jest.spyOn(database, 'execute').mockImplementationOnce(() => {
        throw new Error('unable to open database file');
      }),
    );
    expect(screen.getByText(/^The app can’t open its storage/)).toBeVisible();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Start a trip' })).toBeVisible();
  });
});
