import { useStore } from 'zustand';

import { useServices } from './useServices';

export function usePreference(name) {
  const { store } = useServices().preferences;
  const value = useStore(store, (preferences) => preferences[name]);
  return [value, (nextValue) => store.setState({ [name]: nextValue })];
}
