import type { Clock } from '../services';
import type { MessageKind } from './voiceMessages';

/** The piece's animation takes 600 ms, and the car's 1.2 s. */
const PIECE_ANIMATION_MS = 1_800;
const MESSAGE_CHIME_MS = 500;

/** A message of `EXPIRING_KINDS` that has waited longer is stale and is discarded. */
const MAX_WAIT_MS = 60_000;
const EXPIRING_KINDS: MessageKind[] = ['remainingTime', 'start', 'progress'];
/**
 * The trip queues progress messages 90 s apart, but one can wait behind a call or another screen.
 * The margin allows for the different chime delays of two messages that are on time.
 */
const MIN_PROGRESS_INTERVAL_MS = 85_000;

const PRIORITIES: Record<MessageKind, number> = {
  remainingTime: 0,
  start: 1,
  progress: 2,
  almostThere: 3,
  arrived: 4,
};

/** Plays messages sequentially. At most one waits, because a newer message supersedes it. */
export interface MessageQueue {
  /** Replaces the waiting message, unless that one has a higher priority. */
  enqueueMessage: (kind: MessageKind) => void;
  /** Call with a piece's chime: the next message follows the animation, with no second chime. */
  delayForAnimation: () => void;
  /** Suspending stops the current message, which then plays again from its start. */
  setSuspended: (isSuspended: boolean) => void;
  discardWaitingMessage: () => void;
  /** Stops the current message and discards the waiting one. */
  clearMessages: () => void;
  isIdle: () => boolean;
}

export function createMessageQueue(options: {
  clock: Clock;
  playChime: () => void;
  playMessage: (kind: MessageKind, signal: AbortSignal) => Promise<void>;
}): MessageQueue {
  const { clock, playChime, playMessage } = options;
  let waitingKind: MessageKind | null = null;
  let enqueuedAtMs = 0;
  let progressPlayedAtMs = -Infinity;
  let current: { kind: MessageKind; playback: AbortController } | null = null;
  let cancelDelay: (() => void) | null = null;
  let isSuspended = true;

  function startDelay(delayMs: number): void {
    cancelDelay?.();
    cancelDelay = clock.scheduleTimeout(() => {
      cancelDelay = null;
      void playWaitingMessage();
    }, delayMs);
  }

  function discardOutdatedMessage(): void {
    const nowMs = clock.getWallTimeMs();
    const isStale =
      waitingKind !== null &&
      EXPIRING_KINDS.includes(waitingKind) &&
      nowMs - enqueuedAtMs > MAX_WAIT_MS;
    // The absolute value keeps a wall clock that was set back from silencing the voice.
    const isRepeat =
      waitingKind === 'progress' && Math.abs(nowMs - progressPlayedAtMs) < MIN_PROGRESS_INTERVAL_MS;
    if (isStale || isRepeat) waitingKind = null;
  }

  function announceWaitingMessage(): void {
    discardOutdatedMessage();
    if (waitingKind === null || isSuspended || current || cancelDelay) return;
    playChime();
    startDelay(MESSAGE_CHIME_MS);
  }

  async function playWaitingMessage(): Promise<void> {
    if (waitingKind === null || isSuspended || current) return;
    const message = { kind: waitingKind, playback: new AbortController() };
    current = message;
    waitingKind = null;
    const startedAtMs = clock.getWallTimeMs();
    await playMessage(message.kind, message.playback.signal);
    if (current !== message) return;
    if (message.kind === 'progress') progressPlayedAtMs = startedAtMs;
    current = null;
    announceWaitingMessage();
  }

  function enqueueMessage(kind: MessageKind): void {
    discardOutdatedMessage();
    if (waitingKind === null || PRIORITIES[kind] >= PRIORITIES[waitingKind]) {
      waitingKind = kind;
      enqueuedAtMs = clock.getWallTimeMs();
    }
    announceWaitingMessage();
  }

  function stopCurrentMessage(): void {
    cancelDelay?.();
    cancelDelay = null;
    current?.playback.abort();
    current = null;
  }

  return {
    enqueueMessage,
    delayForAnimation: () => startDelay(PIECE_ANIMATION_MS),
    setSuspended(shouldSuspend) {
      if (shouldSuspend === isSuspended) return;
      isSuspended = shouldSuspend;
      if (!isSuspended) return announceWaitingMessage();
      if (current) enqueueMessage(current.kind);
      stopCurrentMessage();
    },
    discardWaitingMessage() {
      waitingKind = null;
    },
    clearMessages() {
      waitingKind = null;
      stopCurrentMessage();
    },
    isIdle: () => waitingKind === null && current === null,
  };
}
