import { createWebAudioPlayer } from '../../src/adapters/webAudioPlayer';
import { createObservableValue } from '../../src/domain/observableValue';
import type { MediaFiles } from '../../src/media/mediaServices';
import type { AudioPlayer } from '../../src/sound/soundServices';

export function createBrowserAudioPlayer(mediaFiles: MediaFiles): AudioPlayer {
  const context = new AudioContext();
  // After a reload mid-trip, the autoplay policy blocks audio until the first user gesture.
  document.addEventListener('click', () => void context.resume(), { capture: true, once: true });

  return {
    isInterrupted: createObservableValue(false),
    ...createWebAudioPlayer({
      context,
      async decodeSource(source) {
        // Vite makes an imported sound evaluate to its URL.
        const url = 'path' in source ? mediaFiles.getUri(source.path) : String(source.assetId);
        const response = await fetch(url);
        return context.decodeAudioData(await response.arrayBuffer());
      },
      setEndedListener(node, listener) {
        node.onended = listener;
      },
    }),
  };
}
