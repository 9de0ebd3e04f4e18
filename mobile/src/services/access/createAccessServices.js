import { createStore } from 'zustand/vanilla';

import { createSessionService } from './createSessionService';

export function createAccessServices(dependencies) {
  return {
    session: createSessionService(dependencies),
    lock: { store: createStore(() => ({ status: 'unlocked' })) },
  };
}
