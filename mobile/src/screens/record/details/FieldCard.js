import { CardList } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { KINDS } from '../../../domain/record/kinds';
import { useTextContext } from '../../../hooks/record/useRecordViews';

/** Shows those of the entry's `fieldNames` that are filled in. */
export function FieldCard({ entry, fieldNames }) {
  const context = useTextContext();
  const fields = KINDS[entry.kind]
    .describeFields(entry.value, context)
    .filter(({ name, text }) => text && fieldNames.includes(name));
  if (fields.length === 0) return null;
  return (
    <CardList>
      {fields.map(({ name, label, text }) => (
        <DetailRow key={name} label={label} value={text} />
      ))}
    </CardList>
  );
}
