import { act, screen } from '@testing-library/react-native';
import { getFakePlace } from '../../dev/standIns/fakePlaceService';
import {
  chooseFromParentMenu,
  passGate,
  pressButton,
  pressControl,
  startTimerTrip,
  startTrip,
} from '../appActions';
import { getPieceCount, listTripStates, listVoiceClips } from '../appQueries';
import { advanceTime, renderApp } from '../renderApp';

const CAR_LABEL = /How much longer\?$/;
const MESSAGE_DURATION_SEC = 15;

test('the screen stays awake only while Journey shows', async () => {
  const { keepAwake } = await renderApp();
  await startTimerTrip(10);
  expect(keepAwake.getSnapshot()).toBe(true);

  await chooseFromParentMenu(/^Home screen/);
  expect(keepAwake.getSnapshot()).toBe(false);
});

test('the padlock shows only while the child lock is on', async () => {
  const { childLock } = await renderApp();
  await startTimerTrip(10);
  expect(screen.queryByLabelText('The child lock is on')).toBeNull();

  await act(() => childLock.setValue(true));
  expect(screen.getByLabelText('The child lock is on')).toBeVisible();
});

test('the child can turn the music off', async () => {
  const { audioPlayer } = await renderApp();
  await startTimerTrip(10);

  await pressControl('switch', 'Music');

  expect(audioPlayer.isMusicPlaying()).toBe(false);
});

test('a 429 response shows a notice for the parent', async () => {
  const { placeService } = await renderApp();
  await startTrip();

  placeService.conditions.failure = 429;
  await advanceTime(60);

  expect(screen.getByText(/^Live travel times are unavailable/)).toBeOnTheScreen();
});

describe('"How much longer?"', () => {
  test('a tap on the car shows the answer in songs', async () => {
    await renderApp();
    await startTimerTrip(12);

    await pressButton(CAR_LABEL);

    expect(screen.getByLabelText('4 songs to go')).toBeOnTheScreen();
  });

  test('repeated taps give one spoken answer', async () => {
    const services = await renderApp();
    await startTimerTrip(12);
    await advanceTime(MESSAGE_DURATION_SEC);
    const earlierClipCount = listVoiceClips(services).length;

    for (let tap = 0; tap < 5; tap += 1) await pressButton(CAR_LABEL);
    await advanceTime(MESSAGE_DURATION_SEC);

    expect(listVoiceClips(services).slice(earlierClipCount)).toEqual([
      'audio/bunny/songsLeft4.mp3',
    ]);
  });

  test('a tap while paused says that the trip is paused', async () => {
    const services = await renderApp();
    await startTimerTrip(12);
    await chooseFromParentMenu(/^Pause/);

    await pressButton('The friends are having a picnic. How much longer?');
    await advanceTime(MESSAGE_DURATION_SEC);

    expect(listVoiceClips(services).at(-1)).toBe('audio/bunny/paused.mp3');
  });

  test('a tap in a traffic jam says that the traffic is slow', async () => {
    const services = await renderApp();
    await startTrip();
    services.car.setPace(0.1);
    await advanceTime(300);

    await pressButton(CAR_LABEL);
    await advanceTime(MESSAGE_DURATION_SEC);

    expect(listVoiceClips(services)).toContain('audio/bunny/slowTraffic.mp3');
  });
});

describe('"Are we there?"', () => {
  test('shows after 2 minutes stopped within 1 km', async () => {
    const { car } = await renderApp();
    await startTrip();
    const zoo = getFakePlace('Seaside Zoo');
    car.setPosition({ lat: zoo.lat - 0.005, lon: zoo.lon });

    await advanceTime(110);
    expect(screen.queryByRole('button', { name: 'Are we there?' })).toBeNull();
    await advanceTime(15);
    expect(screen.getByRole('button', { name: 'Are we there?' })).toBeVisible();
  });

  test('lets a parent confirm the arrival when the countdown ends without a fix', async () => {
    const services = await renderApp();
    await startTrip('Corner Playground');
    services.location.conditions.hasSignal = false;
    await advanceTime(180);
    expect(getPieceCount()).toBe(9);

    await pressButton('Are we there?');
    await passGate();
    await pressButton('We’re here');

    expect(listTripStates(services)).toEqual(['arrived']);
  });
});
