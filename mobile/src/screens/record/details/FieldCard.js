import { useDescribeFields } from './useDescribeFields';
import { CardList } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';

/** Shows those of the entry's `fieldNames` that are filled in. */
export function FieldCard({ entry, fieldNames }) {
  const describeValue = useDescribeFields(entry.kind);
  const fields = describeValue(entry.value).filter(
    ({ name, text }) => text && fieldNames.includes(name),
  );
  if (fields.length === 0) return null;
  return (
    <CardList>
      {fields.map(({ name, label, text }) => (
        <DetailRow key={name} label={label} value={text} />
      ))}
    </CardList>
  );
}
