import { CardList } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import {
  listPossibleValues,
  stackAlternatives,
  compareFields,
} from '../../../domain/record/alternatives';
import { KINDS } from '../../../domain/record/kinds';
import { useTextContext } from '../../../hooks/record/useRecordViews';

/** Shows those of the entry's `fieldNames` that are filled in. */
export function FieldCard({ entry, fieldNames }) {
  const context = useTextContext();
  const fieldLists = listPossibleValues(entry).map((value) =>
    KINDS[entry.kind].describeFields(value, context),
  );
  const fields = compareFields(fieldLists).filter(
    ({ name, texts }) => texts.some(Boolean) && fieldNames.includes(name),
  );
  if (fields.length === 0) return null;
  return (
    <CardList>
      {fields.map(({ name, label, texts }) => (
        <DetailRow key={name} label={label} value={stackAlternatives(texts, context.t)} />
      ))}
    </CardList>
  );
}
