import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { describeName } from '../../domain/record/alternatives';
import { listEntries } from '../../domain/record/entries';
import { getShortName, sortPeople } from '../../domain/record/people';
import { getSection, LISTED_KINDS, SECTION_KINDS, sortEntries } from '../../domain/record/sections';
import { useServices } from '../useServices';

export function useRecordStore(selector) {
  return useStore(useServices().record.store, selector);
}

export function useAllEntries() {
  return useRecordStore((state) => state.entries);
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

/** Returns all of a disputed name, and null for a person who is deleted or not loaded yet. */
export function usePersonName(personId) {
  return describeName(useEntry('person', personId), useTranslation().t);
}

/** Returns undefined until the whole record is loaded, for a screen that also shows other entries. */
export function useLoadedEntry(kind, entryId) {
  return useRecordStore(({ entries, isLoaded }) =>
    isLoaded ? entries[kind].get(entryId) : undefined,
  );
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

/** Returns one of a person's lists, sorted. */
export function useSectionEntries(section, personId) {
  const entries = useEntries(SECTION_KINDS[section], personId);
  return useMemo(
    () => sortEntries(entries.filter((entry) => getSection(entry) === section)),
    [entries, section],
  );
}

/** Returns the entries of all of a person's lists, in no particular order. */
export function usePersonEntries(personId) {
  const entries = useAllEntries();
  return useMemo(
    () => listEntries(entries, LISTED_KINDS).filter(({ value }) => value.personId === personId),
    [entries, personId],
  );
}

export function usePeople() {
  const people = useEntries('person');
  return useMemo(() => sortPeople(people), [people]);
}

/** Like `usePersonName`, with only the given name where that is unambiguous. */
export function useShortPersonName(personId) {
  const { t } = useTranslation();
  const people = usePeople();
  const person = people.find(({ id }) => id === personId);
  return person ? getShortName(person, people, t) : null;
}
