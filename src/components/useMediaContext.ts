import { useRuntime, useServices } from '../appContext';
import type { MediaContext } from '../media/storedMedia';
import type { Services } from '../services';

export function useMediaContext(): Services & MediaContext {
  return { ...useServices(), store: useRuntime().store };
}
