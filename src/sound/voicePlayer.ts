import { resolveBuiltInVoiceId, type VoiceLine } from '../content/voices';
import { createObservableValue, type ObservableValue } from '../domain/observableValue';
import { VOICE_SLOTS, type CustomVoiceSet, type RecordedClip } from '../domain/voiceSet';
import type { Services } from '../services';
import type { StoredData } from '../storage/store';
import type { TripView } from '../trip/tripTypes';
import { createLinkedAbortController } from './abortSignals';
import type { BuiltInSpeaker } from './builtInSpeaker';
import { composeMessage, type MessageKind } from './voiceMessages';

const PREVIEW_LINES: VoiceLine[] = [{ key: 'greeting' }, { key: 'songsLeft', count: 3 }];

/** Plays one voice at a time: each call stops the previous one. Only `playRecording` rejects. */
export interface VoicePlayer {
  isSpeaking: ObservableValue<boolean>;
  playMessage: (kind: MessageKind, trip: TripView, signal: AbortSignal) => Promise<void>;
  playSample: (voiceSetId: string, signal: AbortSignal) => Promise<void>;
  playRecording: (path: string, signal: AbortSignal) => Promise<void>;
  stopVoice: () => void;
}

export function createVoicePlayer(
  { audioPlayer, logger }: Pick<Services, 'audioPlayer' | 'logger'>,
  store: ObservableValue<StoredData>,
  builtInSpeaker: BuiltInSpeaker,
): VoicePlayer {
  const isSpeaking = createObservableValue(false);
  let currentPlayback: AbortController | null = null;

  async function runExclusively(
    parentSignal: AbortSignal,
    playVoice: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    currentPlayback?.abort();
    const playback = createLinkedAbortController(parentSignal);
    currentPlayback = playback;
    isSpeaking.setValue(true);
    try {
      await playVoice(playback.signal);
    } finally {
      if (currentPlayback === playback) isSpeaking.setValue(false);
    }
  }

  function getRecordedClips(voiceSetId: string): CustomVoiceSet['clips'] {
    const { customVoiceSet } = store.getSnapshot();
    return customVoiceSet?.id === voiceSetId ? customVoiceSet.clips : {};
  }

  async function playClipOrLines(
    voiceSetId: string,
    clip: RecordedClip | undefined,
    lines: VoiceLine[],
    signal: AbortSignal,
  ): Promise<void> {
    if (clip) {
      try {
        return await audioPlayer.playClip({ path: clip.path }, signal);
      } catch (error) {
        logger.logWarning(`Failed to play ${clip.path}; falling back to the built-in voice`, error);
      }
    }
    await builtInSpeaker
      .speakLines(resolveBuiltInVoiceId(voiceSetId), lines, signal)
      .catch((error: unknown) => logger.logWarning('Failed to play a bundled clip', error));
  }

  return {
    isSpeaking,
    playMessage(kind, trip, parentSignal) {
      const { voiceSetId } = store.getSnapshot().preferences;
      const clip = kind === 'remainingTime' ? undefined : getRecordedClips(voiceSetId)[kind];
      return runExclusively(parentSignal, (signal) =>
        playClipOrLines(voiceSetId, clip, composeMessage(kind, trip), signal),
      );
    },
    playSample(voiceSetId, parentSignal) {
      const clips = getRecordedClips(voiceSetId);
      const firstClip = VOICE_SLOTS.map((slot) => clips[slot]).find(Boolean);
      return runExclusively(parentSignal, (signal) =>
        playClipOrLines(voiceSetId, firstClip, PREVIEW_LINES, signal),
      );
    },
    playRecording: (path, parentSignal) =>
      runExclusively(parentSignal, (signal) => audioPlayer.playClip({ path }, signal)),
    stopVoice: () => currentPlayback?.abort(),
  };
}
