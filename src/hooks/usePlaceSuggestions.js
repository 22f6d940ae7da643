import { useEffect, useState } from 'react';

import { fetchPlaces } from '../services/journeyApi';
import { useLatestResponse } from './useLatestResponse';

const DEBOUNCE_MS = 200;

/** Fetches the places that match `query`. The last list stays while the next one loads. */
export function usePlaceSuggestions(query) {
  const [debouncedQuery, setDebouncedQuery] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return useLatestResponse(fetchPlaces, debouncedQuery && { query: debouncedQuery }, 'suggestions');
}
