import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getShortName } from '../../domain/record/people';
import { useRateTable } from '../../hooks/invoices/useRateTable';
import { usePeople } from '../../hooks/record/useRecord';
import { Button } from '../Button';
import { ChipGroup } from '../Chip';
import { FieldFrame } from '../form/FieldFrame';
import { Row } from '../layout';

/**
 * Chooses whose invoice it is, unless only one person is known. A second tap on the chosen person
 * clears the choice.
 */
export function PersonChips({ personId, hasLabel = false, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
  const choices =
    people.length > 1 ? (
      chips
    ) : (
      <Row flexWrap="wrap" columnGap="$lg">
        {chips}
        <Button
          variant="link"
          label={t('invoices.details.addFamily')}
          onPress={() => navigation.navigate('Contract')}
        />
      </Row>
    );
  return hasLabel ? <FieldFrame label={label}>{choices}</FieldFrame> : choices;
}
