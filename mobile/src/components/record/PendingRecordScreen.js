import { useRecordStatus } from '../../hooks/useRecord';
import { PendingScreen } from '../PendingScreen';

export function PendingRecordScreen() {
  const { error, retryLoad } = useRecordStatus();
  return <PendingScreen query={{ isError: Boolean(error), error, refetch: retryLoad }} />;
}
