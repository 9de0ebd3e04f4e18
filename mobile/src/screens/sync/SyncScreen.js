import { SyncIntroduction } from './SyncIntroduction';
import { SyncOverview } from './SyncOverview';
import { useSyncState } from '../../hooks/useSyncState';

export function SyncScreen() {
  return useSyncState().isEnabled ? <SyncOverview /> : <SyncIntroduction />;
}
