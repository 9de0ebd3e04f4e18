import { SyncCommandOutcome } from './SyncCommandOutcome';
import { SyncIntroduction } from './SyncIntroduction';
import { SyncOverview } from './SyncOverview';
import { useSyncState } from '../../hooks/sync/useSyncState';

export function SyncScreen() {
  const { command, isEnabled } = useSyncState();
  if (command) return <SyncCommandOutcome command={command} />;
  return isEnabled ? <SyncOverview /> : <SyncIntroduction />;
}
