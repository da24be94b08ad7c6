import { waitForAbort } from '../sound/abortSignals';
import type { AudioPlayer, AudioSource, MusicTrack } from '../sound/soundServices';

// Time constants of the exponential gain changes, which prevent clicks.
const MUSIC_GAIN_TIME_CONSTANT_SEC = 0.1;
const FADE_OUT_TIME_CONSTANT_SEC = 0.02;
const FADE_OUT_SEC = 5 * FADE_OUT_TIME_CONSTANT_SEC;

// The part of the Web Audio API that react-native-audio-api and browsers have in common.
interface GraphNode {
  connect(destination: unknown): unknown;
  disconnect(): void;
}

interface GainNode extends GraphNode {
  gain: {
    value: number;
    setTargetAtTime(target: number, startTime: number, timeConstant: number): unknown;
  };
}

interface BufferSourceNode extends GraphNode {
  buffer: unknown;
  loop: boolean;
  loopStart: number;
  loopEnd: number;
  start(when: number, offset: number): void;
  stop(when: number): void;
}

interface WebAudioBackend<SourceNode extends BufferSourceNode> {
  context: {
    currentTime: number;
    destination: unknown;
    resume(): Promise<void>;
    createGain(): GainNode;
    createBufferSource(): SourceNode;
  };
  decodeSource: (source: AudioSource) => Promise<unknown>;
  setEndedListener: (node: SourceNode, listener: (() => void) | null) => void;
}

/** Decodes a sound for each playback and releases it at the end, so memory holds what plays. */
export function createWebAudioPlayer<SourceNode extends BufferSourceNode>({
  context,
  decodeSource,
  setEndedListener,
}: WebAudioBackend<SourceNode>): Omit<AudioPlayer, 'isInterrupted'> {
  const musicOutput = context.createGain();
  let musicGain = 0;
  musicOutput.gain.value = musicGain;
  musicOutput.connect(context.destination);

  async function playSource(
    source: AudioSource,
    loop: MusicTrack | null,
    signal: AbortSignal,
  ): Promise<void> {
    if (signal.aborted) return;
    const aborted = waitForAbort(signal);
    // The context is suspended at first, in the background and after an interruption.
    const prepared = Promise.all([decodeSource(source), context.resume()]);
    const result = await Promise.race([prepared, aborted]);
    if (!result || signal.aborted) return;

    const fader = context.createGain();
    const node = context.createBufferSource();
    // react-native-audio-api resets `loopEnd` when `buffer` is set, so `buffer` comes first.
    node.buffer = result[0];
    if (loop) {
      node.loop = true;
      node.loopStart = loop.loopStartSec;
      node.loopEnd = loop.loopEndSec;
    }
    node.connect(fader);
    fader.connect(loop ? musicOutput : context.destination);

    const ended = new Promise<'ended'>((resolve) => {
      setEndedListener(node, () => {
        setEndedListener(node, null);
        node.disconnect();
        fader.disconnect();
        node.buffer = null;
        resolve('ended');
      });
    });
    node.start(context.currentTime, loop?.loopStartSec ?? 0);

    if ((await Promise.race([ended, aborted])) === 'ended') return;
    fader.gain.setTargetAtTime(0, context.currentTime, FADE_OUT_TIME_CONSTANT_SEC);
    node.stop(context.currentTime + FADE_OUT_SEC);
  }

  return {
    playClip: (source, signal) => playSource(source, null, signal),
    playMusic: (track, signal) => playSource({ assetId: track.assetId }, track, signal),
    setMusicGain(gain) {
      // An unchanged gain would only lengthen the parameter's automation queue.
      if (gain === musicGain) return;
      musicGain = gain;
      musicOutput.gain.setTargetAtTime(gain, context.currentTime, MUSIC_GAIN_TIME_CONSTANT_SEC);
    },
  };
}
