import { QueryClientProvider, focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../hooks/useServices';
import { useLiveInvalidation } from '../navigation/useLiveInvalidation';

/** Stale queries refetch whenever the server becomes available again. */
export function ServerStateProvider({ children }) {
  const { queryClient, serverAccess } = useServices();
  const isAvailable = useStore(serverAccess.store, (state) => state.isAvailable);

  useEffect(() => focusManager.setFocused(isAvailable), [isAvailable]);
  useLiveInvalidation();

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
