import { useStore } from 'zustand';

import { useServices } from './useServices';

export function useLock() {
  return useStore(useServices().lock.store);
}
