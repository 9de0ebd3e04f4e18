import { PendingScreen } from '../../components/PendingScreen';
import { useRecordStatus } from '../../hooks/useRecord';

export function PendingRecordScreen() {
  const { error, retryLoad } = useRecordStatus();
  return <PendingScreen query={{ isError: Boolean(error), error, refetch: retryLoad }} />;
}
