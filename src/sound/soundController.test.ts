import { advanceTime, createSoundHarness, waitForMessageEnd } from '../../test/sound/soundHarness';

const START_CLIPS = ['bunny/greeting', 'bunny/start', 'bunny/songsLeft4'];
const ARRIVAL_CLIPS = ['bunny/arrived', 'bunny/reward'];

let harness: Awaited<ReturnType<typeof createSoundHarness>>;

/** Returns while the first of the start message's three clips plays. */
async function beginStartMessage(): Promise<void> {
  harness.queueVoice('start');
  await advanceTime(1);
}

function getLastClipState(): string | undefined {
  return harness.audioPlayer.playedClips.at(-1)?.state;
}

function listPieceCounts(): string[] {
  return harness.listClipNames().filter((name) => name.includes('piecesLeft'));
}

beforeEach(async () => {
  harness = await createSoundHarness();
});

describe('a new piece', () => {
  test('chimes at once', () => {
    harness.revealPiece(1);
    expect(harness.listClipNames()).toEqual(['effects/newPiece']);
  });

  test('is announced 1.8 s after its chime', async () => {
    harness.revealPiece(1);
    await waitForMessageEnd();
    const [chime, firstLine] = harness.audioPlayer.playedClips;
    expect(Number(firstLine?.startedAtMs) - Number(chime?.startedAtMs)).toBe(1_800);
  });

  test('only chimes when no message is queued for it', async () => {
    harness.revealPiece(1, null);
    await waitForMessageEnd();
    expect(harness.listClipNames()).toEqual(['effects/newPiece']);
  });

  test('is announced by the selected voice', async () => {
    harness.updatePreferences({ voiceSetId: 'bear' });
    harness.revealPiece(1);
    await waitForMessageEnd();
    expect(listPieceCounts()).toEqual(['bear/piecesLeft9']);
  });

  test('only chimes when the voice is off', async () => {
    harness.updatePreferences({ voiceOn: false });
    harness.revealPiece(1);
    await waitForMessageEnd();
    expect(harness.listClipNames()).toEqual(['effects/newPiece']);
  });
});

describe('the order of messages', () => {
  test('a message without a piece follows a chime of its own', async () => {
    harness.queueVoice('start');
    await waitForMessageEnd();
    expect(harness.listClipNames()).toEqual(['effects/message', ...START_CLIPS]);
  });

  test('a message waits for the one that is playing', async () => {
    await beginStartMessage();
    harness.revealPiece(2);
    await waitForMessageEnd();
    expect(harness.listVoiceClipNames().slice(0, 4)).toEqual([...START_CLIPS, 'bunny/piecesLeft8']);
  });

  test('waiting messages merge into one, worded when it plays', async () => {
    await beginStartMessage();
    harness.revealPiece(1);
    harness.revealPiece(2);
    harness.revealPiece(3, null);
    await advanceTime(60);
    expect(listPieceCounts()).toEqual(['bunny/piecesLeft7']);
  });

  test('a progress message does not replace a waiting "almost there"', async () => {
    harness.revealPiece(8, 'almostThere');
    harness.revealPiece(9);
    await waitForMessageEnd();
    expect(harness.listVoiceClipNames()[0]).toBe('bunny/almostThere');
  });

  test('arrival replaces the chime and the waiting message', async () => {
    harness.revealPiece(9);
    harness.revealPiece(10, 'arrived');
    await advanceTime(60);
    expect(harness.listClipNames()).toEqual([
      'effects/newPiece',
      'effects/arrival',
      ...ARRIVAL_CLIPS,
    ]);
  });

  test('a clip that fails to play does not block the next message', async () => {
    harness.audioPlayer.unreadableNames.add('audio/bunny/greeting.mp3');
    await beginStartMessage();
    harness.revealPiece(1);
    await waitForMessageEnd();
    expect(listPieceCounts()).toEqual(['bunny/piecesLeft9']);
  });

  test('isSpeaking is true from the first line to the last', async () => {
    const values: boolean[] = [];
    harness.sound.isSpeaking.subscribe(() => values.push(harness.sound.isSpeaking.getSnapshot()));
    harness.queueVoice('start');
    await waitForMessageEnd();
    expect(values).toEqual([true, false]);
  });
});

test.each<[string, () => void]>([
  ['ending the trip', () => harness.trip.setValue(null)],
  ['pausing', () => harness.updateTrip({ state: 'paused' })],
  ['night mode', () => harness.updateTrip({ isNightMode: true })],
  ['turning the voice off', () => harness.updatePreferences({ voiceOn: false })],
  ['dispose', () => harness.sound.dispose()],
])('%s stops the message and discards the waiting one', async (_name, applyChange) => {
  await beginStartMessage();
  harness.queueVoice('progress');
  applyChange();
  await advanceTime(60);
  expect(harness.listVoiceClipNames()).toEqual(['bunny/greeting']);
  expect(getLastClipState()).toBe('aborted');
});

describe.each<[string, (isBlocked: boolean) => void]>([
  ['the background', (isBlocked) => harness.appState.setValue(isBlocked ? 'background' : 'active')],
  ['an interruption', (isBlocked) => harness.audioPlayer.isInterrupted.setValue(isBlocked)],
  ['another screen', (isBlocked) => harness.sound.setChildScreenVisible(!isBlocked)],
])('%s', (_name, setBlocked) => {
  test('stops the voice', async () => {
    await beginStartMessage();
    setBlocked(true);
    expect(getLastClipState()).toBe('aborted');
  });

  test('stops the music', () => {
    setBlocked(true);
    expect(harness.audioPlayer.isMusicPlaying()).toBe(false);
  });

  test('silences new pieces', async () => {
    setBlocked(true);
    harness.revealPiece(1);
    await waitForMessageEnd();
    expect(harness.listClipNames()).toEqual([]);
  });

  test('is followed by the music again', () => {
    setBlocked(true);
    setBlocked(false);
    expect(harness.audioPlayer.isMusicPlaying()).toBe(true);
  });

  test('is followed by the interrupted message, from its start', async () => {
    await beginStartMessage();
    setBlocked(true);
    setBlocked(false);
    await waitForMessageEnd();
    expect(harness.listVoiceClipNames()).toEqual(['bunny/greeting', ...START_CLIPS]);
  });

  test('is followed by one current message when the trip catches up', async () => {
    setBlocked(true);
    harness.revealPiece(1);
    setBlocked(false);
    harness.revealPiece(5);
    await advanceTime(60);
    expect(listPieceCounts()).toEqual(['bunny/piecesLeft5']);
  });

  test('postpones the arrival sounds', async () => {
    setBlocked(true);
    harness.revealPiece(10, 'arrived');
    await waitForMessageEnd();
    setBlocked(false);
    await waitForMessageEnd();
    expect(harness.listClipNames()).toEqual(['effects/arrival', ...ARRIVAL_CLIPS]);
  });
});

test('a system prompt over the app does not stop the voice', async () => {
  await beginStartMessage();
  harness.appState.setValue('inactive');
  expect(getLastClipState()).toBe('playing');
});

describe('night mode', () => {
  test('silences pieces, taps, arrival and the card', async () => {
    harness.updateTrip({ isNightMode: true });
    harness.revealPiece(9);
    harness.sound.announceRemainingTime();
    await waitForMessageEnd();
    harness.revealPiece(10, 'arrived');
    harness.sound.playEffect('cardFlip');
    await waitForMessageEnd();
    expect(harness.listClipNames()).toEqual([]);
  });

  test('stops a chime that is playing', () => {
    harness.revealPiece(1);
    harness.updateTrip({ isNightMode: true });
    expect(getLastClipState()).toBe('aborted');
  });

  test('leaves no message behind when it ends', async () => {
    harness.updateTrip({ isNightMode: true });
    harness.revealPiece(1);
    harness.updateTrip({ isNightMode: false });
    await waitForMessageEnd();
    expect(harness.listClipNames()).toEqual([]);
  });
});

describe('a tap on the car', () => {
  test('is answered once, however often it is repeated', async () => {
    for (let tapIndex = 0; tapIndex < 6; tapIndex += 1) {
      harness.sound.announceRemainingTime();
      await advanceTime(0.4);
    }
    await waitForMessageEnd();
    expect(harness.listClipNames()).toEqual(['effects/message', 'bunny/songsLeft4']);
  });

  test('is answered again after the answer has ended', async () => {
    harness.sound.announceRemainingTime();
    await waitForMessageEnd();
    harness.updateTrip({ displayedMinutes: 9 });
    harness.sound.announceRemainingTime();
    await waitForMessageEnd();
    expect(harness.listVoiceClipNames()).toEqual(['bunny/songsLeft4', 'bunny/songsLeft3']);
  });

  test('says that the trip is paused', async () => {
    harness.updateTrip({ state: 'paused' });
    harness.sound.announceRemainingTime();
    await waitForMessageEnd();
    expect(harness.listVoiceClipNames()).toEqual(['bunny/paused']);
  });
});

test('playEffect plays the effect', () => {
  harness.sound.playEffect('cardFlip');
  expect(harness.listClipNames()).toEqual(['effects/cardFlip']);
});
