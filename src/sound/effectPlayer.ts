import { SOUND_EFFECTS, type SoundEffectId } from '../content/soundEffects';
import type { Services } from '../services';

/** Effects may overlap each other, the voice and the music. */
export interface EffectPlayer {
  playEffect: (effectId: SoundEffectId) => void;
  stopEffects: () => void;
}

export function createEffectPlayer({
  audioPlayer,
  logger,
}: Pick<Services, 'audioPlayer' | 'logger'>): EffectPlayer {
  const playbacks = new Set<AbortController>();

  return {
    playEffect(effectId) {
      const playback = new AbortController();
      playbacks.add(playback);
      audioPlayer
        .playClip({ assetId: SOUND_EFFECTS[effectId] }, playback.signal)
        .catch((error: unknown) =>
          logger.logWarning(`Failed to play the effect ${effectId}`, error),
        )
        .finally(() => playbacks.delete(playback));
    },
    stopEffects: () => playbacks.forEach((playback) => playback.abort()),
  };
}
