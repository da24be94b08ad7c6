import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { MIN_QUERY_LENGTH } from '@child-travel-time/contract/search';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useObservable, useServices } from '../../appContext';
import type { LabelledPoint } from '../../domain/place';
import { createSearchQuery } from '../../trip/backendQueries';

const DEBOUNCE_MS = 400;

export type PlaceSearch =
  | { status: 'idle' | 'offline' | 'loading' | 'noResults' }
  | { status: 'failed'; retrySearch: () => void }
  | { status: 'found'; results: LabelledPoint[]; isUpdating: boolean };

export function usePlaceSearch(query: string, focus: Coordinates | null): PlaceSearch {
  const services = useServices();
  const isOnline = useObservable(services.connectivity);
  const [debouncedQuery, setDebouncedQuery] = useState(query);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [query]);

  const { data, isError, isFetching, refetch } = useQuery({
    ...createSearchQuery(services, debouncedQuery, focus),
    enabled: isOnline && debouncedQuery.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });
  const isUpdating = isFetching || query !== debouncedQuery;

  if (!isOnline) return { status: 'offline' };
  if (query.length < MIN_QUERY_LENGTH) return { status: 'idle' };
  // After the field was cleared, `data` still holds the results of an unrelated query.
  if (debouncedQuery.length < MIN_QUERY_LENGTH) return { status: 'loading' };
  if (data && data.length > 0) return { status: 'found', results: data, isUpdating };
  if (isUpdating) return { status: 'loading' };
  return isError
    ? { status: 'failed', retrySearch: () => void refetch() }
    : { status: 'noResults' };
}
