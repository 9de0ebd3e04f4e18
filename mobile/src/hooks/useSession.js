import { useStore } from 'zustand';

import { useServices } from './useServices';

/** `account` is null on a phone that has never signed in. Server features need `isSignedIn`. */
export function useSession() {
  const { status, account } = useStore(useServices().session.store);
  return { status, account, isSignedIn: status === 'signedIn' };
}
