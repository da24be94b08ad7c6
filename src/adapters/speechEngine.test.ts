import Speech from '@mhpdev/react-native-speech';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createSpeechEngine } from './speechEngine';

jest.mock('@mhpdev/react-native-speech', () => {
  const { DeviceEventEmitter: emitter } = jest.requireActual('react-native');
  const createSubscriber = (eventName: string) => (listener: unknown) =>
    emitter.addListener(eventName, listener);
  return {
    getAvailableVoices: jest.fn(async (prefix: string) =>
      [{ language: 'en-AU' }, { language: 'en-GB' }].filter(({ language }) =>
        language.startsWith(prefix),
      ),
    ),
    speak: jest.fn(async () => 'utterance-1'),
    stop: jest.fn(async () => {}),
    onFinish: createSubscriber('finish'),
    onStopped: createSubscriber('stopped'),
    onError: createSubscriber('error'),
  };
});

const engine = createSpeechEngine();
let utterance: AbortController;

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

function speakText(): Promise<void> {
  return engine.speakText('Hello', { voiceId: 'en-GB', pitch: 0.8 }, utterance.signal);
}

async function emitEvent(eventName: string, id = 'utterance-1'): Promise<void> {
  await flushPromises();
  DeviceEventEmitter.emit(eventName, { id });
}

beforeEach(() => {
  jest.clearAllMocks();
  utterance = new AbortController();
});

afterEach(() => utterance.abort());

test.each([
  ['en-GB', 'en-GB'],
  ['en-DE', 'en-AU'],
  ['de-DE', null],
])('on iOS, the voice for %s is %s', async (languageTag, expected) => {
  expect(await engine.findOfflineVoice(languageTag)).toBe(expected);
});

test('on Android, no voice is known to work offline', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const voiceId = await engine.findOfflineVoice('en-GB');
  platform.restore();
  expect(voiceId).toBeNull();
});

test('speaks without the options that would overwrite the audio session', () => {
  void speakText();
  expect(Speech.speak).toHaveBeenCalledWith('Hello', { language: 'en-GB', pitch: 0.8 });
});

test.each(['finish', 'stopped'])('resolves on the %s event', async (eventName) => {
  const ended = speakText();
  await emitEvent(eventName);
  await expect(ended).resolves.toBeUndefined();
});

test("ignores another utterance's events", async () => {
  const onResolved = jest.fn();
  void speakText().then(onResolved);
  await emitEvent('stopped', 'utterance-0');
  await flushPromises();
  expect(onResolved).not.toHaveBeenCalled();
});

test('rejects on the error event', async () => {
  const ended = speakText();
  await emitEvent('error');
  await expect(ended).rejects.toThrow('utterance-1');
});

test('rejects when the utterance cannot be queued', async () => {
  jest.mocked(Speech.speak).mockRejectedValueOnce(new Error('speech_error'));
  await expect(speakText()).rejects.toThrow('speech_error');
});

test('stops the speech and resolves on abort', async () => {
  const ended = speakText();
  await flushPromises();
  utterance.abort();
  await ended;
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('stops the speech on an abort before the utterance is queued', async () => {
  const ended = speakText();
  utterance.abort();
  await ended;
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('an abort after the end does not stop later speech', async () => {
  await Promise.all([speakText(), emitEvent('finish')]);
  utterance.abort();
  expect(Speech.stop).not.toHaveBeenCalled();
});

test('removes its listeners at the end', async () => {
  await Promise.all([speakText(), emitEvent('finish')]);
  expect(DeviceEventEmitter.listenerCount('finish')).toBe(0);
});
