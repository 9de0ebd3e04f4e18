import { SyncIntroduction } from './SyncIntroduction';
import { SyncOverview } from './SyncOverview';
import { useSyncState } from '../../hooks/sync/useSyncState';

export function SyncScreen() {
  return useSyncState().isEnabled ? <SyncOverview /> : <SyncIntroduction />;
}
