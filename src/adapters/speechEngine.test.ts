import { nativeModules } from '../../test/nativeModules';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AudioManager } from 'react-native-audio-api';
import { createSpeechEngine } from './speechEngine';

jest.mock('react-native-audio-api', () => ({
  AudioManager: { setAudioSessionActivity: jest.fn(async () => {}) },
}));

const { OfflineSpeech } = nativeModules;
const engine = createSpeechEngine();

function createPendingPromise(): Promise<void> {
  return new Promise(() => {});
}

beforeEach(() => jest.clearAllMocks());

describe('findOfflineVoice', () => {
  const canadian = { id: 'canadian', languageTag: 'fr-CA', quality: 1 };
  const french = { id: 'french', languageTag: 'fr-FR', quality: 1 };
  const enhancedFrench = { id: 'french-enhanced', languageTag: 'fr-FR', quality: 2 };

  function findVoiceId(languageTag: string, voices: (typeof french)[]): Promise<string | null> {
    OfflineSpeech.listVoices.mockResolvedValueOnce(voices);
    return engine.findOfflineVoice(languageTag);
  }

  test('lists the voices by the language code alone', async () => {
    await findVoiceId('fr-CA', []);
    expect(OfflineSpeech.listVoices).toHaveBeenCalledWith('fr');
  });

  test("prefers the user's region to a higher quality", async () => {
    expect(await findVoiceId('fr-CA', [enhancedFrench, canadian])).toBe('canadian');
  });

  test('prefers the higher quality within a region', async () => {
    expect(await findVoiceId('fr-FR', [french, enhancedFrench])).toBe('french-enhanced');
  });

  test("prefers the fallback region when the user's region has no voice", async () => {
    expect(await findVoiceId('fr-CH', [canadian, french])).toBe('french');
  });

  test('accepts any region when the fallback region has no voice either', async () => {
    expect(await findVoiceId('fr-CH', [canadian])).toBe('canadian');
  });

  test('does not depend on the order of equal voices', async () => {
    const otherFrench = { ...french, id: 'other' };
    expect(await findVoiceId('fr-FR', [otherFrench, french])).toBe(
      await findVoiceId('fr-FR', [french, otherFrench]),
    );
  });

  test('returns null without a voice', async () => {
    expect(await findVoiceId('fr-FR', [])).toBeNull();
  });
});

describe('speakText', () => {
  let abortController: AbortController;

  function speakText(): Promise<void> {
    return engine.speakText('Hello', { voiceId: 'daniel', pitch: 0.8 }, abortController.signal);
  }

  beforeEach(() => {
    abortController = new AbortController();
  });

  test('passes the text, the voice and the pitch', async () => {
    await speakText();
    expect(OfflineSpeech.speakText).toHaveBeenCalledWith('Hello', 'daniel', 0.8);
  });

  test('waits for the audio session to be active', async () => {
    jest.mocked(AudioManager.setAudioSessionActivity).mockReturnValueOnce(createPendingPromise());
    void speakText();
    await flushPromises();
    expect(OfflineSpeech.speakText).not.toHaveBeenCalled();
  });

  test('stays pending until the speech ends', async () => {
    OfflineSpeech.speakText.mockReturnValueOnce(createPendingPromise());
    const onResolved = jest.fn();
    void speakText().then(onResolved);
    await flushPromises();
    expect(onResolved).not.toHaveBeenCalled();
  });

  test('rejects when the engine fails', async () => {
    OfflineSpeech.speakText.mockRejectedValueOnce(new Error('The utterance failed'));
    await expect(speakText()).rejects.toThrow('The utterance failed');
  });

  test('stops the speech and resolves on abort, even if the engine never responds', async () => {
    OfflineSpeech.speakText.mockReturnValueOnce(createPendingPromise());
    const ended = speakText();
    await flushPromises();
    abortController.abort();
    await ended;
    expect(OfflineSpeech.stopSpeech).toHaveBeenCalledTimes(1);
  });

  test('does not speak after an abort during the activation', async () => {
    const ended = speakText();
    abortController.abort();
    await ended;
    expect(OfflineSpeech.speakText).not.toHaveBeenCalled();
  });

  test('an abort after the end does not stop later speech', async () => {
    await speakText();
    abortController.abort();
    expect(OfflineSpeech.stopSpeech).not.toHaveBeenCalled();
  });
});
