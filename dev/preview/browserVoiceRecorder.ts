import type { VoiceRecorder } from '../../src/media/mediaServices';
import type { BrowserMediaFiles } from './browserMediaFiles';

const SAMPLE_INTERVAL_MS = 100;

export function createBrowserVoiceRecorder(mediaFiles: BrowserMediaFiles): VoiceRecorder {
  return {
    async requestPermission() {
      try {
        stopTracks(await navigator.mediaDevices.getUserMedia({ audio: true }));
        return true;
      } catch (error) {
        if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
        throw error;
      }
    },

    async startRecording(path, onSamples) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const stopSampling = startSampling(stream, onSamples);
      const recorder = new MediaRecorder(stream);
      const recordedContent = new Promise<Blob>((resolve) => {
        recorder.addEventListener('dataavailable', (event) => resolve(event.data));
      });
      recorder.start();
      const startTimeMs = performance.now();

      function releaseMicrophone(): void {
        recorder.stop();
        stopSampling();
        stopTracks(stream);
      }

      return {
        async stop() {
          const durationSec = (performance.now() - startTimeMs) / 1000;
          releaseMicrophone();
          await mediaFiles.writeFile(path, await recordedContent);
          return { path, durationSec };
        },
        cancel: async () => releaseMicrophone(),
      };
    },
  };
}

/** Returns a function that stops the sampling. */
function startSampling(
  stream: MediaStream,
  onSamples: (samples: Float32Array) => void,
): () => void {
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const intervalId = setInterval(() => {
    const samples = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(samples);
    onSamples(samples);
  }, SAMPLE_INTERVAL_MS);

  return () => {
    clearInterval(intervalId);
    void audioContext.close();
  };
}

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}
