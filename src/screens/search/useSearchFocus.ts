import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { useEffect, useState } from 'react';
import { useServices, useStoredData } from '../../appContext';
import { getCurrentPosition } from '../../trip/currentPosition';

interface SearchFocus {
  /** Null until there is a fix. Search never asks for the location permission. */
  position: Coordinates | null;
  /** The point near which results rank first. */
  focus: Coordinates | null;
}

export function useSearchFocus(): SearchFocus {
  const services = useServices();
  const { places } = useStoredData();
  const [position, setPosition] = useState<Coordinates | null>(null);
  // Fixed at mount: picking a result changes the last used place, which must not repeat the search.
  const [lastUsedPlace] = useState(places[0] ?? null);

  useEffect(() => {
    void getCurrentPosition(services).then(setPosition);
  }, [services]);

  return { position, focus: position ?? lastUsedPlace };
}
