import { useStore } from 'zustand';

import { useMutationWithErrorToast } from './useMutationWithErrorToast';
import { useServices } from './useServices';

export function useFlag(name) {
  const { flags } = useServices();
  const isSet = useStore(flags.store, (state) => state[name] ?? false);
  const { mutate: setFlag } = useMutationWithErrorToast((nextValue) =>
    flags.setFlag(name, nextValue),
  );
  return [isSet, setFlag];
}
