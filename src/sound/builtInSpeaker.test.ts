import { advanceTime, createSoundHarness, waitForMessageEnd } from '../../test/sound/soundHarness';

function createGermanHarness(offlineLanguages = ['de']) {
  return createSoundHarness({ languageTags: ['de-AT'], offlineLanguages });
}

test.each([
  ['en', 12, 'We will be there in about 4 songs.'],
  ['de', 12, 'Noch ungefähr 4 Lieder, dann sind wir da.'],
  ['de', 3, 'Noch ungefähr ein Lied, dann sind wir da.'],
  ['fr', 12, 'On arrive dans à peu près 4 chansons.'],
  ['es', 12, 'Llegamos en 4 canciones, más o menos.'],
])('an offline %s voice tells %i minutes as "%s"', async (language, displayedMinutes, expected) => {
  const harness = await createSoundHarness({
    languageTags: [language],
    offlineLanguages: [language],
  });
  harness.updateTrip({ displayedMinutes });
  harness.sound.announceRemainingTime();
  await waitForMessageEnd();
  expect(harness.speechEngine.utterances.map(({ text }) => text)).toEqual([expected]);
  expect(harness.listVoiceClipNames()).toEqual([]);
});

test("the engine is asked for a voice of the device's region", async () => {
  const { sound, speechEngine } = await createGermanHarness();
  void sound.previewVoice('bear', new AbortController().signal);
  expect(speechEngine.utterances[0]?.voiceId).toBe('voice:de-AT');
});

test('the bear speaks at a lower pitch than the bunny', async () => {
  const { sound, speechEngine } = await createGermanHarness();
  void sound.previewVoice('bear', new AbortController().signal);
  void sound.previewVoice('bunny', new AbortController().signal);
  const [bear, bunny] = speechEngine.utterances;
  expect(bear?.pitch).toBeLessThan(Number(bunny?.pitch));
});

test.each([
  [['de'], 'de'],
  [['fr'], 'en'],
])('with offline voices for %j, builtInVoiceLanguage is %s', async (languages, expected) => {
  const { sound } = await createGermanHarness(languages);
  expect(sound.builtInVoiceLanguage.getSnapshot()).toBe(expected);
});

test('a voice installed in the system settings is found on return', async () => {
  const { sound, speechEngine, appState } = await createGermanHarness([]);
  appState.setValue('background');
  speechEngine.offlineLanguages.add('de');
  appState.setValue('active');
  await advanceTime(0);
  expect(sound.builtInVoiceLanguage.getSnapshot()).toBe('de');
});

test('a stopped utterance is not replaced by a clip', async () => {
  const harness = await createGermanHarness();
  harness.queueVoice('start');
  await advanceTime(1);
  harness.appState.setValue('background');
  await waitForMessageEnd();
  expect(harness.speechEngine.utterances.map(({ state }) => state)).toEqual(['aborted']);
  expect(harness.listVoiceClipNames()).toEqual([]);
});

describe.each(['reject', 'hang'] as const)('an engine whose behavior is to %s', (behavior) => {
  async function playStartMessage() {
    const harness = await createGermanHarness();
    harness.speechEngine.behavior = behavior;
    harness.queueVoice('start');
    await advanceTime(30);
    return harness;
  }

  test('is replaced by the bundled clips', async () => {
    const { listVoiceClipNames } = await playStartMessage();
    expect(listVoiceClipNames()).toEqual(['bunny/greeting', 'bunny/start', 'bunny/songsLeft4']);
  });

  test('changes builtInVoiceLanguage to English', async () => {
    const { sound } = await playStartMessage();
    expect(sound.builtInVoiceLanguage.getSnapshot()).toBe('en');
  });
});
