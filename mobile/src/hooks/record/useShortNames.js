import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePeople } from './useRecord';
import { getShortName } from '../../domain/record/people';

/** Returns each person's short name by id. */
export function useShortNames() {
  const { t } = useTranslation();
  const people = usePeople();
  return useMemo(
    () => new Map(people.map((person) => [person.id, getShortName(person, people, t)])),
    [people, t],
  );
}
