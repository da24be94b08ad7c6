import Speech, { type EventProps } from '@mhpdev/react-native-speech';
import { Platform, type EventSubscription } from 'react-native';
import type { SpeechEngine } from '../sound/soundServices';

async function speakUntilEnd(
  text: string,
  options: { language: string; pitch: number },
  signal: AbortSignal,
): Promise<void> {
  const utteranceId = await Speech.speak(text, options);
  if (signal.aborted) return;
  let subscriptions: EventSubscription[] = [];
  await new Promise<void>((resolve, reject) => {
    signal.addEventListener('abort', () => resolve());
    subscriptions = [
      Speech.onFinish(({ id }: EventProps) => {
        if (id === utteranceId) resolve();
      }),
      Speech.onStopped(({ id }: EventProps) => {
        if (id === utteranceId) resolve();
      }),
      Speech.onError(({ id }: EventProps) => {
        if (id === utteranceId) reject(new Error(`Utterance ${id} failed.`));
      }),
    ];
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

/**
 * A voice id is the language tag of an installed voice. Given a tag, iOS picks its standard voice,
 * whereas its list of voices includes novelty voices that the library does not mark.
 */
export function createSpeechEngine(): SpeechEngine {
  return {
    async findOfflineVoice(languageTag) {
      // iOS voices run on the device. The library omits Android's `isNetworkConnectionRequired`.
      if (Platform.OS !== 'ios') return null;
      const voices = await Speech.getAvailableVoices(languageTag.split('-')[0]);
      const voice = voices.find(({ language }) => language === languageTag) ?? voices[0];
      return voice?.language ?? null;
    },

    async speakText(text, { voiceId, pitch }, signal) {
      if (signal.aborted) return;
      // Stops synchronously with the abort, so that it cannot stop the next utterance.
      const stopSpeech = (): void => void Speech.stop();
      signal.addEventListener('abort', stopSpeech);
      try {
        // `ducking` and `silentMode` stay unset, because either would overwrite the audio session.
        await speakUntilEnd(text, { language: voiceId, pitch }, signal);
      } finally {
        signal.removeEventListener('abort', stopSpeech);
      }
    },
  };
}
