import { useTranslation } from 'react-i18next';

import { getShortName } from '../../domain/record/people';
import { useRateTable } from '../../hooks/invoices/useRateTable';
import { usePeople } from '../../hooks/record/useRecord';
import { ChipGroup } from '../Chip';
import { FieldFrame } from '../form/FieldFrame';

/**
 * Chooses whose invoice it is, unless there is only one person. A second tap on the chosen person
 * clears the choice.
 */
export function PersonChips({ personId, hasLabel = false, onChange }) {
  const { t } = useTranslation();
  const people = usePeople();
  const { soleInsuredId } = useRateTable();
  if (people.length <= 1 && soleInsuredId !== null) return null;
  const label = t('invoices.fields.personId');
  const chips = (
    <ChipGroup
      label={label}
      options={people.map((person) => ({
        value: person.id,
        label: getShortName(person, people, t),
      }))}
      value={personId}
      onChange={(chosenId) => onChange(chosenId === personId ? null : chosenId)}
    />
  );
  return hasLabel ? <FieldFrame label={label}>{chips}</FieldFrame> : chips;
}
