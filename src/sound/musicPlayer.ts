import { MUSIC_TRACKS } from '../content/music';
import type { Services } from '../services';

const LOOPS_PER_TRACK = 2;

/** Plays the tracks in rotation. After a stop, the same track starts again. */
export interface MusicPlayer {
  setPlaying: (isPlaying: boolean) => void;
}

export function createMusicPlayer({
  audioPlayer,
  clock,
  logger,
}: Pick<Services, 'audioPlayer' | 'clock' | 'logger'>): MusicPlayer {
  let trackIndex = 0;
  let stopTrack: (() => void) | null = null;

  function startTrack(): void {
    const track = MUSIC_TRACKS[trackIndex] ?? MUSIC_TRACKS[0];
    const playback = new AbortController();
    audioPlayer
      .playMusic(track, playback.signal)
      .catch((error: unknown) => logger.logWarning('Failed to play a music track', error));

    // Each loop ends on a rest, so the change of track cuts no note.
    const durationMs = (track.loopEndSec - track.loopStartSec) * LOOPS_PER_TRACK * 1000;
    const cancelRotation = clock.scheduleTimeout(() => {
      playback.abort();
      trackIndex = (trackIndex + 1) % MUSIC_TRACKS.length;
      startTrack();
    }, durationMs);

    stopTrack = () => {
      cancelRotation();
      playback.abort();
      stopTrack = null;
    };
  }

  return {
    setPlaying(isPlaying) {
      if (!isPlaying) stopTrack?.();
      else if (!stopTrack) startTrack();
    },
  };
}
