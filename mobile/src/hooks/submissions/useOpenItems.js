import { useStore } from 'zustand';

import { useServices } from '../useServices';

/** Unlike the joined rows, these are there from the launch on. */
export function useOpenItems() {
  return useStore(useServices().openItems.store, (state) => state.value);
}
