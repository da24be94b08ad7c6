/** Calls `listener` when `signal` aborts, or at once if it already has. */
export function runOnAbort(signal: AbortSignal, listener: () => void): void {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener, { once: true });
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => runOnAbort(signal, () => resolve()));
}

/** Returns a controller that also aborts when `parentSignal` does. */
export function createLinkedAbortController(parentSignal: AbortSignal): AbortController {
  const controller = new AbortController();
  runOnAbort(parentSignal, () => controller.abort());
  return controller;
}
