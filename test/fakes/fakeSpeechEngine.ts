import type { Clock } from '../../src/services';
import type { SpeechEngine } from '../../src/sound/soundServices';
import { runFakePlayback, type FakePlayback } from './fakePlayback';

const UTTERANCE_DURATION_MS = 2_000;

interface Utterance extends FakePlayback {
  text: string;
  voiceId: string;
  pitch: number;
}

export interface FakeSpeechEngine extends SpeechEngine {
  /** Languages with an offline voice, such as 'de'. Empty at first, so the bundled clips play. */
  offlineLanguages: Set<string>;
  /** 'hang' never reports the end of an utterance. */
  behavior: 'speak' | 'reject' | 'hang';
  utterances: Utterance[];
}

export function createFakeSpeechEngine(clock: Clock): FakeSpeechEngine {
  const engine: FakeSpeechEngine = {
    offlineLanguages: new Set(),
    behavior: 'speak',
    utterances: [],
    async findOfflineVoice(languageTag) {
      const { language } = new Intl.Locale(languageTag);
      return engine.offlineLanguages.has(language) ? `voice:${languageTag}` : null;
    },
    async speakText(text, options, signal) {
      if (engine.behavior === 'reject') throw new Error('The speech engine failed.');
      const startedAtMs = clock.getMonotonicTimeMs();
      const utterance: Utterance = { text, ...options, startedAtMs, state: 'playing' };
      engine.utterances.push(utterance);
      const durationMs = engine.behavior === 'hang' ? null : UTTERANCE_DURATION_MS;
      await runFakePlayback(clock, utterance, durationMs, signal);
    },
  };
  return engine;
}
