import { createLiveUpdates } from './createLiveUpdates';

export function createMailboxServices(dependencies) {
  return { liveUpdates: createLiveUpdates(dependencies) };
}
