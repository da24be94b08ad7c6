import type { SpeechEngine } from '../../src/sound/soundServices';

const VOICE_LIST_TIMEOUT_MS = 1_000;

/** Chromium loads its voices after the first query, and fires no event if it has none. */
async function listVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
    });
  }
  return speechSynthesis.getVoices();
}

export function createBrowserSpeechEngine(): SpeechEngine {
  return {
    async findOfflineVoice(languageTag) {
      const { language } = new Intl.Locale(languageTag);
      const voices = (await listVoices()).filter(
        (voice) => voice.localService && voice.lang.split('-')[0] === language,
      );
      return (voices.find((voice) => voice.lang === languageTag) ?? voices[0])?.voiceURI ?? null;
    },

    async speakText(text, { voiceId, pitch }, signal) {
      if (signal.aborted) return;
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice =
        speechSynthesis.getVoices().find(({ voiceURI }) => voiceURI === voiceId) ?? null;
      utterance.pitch = pitch;

      const { promise: ended, resolve, reject } = Promise.withResolvers<void>();
      function stopSpeech(): void {
        resolve();
        speechSynthesis.cancel();
      }
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) => reject(new Error(`The utterance failed: ${error}.`));
      signal.addEventListener('abort', stopSpeech);
      speechSynthesis.speak(utterance);
      await ended.finally(() => signal.removeEventListener('abort', stopSpeech));
    },
  };
}
