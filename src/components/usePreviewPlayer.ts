import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

interface PreviewPlayer {
  /** The id of the preview that is playing, or null. */
  playingId: string | null;
  /** Stops the previous preview. Settles as `playAudio` does. */
  startPreview: (id: string, playAudio: (signal: AbortSignal) => Promise<void>) => Promise<void>;
  stopPreview: () => void;
}

/** Plays one preview at a time, and stops it when the screen loses the focus. */
export function usePreviewPlayer(): PreviewPlayer {
  const [playingId, setPlayingId] = useState<string | null>(null);
  const currentPlayback = useRef<AbortController>(null);
  const stopPreview = useCallback(() => currentPlayback.current?.abort(), []);
  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));

  function startPreview(
    id: string,
    playAudio: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    stopPreview();
    const playback = new AbortController();
    currentPlayback.current = playback;
    setPlayingId(id);
    return playAudio(playback.signal).finally(() => {
      if (currentPlayback.current === playback) setPlayingId(null);
    });
  }

  return { playingId, startPreview, stopPreview };
}
