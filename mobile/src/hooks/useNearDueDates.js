import { useMemo } from 'react';

import { useEntries } from './useRecord';
import { useToday } from './useToday';
import { listDueDates } from '../utils/record/vaccinations';

/** Returns the due dates of a person's vaccinations that are near or past, the earliest first. */
export function useNearDueDates(personId) {
  const vaccinations = useEntries('vaccination', personId);
  const today = useToday();
  return useMemo(
    () => listDueDates(vaccinations, today).filter(({ status }) => status !== 'dueLater'),
    [vaccinations, today],
  );
}
