import { useMemo } from 'react';

import { listVaccineSeries } from '../../../domain/record/vaccinations';
import { useEntries } from '../../../hooks/record/useRecord';

/** Returns a person's series by the values in force, the most recent first. */
export function useVaccineSeries(personId) {
  const vaccinations = useEntries('vaccination', personId);
  return useMemo(() => listVaccineSeries(vaccinations), [vaccinations]);
}
