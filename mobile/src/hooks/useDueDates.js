import { useMemo } from 'react';

import { useEntries } from './useRecord';
import { useToday } from './useToday';
import { listDueDates } from '../utils/record/vaccinations';

/** Returns the open due dates of a person's vaccinations, the earliest first. */
export function useDueDates(personId) {
  const vaccinations = useEntries('vaccination', personId);
  const today = useToday();
  return useMemo(() => listDueDates(vaccinations, today), [vaccinations, today]);
}
