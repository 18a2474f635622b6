import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 150;

/** Returns `query` once typing pauses, so that a list renders once for several keystrokes. Clearing is immediate. */
export function useDebouncedQuery(query: string): string {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  if (query === '' && debouncedQuery !== '') setDebouncedQuery('');
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [query]);
  return debouncedQuery;
}
