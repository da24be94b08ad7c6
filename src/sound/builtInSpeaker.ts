import type { i18n as I18n } from 'i18next';
import { getClipAssetId } from '../content/voiceClips';
import {
  BUNDLED_CLIP_LANGUAGE,
  SPEECH_PITCHES,
  type BuiltInVoiceId,
  type VoiceLine,
} from '../content/voices';
import { createObservableValue, type ObservableValue } from '../domain/observableValue';
import type { Services } from '../services';
import { createLinkedAbortController } from './abortSignals';

/** Far above the longest line. An engine that never reports the end would block every message. */
const SPEECH_TIMEOUT_MS = 15_000;

/** Says lines through the phone's speech engine, or else with the bundled clips. */
export interface BuiltInSpeaker {
  spokenLanguage: ObservableValue<string>;
  /** Asks the speech engine again for an offline voice in the app's language. */
  refreshEngineVoice: () => Promise<void>;
  speakLines: (voiceId: BuiltInVoiceId, lines: VoiceLine[], signal: AbortSignal) => Promise<void>;
}

export function createBuiltInSpeaker(
  services: Pick<Services, 'audioPlayer' | 'speechEngine' | 'locale' | 'clock' | 'logger'>,
  i18n: I18n,
): BuiltInSpeaker {
  const { audioPlayer, speechEngine, locale, clock, logger } = services;
  const appLanguage = i18n.resolvedLanguage ?? i18n.language;
  const spokenLanguage = createObservableValue(BUNDLED_CLIP_LANGUAGE);
  let engineVoiceId: string | null = null;

  function setEngineVoice(voiceId: string | null): void {
    engineVoiceId = voiceId;
    spokenLanguage.setValue(voiceId === null ? BUNDLED_CLIP_LANGUAGE : appLanguage);
  }

  async function refreshEngineVoice(): Promise<void> {
    const regionalTag = locale.languageTags.find((tag) => tag.startsWith(`${appLanguage}-`));
    try {
      setEngineVoice(await speechEngine.findOfflineVoice(regionalTag ?? appLanguage));
    } catch (error) {
      logger.logWarning('Failed to list the voices of the speech engine', error);
    }
  }

  async function speakWithTimeout(
    text: string,
    options: { voiceId: string; pitch: number },
    signal: AbortSignal,
  ): Promise<void> {
    const utterance = createLinkedAbortController(signal);
    const cancelTimeout = clock.scheduleTimeout(() => utterance.abort(), SPEECH_TIMEOUT_MS);
    await speechEngine.speakText(text, options, utterance.signal).finally(cancelTimeout);
    if (utterance.signal.aborted && !signal.aborted) {
      throw new Error(`Utterance timed out after ${SPEECH_TIMEOUT_MS} ms`);
    }
  }

  async function speakLine(
    voiceId: BuiltInVoiceId,
    line: VoiceLine,
    signal: AbortSignal,
  ): Promise<void> {
    if (engineVoiceId !== null) {
      const text = i18n.t(`${voiceId}.${line.key}`, { ns: 'voice', count: line.count });
      const options = { voiceId: engineVoiceId, pitch: SPEECH_PITCHES[voiceId] };
      try {
        return await speakWithTimeout(text, options, signal);
      } catch (error) {
        logger.logWarning('Failed to speak a line; falling back to the bundled clips', error);
        setEngineVoice(null);
      }
    }
    await audioPlayer.playClip({ assetId: getClipAssetId(voiceId, line) }, signal);
  }

  return {
    spokenLanguage,
    refreshEngineVoice,
    async speakLines(voiceId, lines, signal) {
      for (const line of lines) {
        if (signal.aborted) return;
        await speakLine(voiceId, line, signal);
      }
    },
  };
}
