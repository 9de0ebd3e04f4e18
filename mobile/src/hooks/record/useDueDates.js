import { useMemo } from 'react';

import { useEntries } from './useRecord';
import { listDueDates } from '../../domain/record/vaccinations';
import { useToday } from '../useToday';

/** Returns the open due dates of a person's vaccinations, the earliest first. */
export function useDueDates(personId) {
  const vaccinations = useEntries('vaccination', personId);
  const today = useToday();
  return useMemo(() => listDueDates(vaccinations, today), [vaccinations, today]);
}
