import { screen } from '@testing-library/react-native';
import { getFakePlace } from '../../dev/standIns/fakePlaceService';
import { listEarnedCards } from '../../src/storage/earnedCards';
import { savePreferences } from '../../src/storage/preferences';
import { saveClip } from '../../src/storage/voiceSets';
import {
  chooseFromParentMenu,
  enterGateAnswer,
  openSearch,
  passGate,
  pressButton,
  previewTrip,
  reportEta,
  searchPlaces,
  setAppState,
  setOnline,
  startTimer,
  startTrip,
} from '../appActions';
import { getMinutesLeft, getPieceCount, listTripStates, listVoiceClips } from '../appQueries';
import { advanceTime, renderApp } from '../renderApp';

const MESSAGE_DURATION_SEC = 10;

test('check 1: a fresh install shows the hint and Start, and no recent destinations', async () => {
  await renderApp();

  expect(screen.getByText('Add where you’re going')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start a trip' })).toBeEnabled();
  expect(screen.queryByText('Go again')).toBeNull();
});

test('check 2: a search lists up to 10 results, and one opens Trip Preview with an ETA', async () => {
  await renderApp();
  await openSearch();

  await searchPlaces('Zoo');
  expect(screen.getAllByRole('button', { name: /Zoo/ })).toHaveLength(10);

  await searchPlaces('Exampletown');
  await pressButton('Exampletown');
  await advanceTime(1);
  expect(screen.getByRole('heading', { name: 'Ready to go?' })).toBeVisible();
  expect(screen.getByText('20 min')).toBeVisible();
});

test('check 3: 600 s left of 1200 s shows 5 pieces and plays the progress voice', async () => {
  const services = await renderApp();
  await startTrip();

  await reportEta(services, 600);
  await advanceTime(MESSAGE_DURATION_SEC);

  expect(getPieceCount()).toBe(5);
  expect(listVoiceClips(services).slice(-3)).toEqual([
    expect.stringMatching(/^audio\/bunny\/newPiece\d\.mp3$/),
    'audio/bunny/piecesLeft5.mp3',
    'audio/bunny/songsLeft3.mp3',
  ]);
});

test('check 4: 5 pieces stay when the estimate grows to 900 s', async () => {
  const services = await renderApp();
  await startTrip();
  await reportEta(services, 600);

  await reportEta(services, 900);

  expect(getMinutesLeft()).toBe(15);
  expect(getPieceCount()).toBe(5);
});

test('check 5: two fixes within 150 m finish the puzzle and give a card for the album', async () => {
  const services = await renderApp();
  await startTrip();

  const zoo = getFakePlace('Seaside Zoo');
  services.car.setPosition({ lat: zoo.lat - 0.001, lon: zoo.lon });
  await advanceTime(2);
  expect(services.database.execute('SELECT state, stepsRevealed FROM trips')).toEqual([
    { state: 'arrived', stepsRevealed: 10 },
  ]);

  await advanceTime(5);
  expect(screen.getByLabelText('The finished puzzle. We’re here!')).toBeVisible();
  await pressButton('Turn over your card');
  await advanceTime(1);
  await pressButton('Done');
  await pressButton('My cards');
  expect(screen.getAllByRole('button', { name: /, 12 Jun$/ })).toHaveLength(1);
});

test('check 6: without location permission, a 10-minute timer reveals a piece a minute', async () => {
  await renderApp(({ location }) => (location.conditions.permissionAnswer = 'denied'));
  await previewTrip();
  await pressButton('Set a timer');
  await startTimer(10);

  const pieceCounts = [getPieceCount()];
  for (let minute = 1; minute < 10; minute += 1) {
    await advanceTime(60);
    pieceCounts.push(getPieceCount());
  }
  await advanceTime(60);

  expect(pieceCounts).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  expect(screen.getByLabelText('The finished puzzle. We’re here!')).toBeOnTheScreen();
});

test('check 7: offline, the countdown continues and the cloud shows', async () => {
  const services = await renderApp();
  await startTrip();
  expect(screen.queryByLabelText('No live travel time')).toBeNull();

  await setOnline(services, false);
  await advanceTime(300);

  expect(screen.getByLabelText('No live travel time')).toBeVisible();
  expect(getMinutesLeft()).toBe(15);
});

test('check 8: three wrong answers lock the gate for 30 s', async () => {
  await renderApp();
  await pressButton('Start a trip');

  for (const wrongAnswer of [1, 2, 3]) await enterGateAnswer(wrongAnswer);
  expect(screen.getByText('Try again in 30 seconds.')).toBeVisible();
  for (let second = 1; second < 30; second += 1) await advanceTime(1);
  expect(screen.getByRole('button', { name: 'Check the answer' })).toBeDisabled();

  await advanceTime(1);
  await passGate();
  expect(screen.getByRole('heading', { name: 'Where to?' })).toBeVisible();
});

test('check 9: a voice set with only a start clip plays built-in progress clips', async () => {
  const services = await renderApp((context) => {
    context.mediaFiles.paths.add('start.wav');
    const voiceSetId = saveClip(context, 'start', { path: 'start.wav', durationSec: 2 });
    savePreferences(context, { voiceSetId });
  });
  await startTrip();

  await reportEta(services, 600);
  await advanceTime(MESSAGE_DURATION_SEC);

  expect(listVoiceClips(services)).toEqual([
    'start.wav',
    expect.stringMatching(/^audio\/bunny\/newPiece\d\.mp3$/),
    'audio/bunny/piecesLeft5.mp3',
    'audio/bunny/songsLeft3.mp3',
  ]);
});

test('check 10: the music stops in the background and resumes on return', async () => {
  const services = await renderApp();
  await startTrip();
  expect(services.audioPlayer.isMusicPlaying()).toBe(true);

  await setAppState(services, 'background');
  expect(services.audioPlayer.isMusicPlaying()).toBe(false);

  await setAppState(services, 'active');
  expect(services.audioPlayer.isMusicPlaying()).toBe(true);
});

test('check 11: ending a trip from the parent menu gives no card', async () => {
  const services = await renderApp();
  await startTrip();

  await chooseFromParentMenu(/^End trip/);
  await pressButton('End trip');

  expect(listTripStates(services)).toEqual(['ended']);
  expect(listEarnedCards(services)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Start a trip' })).toBeVisible();
});
