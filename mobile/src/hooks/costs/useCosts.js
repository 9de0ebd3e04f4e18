import { useMemo } from 'react';

import { useCompleteRows } from './useCompleteRows';
import { listCostItems } from '../../domain/costs/costs';
import { useStatementSummary } from '../mailbox/useStatements';

/** The cost `items` of all years. Without a `summary`, those that belong to no submission are missing. */
export function useCosts() {
  const { countedRows, paperRows, isLoaded, query, refresh } = useCompleteRows();
  const summaryQuery = useStatementSummary();
  const summary = summaryQuery.data;
  const items = useMemo(() => listCostItems(countedRows, paperRows), [countedRows, paperRows]);
  return {
    items,
    rows: countedRows,
    paperRows,
    summary,
    isLoaded: isLoaded && !summaryQuery.isLoading,
    query,
    refresh: () => Promise.all([refresh(), summaryQuery.refetch()]),
  };
}
