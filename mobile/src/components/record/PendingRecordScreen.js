import { RecordErrorView } from './RecordErrorView';
import { useRecordStatus } from '../../hooks/record/useRecord';
import { PendingScreen } from '../PendingScreen';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

export function PendingRecordScreen() {
  const { error } = useRecordStatus();
  if (!error) return <PendingScreen query={{ isError: false }} />;
  return (
    <Screen header={<ScreenHeader />}>
      <RecordErrorView />
    </Screen>
  );
}
