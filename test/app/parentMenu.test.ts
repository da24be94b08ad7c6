import { fireEvent, screen } from '@testing-library/react-native';
import { listEarnedCards } from '../../src/storage/earnedCards';
import {
  chooseFromParentMenu,
  holdParentCorner,
  openParentMenu,
  PARENT_MENU_HOLD_MS,
  pickPlace,
  pressButton,
  pressControl,
  previewTrip,
  reportEta,
  startTimerTrip,
  startTrip,
  user,
} from '../appActions';
import { getMinutesLeft, getPieceCount, listTripStates, listVoiceClips } from '../appQueries';
import type { TestServices } from '../createTestServices';
import { advanceTime, renderApp } from '../renderApp';

async function renderTimerTrip(): Promise<TestServices> {
  const services = await renderApp();
  await startTimerTrip(10);
  return services;
}

describe('opening the menu', () => {
  test('a press shorter than 3 s does not open the gate', async () => {
    await renderTimerTrip();
    await holdParentCorner(PARENT_MENU_HOLD_MS - 100);
    expect(screen.queryByText('Grown-ups only')).toBeNull();
  });

  test('a screen reader reaches the gate without the long press', async () => {
    await renderTimerTrip();
    await fireEvent(screen.getByLabelText('Parent menu'), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    expect(screen.getByText('Grown-ups only')).toBeVisible();
  });

  test('closing the menu ends the pass', async () => {
    await renderTimerTrip();
    await chooseFromParentMenu('Close');

    await holdParentCorner(PARENT_MENU_HOLD_MS);

    expect(screen.getByText('Grown-ups only')).toBeVisible();
  });

  test('a short press explains the long one', async () => {
    await renderTimerTrip();

    await holdParentCorner(500);

    expect(screen.getByText(/hold the corner for 3 seconds/)).toBeOnTheScreen();
  });

  test('a menu that is left open closes', async () => {
    await renderTimerTrip();
    await openParentMenu();

    await advanceTime(45);

    expect(screen.queryByText('End trip')).toBeNull();
  });

  test('an unanswered gate times out to Journey', async () => {
    await renderTimerTrip();
    await holdParentCorner(PARENT_MENU_HOLD_MS);

    await advanceTime(45);

    expect(screen.getByLabelText(/^Puzzle:/)).toBeVisible();
  });
});

test('a pause holds the pieces and the minutes until the trip resumes', async () => {
  await renderTimerTrip();
  await chooseFromParentMenu(/^Pause/);
  await advanceTime(300);
  await chooseFromParentMenu(/^Resume/);
  expect([getPieceCount(), getMinutesLeft()]).toEqual([0, 10]);

  await advanceTime(60);
  expect([getPieceCount(), getMinutesLeft()]).toEqual([1, 9]);
});

test('"We’re here" arrives while paused, with one card', async () => {
  const services = await renderTimerTrip();
  await chooseFromParentMenu(/^Pause/);

  await chooseFromParentMenu('We’re here');

  expect(screen.getByRole('button', { name: 'Turn over your card' })).toBeVisible();
  expect(listEarnedCards(services)).toHaveLength(1);
});

test('"Keep going" cancels the end of a trip', async () => {
  const services = await renderTimerTrip();
  await chooseFromParentMenu(/^End trip/);

  await pressButton('Keep going');

  expect(listTripStates(services)).toEqual(['active']);
});

test('"+15 min" lengthens a timer and keeps its pieces', async () => {
  await renderTimerTrip();
  await advanceTime(180);

  await chooseFromParentMenu('+15 min');
  await pressButton('Close');

  expect([getPieceCount(), getMinutesLeft()]).toEqual([3, 22]);
});

test('night mode is silent while the pieces keep coming', async () => {
  const { audioPlayer } = await renderTimerTrip();
  await openParentMenu();
  await pressControl('switch', /^Night mode/);
  await pressButton('Close');
  const earlierClipCount = audioPlayer.playedClips.length;

  await advanceTime(120);

  expect(getPieceCount()).toBe(2);
  expect(audioPlayer.isMusicPlaying()).toBe(false);
  expect(audioPlayer.playedClips).toHaveLength(earlierClipCount);
});

test('the voice switch silences the voice and leaves the music', async () => {
  const services = await renderTimerTrip();
  await openParentMenu();
  await pressControl('switch', 'Voice');
  await pressButton('Close');
  const earlierClips = listVoiceClips(services);

  await advanceTime(120);

  expect(listVoiceClips(services)).toEqual(earlierClips);
  expect(services.audioPlayer.isMusicPlaying()).toBe(true);
});

describe('changing the destination with 5 pieces shown', () => {
  async function previewSandyCove(): Promise<TestServices> {
    const services = await renderApp();
    await startTrip();
    await reportEta(services, 600);
    services.placeService.conditions.etaSec = 2700;
    await chooseFromParentMenu(/^Change destination/);
    await pickPlace('Sandy Cove');
    return services;
  }

  test('"Keep this puzzle" continues the same trip', async () => {
    const services = await previewSandyCove();
    await pressButton('Keep this puzzle');

    expect([getPieceCount(), getMinutesLeft()]).toEqual([5, 45]);
    expect(listTripStates(services)).toEqual(['active']);
  });

  test('"Start a fresh puzzle" ends the trip and starts another', async () => {
    const services = await previewSandyCove();
    await pressButton('Start a fresh puzzle');

    expect([getPieceCount(), getMinutesLeft()]).toEqual([0, 45]);
    expect(listTripStates(services)).toEqual(['ended', 'active']);
  });
});

describe('one trip at a time', () => {
  async function startSecondTrip(): Promise<TestServices> {
    const services = await renderTimerTrip();
    await chooseFromParentMenu(/^Home screen/);
    await previewTrip();
    await pressButton('Start');
    return services;
  }

  test('Home leads back to the trip, which has kept running', async () => {
    await renderTimerTrip();
    await chooseFromParentMenu(/^Home screen/);
    await advanceTime(120);

    await pressButton('Back to the trip');

    expect(getPieceCount()).toBe(2);
  });

  test('a second trip ends the first once the parent confirms', async () => {
    const services = await startSecondTrip();
    await pressButton('End it and start');

    expect(getMinutesLeft()).toBe(20);
    expect(listTripStates(services)).toEqual(['ended', 'active']);
  });

  test('the first trip stays when the parent cancels', async () => {
    const services = await startSecondTrip();
    await pressButton('Cancel');
    expect(listTripStates(services)).toEqual(['active']);
  });
});

test('the confirmation for ending a trip offers the arrival', async () => {
  const services = await renderTimerTrip();
  await chooseFromParentMenu(/^End trip/);

  await user.press(screen.getAllByRole('button', { name: 'We’re here' }).at(-1));

  expect(listTripStates(services)).toEqual(['arrived']);
});
