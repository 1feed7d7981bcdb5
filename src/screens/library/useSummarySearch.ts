import { useEffect, useMemo, useState } from 'react';
import type { LyricsSummary } from '@/core/model';
import { searchSummaries } from './searchSummaries';

const DEBOUNCE_MS = 200;

interface SummarySearch {
  query: string;
  setQuery: (query: string) => void;
  matches: readonly LyricsSummary[];
}

/** `matches` follows `query` once typing pauses, and at once when the field is emptied. */
export function useSummarySearch(summaries: readonly LyricsSummary[]): SummarySearch {
  const [query, setQuery] = useState('');
  const [debouncedQuery, setDebouncedQuery] = useState('');
  if (query === '' && debouncedQuery !== '') setDebouncedQuery('');

  useEffect(() => {
    if (query === '') return;
    const timer = setTimeout(() => {
      setDebouncedQuery(query);
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [query]);

  const matches = useMemo(
    () => searchSummaries(summaries, debouncedQuery),
    [summaries, debouncedQuery],
  );
  return { query, setQuery, matches };
}
