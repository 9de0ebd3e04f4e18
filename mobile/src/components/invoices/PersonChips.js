import { useTranslation } from 'react-i18next';

import { getShortName } from '../../domain/record/people';
import { usePeople } from '../../hooks/record/useRecord';
import { ChipGroup } from '../Chip';

/** Chooses whose invoice it is. A second tap on the chosen person clears the choice. */
export function PersonChips({ personId, onChange }) {
  const { t } = useTranslation();
  const people = usePeople();
  return (
    <ChipGroup
      label={t('invoices.fields.personId')}
      options={people.map((person) => ({
        value: person.id,
        label: getShortName(person, people, t),
      }))}
      value={personId}
      onChange={(chosenId) => onChange(chosenId === personId ? null : chosenId)}
    />
  );
}
