import { useEffect, useEffectEvent, useState } from 'react';

const IDLE_TIMEOUT_MS = 45_000;

/**
 * Calls `onIdle` after 45 s without a call of the returned function. It closes a gate or a parent
 * menu that was left open over Journey.
 */
export function useIdleTimeout(onIdle: () => void, isEnabled = true): () => void {
  const [activityCount, setActivityCount] = useState(0);
  const handleIdle = useEffectEvent(onIdle);

  useEffect(() => {
    if (!isEnabled) return;
    const timeoutId = setTimeout(handleIdle, IDLE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isEnabled, activityCount]);

  return () => setActivityCount((count) => count + 1);
}
