import { useStore } from 'zustand';

import { useServices } from './useServices';

export function useIsOnline() {
  return useStore(useServices().deviceStatus.store, (state) => state.isOnline);
}
