import { waitForAbort } from '../sound/abortSignals';
import type { SpeechEngine } from '../sound/soundServices';
import { activateSession } from './audioSession';
import NativeOfflineSpeech, { type OfflineVoice } from './specs/NativeOfflineSpeech';

/** The preferred accents when the device has no voice for the user's own region. */
const FALLBACK_LANGUAGE_TAGS = ['de-DE', 'en-US', 'es-ES', 'fr-FR'];

function selectVoice(voices: OfflineVoice[], languageTag: string): OfflineVoice | undefined {
  // The id breaks a tie, so that the voice is the same at every launch.
  const sortedVoices = [...voices].sort((a, b) => b.quality - a.quality || (a.id < b.id ? -1 : 1));
  return (
    sortedVoices.find((voice) => voice.languageTag === languageTag) ??
    sortedVoices.find((voice) => FALLBACK_LANGUAGE_TAGS.includes(voice.languageTag)) ??
    sortedVoices[0]
  );
}

export function createSpeechEngine(): SpeechEngine {
  return {
    async findOfflineVoice(languageTag) {
      const [languageCode = languageTag] = languageTag.split('-');
      const voices = await NativeOfflineSpeech.listVoices(languageCode);
      return selectVoice(voices, languageTag)?.id ?? null;
    },

    async speakText(text, { voiceId, pitch }, signal) {
      // In iOS's default category, speech would stop other apps' audio and obey the silent switch.
      await activateSession();
      if (signal.aborted) return;

      // Stops synchronously with the abort, so that it cannot stop the next utterance.
      const stopSpeech = (): void => NativeOfflineSpeech.stopSpeech();
      signal.addEventListener('abort', stopSpeech);
      try {
        const ended = NativeOfflineSpeech.speakText(text, voiceId, pitch);
        await Promise.race([ended, waitForAbort(signal)]);
      } finally {
        signal.removeEventListener('abort', stopSpeech);
      }
    },
  };
}
