import { SyncCommandOutcome } from './SyncCommandOutcome';
import { SyncIntroduction } from './SyncIntroduction';
import { SyncOverview } from './SyncOverview';
import { useVisibleCommand } from '../../components/sync/SyncCommandNotice';
import { useSyncState } from '../../hooks/sync/useSyncState';

export function SyncScreen() {
  const { isEnabled } = useSyncState();
  const command = useVisibleCommand();
  if (command) return <SyncCommandOutcome command={command} />;
  return isEnabled ? <SyncOverview /> : <SyncIntroduction />;
}
