import { useHasSyncBlob } from './useHasSyncBlob';
import { useFlag } from '../useFlag';
import { useSyncState } from './useSyncState';

/** A restore is offered on a phone that has never synced, once the server confirms a blob. */
export function useRestoreOffer() {
  const { wasEverEnabled } = useSyncState();
  const [isDeclined, setIsDeclined] = useFlag('syncRestoreDeclined');
  const isEligible = !wasEverEnabled && !isDeclined;
  const { data: hasBlob = false } = useHasSyncBlob({ enabled: isEligible });
  return { isOffered: isEligible && hasBlob, declineOffer: () => setIsDeclined(true) };
}
