import { createObservableValue, type ObservableValue } from '../domain/observableValue';
import { MAX_RECORDING_SEC, type VoiceSlot } from '../domain/voiceSet';
import type { Services } from '../services';
import { getInputLevel } from './inputLevel';
import type { Recording } from './mediaServices';
import { deleteUnusedFile, replaceClip, type MediaContext } from './storedMedia';

/** A shorter clip is a double tap, and must not replace a real one. */
const MIN_RECORDING_SEC = 0.5;
export const LEVEL_HISTORY_LENGTH = 8;

export type RecordingState =
  | { status: 'idle' | 'starting' | 'saving' | 'saved' | 'denied' | 'tooShort' | 'failed' }
  /** `levels` holds the latest input levels, newest first. */
  | { status: 'recording'; elapsedSec: number; levels: number[] };

export interface RecordingController extends ObservableValue<RecordingState> {
  /** Asks for permission, records, and resolves once the clip is stored or dropped. Never rejects. */
  recordClip: (slot: VoiceSlot) => Promise<void>;
  /** Stores the clip. This also happens after `MAX_RECORDING_SEC`. */
  stopRecording: () => void;
  /** Keeps the slot's previous clip. This also happens when the app goes to the background. */
  cancelRecording: () => void;
  /** Returns from `denied`, `tooShort` or `failed` to `idle`. */
  clearError: () => void;
}

type RecordingContext = MediaContext & Pick<Services, 'voiceRecorder' | 'clock' | 'appState'>;
type EndAction = 'stop' | 'cancel';

export function createRecordingController(context: RecordingContext): RecordingController {
  const { voiceRecorder, clock, appState } = context;
  const state = createObservableValue<RecordingState>({ status: 'idle' });
  /** Null while no `recordClip` call is running. */
  let requestEnd: ((action: EndAction) => void) | null = null;
  let startTimeMs = 0;

  async function recordClip(slot: VoiceSlot): Promise<void> {
    if (requestEnd) return;
    const endRequest = new Promise<EndAction>((resolve) => (requestEnd = resolve));
    const path = `voice-${context.random.createUuid()}.wav`;
    state.setValue({ status: 'starting' });

    let finalState: RecordingState;
    try {
      finalState = await runRecording(slot, path, endRequest);
    } catch (error) {
      context.logger.logWarning(`Failed to record the clip of slot ${slot}`, error);
      await deleteUnusedFile(context, path);
      finalState = { status: 'failed' };
    }
    requestEnd = null;
    state.setValue(finalState);
  }

  async function runRecording(
    slot: VoiceSlot,
    path: string,
    endRequest: Promise<EndAction>,
  ): Promise<RecordingState> {
    if (!(await voiceRecorder.requestPermission())) return { status: 'denied' };

    const recording = await voiceRecorder.startRecording(path, publishLevel);
    startTimeMs = clock.getMonotonicTimeMs();
    state.setValue({ status: 'recording', elapsedSec: 0, levels: [] });

    if ((await waitForEnd(endRequest)) === 'stop') return storeRecording(slot, recording);
    await recording.cancel();
    return { status: 'idle' };
  }

  async function waitForEnd(endRequest: Promise<EndAction>): Promise<EndAction> {
    const cancelTimeout = clock.scheduleTimeout(stopRecording, MAX_RECORDING_SEC * 1000);
    const unsubscribe = appState.subscribe(() => {
      if (appState.getSnapshot() === 'background') cancelRecording();
    });
    const action = await endRequest;
    cancelTimeout();
    unsubscribe();
    return action;
  }

  async function storeRecording(slot: VoiceSlot, recording: Recording): Promise<RecordingState> {
    state.setValue({ status: 'saving' });
    const clip = await recording.stop();
    if (clip.durationSec < MIN_RECORDING_SEC) {
      await deleteUnusedFile(context, clip.path);
      return { status: 'tooShort' };
    }
    await replaceClip(context, slot, clip);
    return { status: 'saved' };
  }

  function publishLevel(samples: Float32Array): void {
    const currentState = state.getSnapshot();
    if (currentState.status !== 'recording') return;
    state.setValue({
      ...currentState,
      elapsedSec: (clock.getMonotonicTimeMs() - startTimeMs) / 1000,
      levels: [getInputLevel(samples), ...currentState.levels].slice(0, LEVEL_HISTORY_LENGTH),
    });
  }

  function stopRecording(): void {
    requestEnd?.('stop');
  }

  function cancelRecording(): void {
    requestEnd?.('cancel');
  }

  return {
    getSnapshot: state.getSnapshot,
    subscribe: state.subscribe,
    recordClip,
    stopRecording,
    cancelRecording,
    clearError() {
      if (!requestEnd) state.setValue({ status: 'idle' });
    },
  };
}
