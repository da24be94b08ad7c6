import { advanceTime, createSoundHarness, waitForMessageEnd } from '../../test/sound/soundHarness';

test('a message that waited over a minute in the background is discarded', async () => {
  const { appState, queueVoice, listVoiceClipNames } = await createSoundHarness();
  queueVoice('start');
  appState.setValue('background');
  await advanceTime(61);

  appState.setValue('active');
  await waitForMessageEnd();

  expect(listVoiceClipNames()).toEqual([]);
});

test('a progress message that played late suppresses the next one within 90 s', async () => {
  const { sound, revealPiece, listVoiceClipNames } = await createSoundHarness();
  sound.setChildScreenVisible(false);
  revealPiece(1);
  await advanceTime(50);
  sound.setChildScreenVisible(true);
  await advanceTime(40);
  const playedClipNames = listVoiceClipNames();

  revealPiece(2);
  await waitForMessageEnd();

  expect(playedClipNames).not.toEqual([]);
  expect(listVoiceClipNames()).toEqual(playedClipNames);
});

test('the arrival lets the playing message finish', async () => {
  const { sound, queueVoice, revealPiece } = await createSoundHarness();
  queueVoice('start');
  await advanceTime(0.6);

  revealPiece(10, 'arrived');
  await advanceTime(0);

  expect(sound.isSpeaking.getSnapshot()).toBe(true);
});
