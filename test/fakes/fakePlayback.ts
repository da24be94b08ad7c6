import type { Clock } from '../../src/services';
import { runOnAbort } from '../../src/sound/abortSignals';

export interface FakePlayback {
  startedAtMs: number;
  state: 'playing' | 'finished' | 'aborted';
}

/** Updates `playback.state` and resolves after `durationMs` (never, if null) or on abort. */
export function runFakePlayback(
  clock: Clock,
  playback: FakePlayback,
  durationMs: number | null,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    function endPlayback(state: FakePlayback['state']): void {
      if (playback.state === 'playing') playback.state = state;
      resolve();
    }
    if (durationMs !== null) clock.scheduleTimeout(() => endPlayback('finished'), durationMs);
    runOnAbort(signal, () => endPlayback('aborted'));
  });
}
