import { useStore } from 'zustand';

import { useAction } from './useAction';
import { useServices } from './useServices';

export function useFlag(name) {
  const { flags } = useServices();
  const isSet = useStore(flags.store, (state) => state[name] ?? false);
  const { mutate: setFlag } = useAction((nextValue) => flags.setFlag(name, nextValue));
  return [isSet, setFlag];
}
