import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from './useServices';
import { sortPeople } from '../utils/record/people';

export function useRecordStore(selector) {
  return useStore(useServices().record.store, selector);
}

/** People, reminders and today's doses need `isScheduleLoaded`; everything else needs `isLoaded`. */
export function useRecordStatus() {
  const { retryLoad } = useServices().record;
  return useRecordStore(
    useShallow(({ isScheduleLoaded, isLoaded, error }) => ({
      isScheduleLoaded,
      isLoaded,
      error,
      retryLoad,
    })),
  );
}

/** Returns undefined for an entry that is deleted or not loaded yet. */
export function useEntry(kind, entryId) {
  return useRecordStore((state) => state.entries[kind].get(entryId));
}

/** Returns the entries of `kind` in no particular order: one person's, or else the family's. */
export function useEntries(kind, personId) {
  const entriesById = useRecordStore((state) => state.entries[kind]);
  return useMemo(
    () =>
      [...entriesById.values()].filter((entry) => !personId || entry.value.personId === personId),
    [entriesById, personId],
  );
}

export function usePeople() {
  const people = useEntries('person');
  return useMemo(() => sortPeople(people), [people]);
}
