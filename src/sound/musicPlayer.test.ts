import { advanceTime, createSoundHarness, waitForMessageEnd } from '../../test/sound/soundHarness';
import { MUSIC_TRACKS } from '../content/music';

let harness: Awaited<ReturnType<typeof createSoundHarness>>;

function listTrackNames(): string[] {
  return harness.audioPlayer.playedMusic.map(({ name }) => name);
}

beforeEach(async () => {
  harness = await createSoundHarness();
});

test.each<[string, () => void]>([
  ['turning it off', () => harness.updatePreferences({ musicOn: false })],
  ['night mode', () => harness.updateTrip({ isNightMode: true })],
  ['ending the trip', () => harness.trip.setValue(null)],
  ['dispose', () => harness.sound.dispose()],
])('%s stops the music', (_name, applyChange) => {
  applyChange();
  expect(harness.audioPlayer.playedMusic.map(({ state }) => state)).toEqual(['aborted']);
});

test('a change of volume applies without a restart', () => {
  harness.updatePreferences({ musicVolume: 0.25 });
  expect(harness.audioPlayer.getMusicGain()).toBe(0.25);
  expect(listTrackNames()).toHaveLength(1);
});

test('the music dips by 10 dB under the voice', async () => {
  harness.updatePreferences({ musicVolume: 1 });
  harness.queueVoice('start');
  await advanceTime(1);
  expect(20 * Math.log10(harness.audioPlayer.getMusicGain())).toBeCloseTo(-10);
});

test('the music returns to its volume after the voice', async () => {
  harness.queueVoice('start');
  await waitForMessageEnd();
  expect(harness.audioPlayer.getMusicGain()).toBe(0.7);
});

test('the track changes after exactly two loops', async () => {
  const [{ loopStartSec, loopEndSec }] = MUSIC_TRACKS;
  await advanceTime(150);
  const [first, second] = harness.audioPlayer.playedMusic;
  const expectedMs = 2 * (loopEndSec - loopStartSec) * 1000;
  expect(Number(second?.startedAtMs) - Number(first?.startedAtMs)).toBe(expectedMs);
});

test('every track plays before the first one returns', async () => {
  await advanceTime(15 * 60);
  const names = listTrackNames();
  expect(names.indexOf(names[0] ?? '', 1)).toBe(MUSIC_TRACKS.length);
});

test('only one track plays at a time', async () => {
  await advanceTime(15 * 60);
  expect(harness.audioPlayer.playedMusic.filter(({ state }) => state === 'playing')).toHaveLength(
    1,
  );
});

test('stopped music does not rotate', async () => {
  harness.updatePreferences({ musicOn: false });
  await advanceTime(15 * 60);
  expect(listTrackNames()).toHaveLength(1);
});

test('the rotation continues past an unreadable track', async () => {
  harness.audioPlayer.unreadableNames.add('audio/music/waltz.mp3');
  await advanceTime(200);
  expect(listTrackNames()).toEqual(['audio/music/meadow.mp3', 'audio/music/stroll.mp3']);
});

describe('previewMusic', () => {
  beforeEach(() => {
    harness.sound.setChildScreenVisible(false);
    harness.updatePreferences({ musicOn: false });
  });

  test('plays outside a trip screen, with the music off', () => {
    void harness.sound.previewMusic(new AbortController().signal);
    expect(harness.audioPlayer.isMusicPlaying()).toBe(true);
  });

  test('stops on abort', async () => {
    const preview = new AbortController();
    const ended = harness.sound.previewMusic(preview.signal);
    preview.abort();
    await ended;
    expect(harness.audioPlayer.isMusicPlaying()).toBe(false);
  });

  test('stops in the background', () => {
    void harness.sound.previewMusic(new AbortController().signal);
    harness.appState.setValue('background');
    expect(harness.audioPlayer.isMusicPlaying()).toBe(false);
  });
});
