import { UnavailableEntryScreen } from '../../../components/record/UnavailableEntryScreen';
import { useLoadedEntry } from '../../../hooks/record/useRecord';
import { useRecordViews } from '../../../hooks/record/useRecordViews';

export function EntryScreen({ route }) {
  const { kind, entryId } = route.params;
  const entry = useLoadedEntry(kind, entryId);
  const { Detail } = useRecordViews().kinds[kind];
  return entry ? <Detail entry={entry} /> : <UnavailableEntryScreen />;
}
