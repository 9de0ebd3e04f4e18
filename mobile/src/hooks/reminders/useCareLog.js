import { daysInWeek } from 'date-fns/constants';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLogDays } from './useLogMonths';
import {
  addExceededLimits,
  getDoseStatus,
  listAsNeededMedicines,
} from '../../domain/reminders/asNeeded';
import { listCareEvents, listEpisodes } from '../../domain/reminders/careLog';
import { createCareLabels } from '../../domain/reminders/createCareLabels';
import { addCalendarDays } from '../../utils/calendar';
import { useAllEntries } from '../record/useRecord';
import { useCurrentTime } from '../useCurrentTime';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

export function useCareLabels() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  return useMemo(() => createCareLabels({ t, formatters, today }), [t, formatters, today]);
}

/** Returns today's as-needed medicines: one person's, or else the family's. */
export function useAsNeededMedicines(personId) {
  const entries = useAllEntries();
  const today = useToday();
  return useMemo(
    () =>
      listAsNeededMedicines(entries, today).filter(
        ({ medicine }) => !personId || medicine.value.personId === personId,
      ),
    [entries, today, personId],
  );
}

/** Loads the log within the longest interval of `date`. A launch has loaded the last four weeks. */
export const useCheckedLog = (date) =>
  useLogDays({ firstDate: addCalendarDays(date, -daysInWeek), lastDate: date });

export function useDoseStatus(asNeededMedicine) {
  const entries = useAllEntries();
  const now = useCurrentTime();
  return useMemo(
    () => getDoseStatus(entries, asNeededMedicine, now),
    [entries, asNeededMedicine, now],
  );
}

/** Returns a person's events between two dates, from the months that are loaded. */
export function useCareEvents({ personId, firstDate, lastDate }) {
  const entries = useAllEntries();
  return useMemo(
    () => addExceededLimits(entries, listCareEvents(entries, { personId, firstDate, lastDate })),
    [entries, personId, firstDate, lastDate],
  );
}

/** Returns a person's episodes between two dates, from the months that are loaded. */
export function useEpisodes({ personId, firstDate, lastDate }) {
  const entries = useAllEntries();
  return useMemo(
    () => listEpisodes(listCareEvents(entries, { personId, firstDate, lastDate })),
    [entries, personId, firstDate, lastDate],
  );
}
