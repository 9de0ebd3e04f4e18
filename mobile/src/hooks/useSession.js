import { useStore } from 'zustand';

import { useServices } from './useServices';

/** `account` is null on a phone that has never signed in. Server features need `isSignedIn`. */
export function useSession() {
  const state = useStore(useServices().session.store);
  return {
    ...state,
    isSignedIn: state.status === 'signedIn',
    isRooted: state.status === 'blocked',
  };
}
