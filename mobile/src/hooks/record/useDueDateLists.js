import { useMemo } from 'react';

import { useEntries } from './useRecord';
import { listPossibleLists } from '../../domain/record/alternatives';
import { listDueDates } from '../../domain/record/vaccinations';
import { useToday } from '../useToday';

/**
 * Returns the open due dates of a person's vaccinations, the earliest first, as one list for each
 * result of `listPossibleLists`.
 */
export function useDueDateLists(personId) {
  const vaccinations = useEntries('vaccination', personId);
  const today = useToday();
  return useMemo(
    () => listPossibleLists(vaccinations).map((list) => listDueDates(list, today)),
    [vaccinations, today],
  );
}
