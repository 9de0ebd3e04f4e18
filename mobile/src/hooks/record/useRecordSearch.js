import { useEffect, useState } from 'react';

import { useAllEntries } from './useRecord';
import { searchEntries } from '../../domain/record/search';

/** Returns null without a `query`. The previous matches stay until the new ones are ready. */
export function useRecordSearch(query) {
  const entries = useAllEntries();
  const [matches, setMatches] = useState(null);
  const hasQuery = query.trim() !== '';
  if (!hasQuery && matches) setMatches(null);

  useEffect(() => {
    if (!hasQuery) return undefined;
    let isCurrent = true;
    searchEntries(entries, query).then((nextMatches) => isCurrent && setMatches(nextMatches));
    return () => {
      isCurrent = false;
    };
  }, [entries, query, hasQuery]);

  return matches;
}
