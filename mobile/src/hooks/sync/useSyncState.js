import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { describeSync } from '../../domain/sync/syncStatus';
import { useServices } from '../useServices';

const selectRecordState = ({ attachments, isLoaded, missingFileIds, partitions }) => ({
  attachments,
  isLoaded,
  missingFileIds,
  partitions,
});

export function useSyncState() {
  const services = useServices();
  const deviceStatus = useStore(services.deviceStatus.store);
  const record = useStore(services.record.store, useShallow(selectRecordState));
  const session = useStore(services.session.store);
  const sync = useStore(services.sync.store);
  return useMemo(
    () => describeSync({ deviceStatus, record, session, sync }),
    [deviceStatus, record, session, sync],
  );
}
