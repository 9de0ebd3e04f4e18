import { useDescribeFields } from './useDescribeFields';
import { ConflictNotice } from '../../../components/record/ConflictNotice';

export function EntryConflictNotice({ entry }) {
  return <ConflictNotice entry={entry} describeValue={useDescribeFields(entry.kind)} />;
}
