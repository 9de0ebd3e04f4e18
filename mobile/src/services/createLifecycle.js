import { createStore } from 'zustand/vanilla';

/**
 * Launches, stops and erases the services.
 * - `loadFunctions` concurrently read what the first screen needs from the opened storage.
 * - `startFunctions` then begin background work, in order. Each returns an array of cleanup functions.
 * - `eraseFunctions` remove what is kept outside the storage, such as scheduled notifications.
 */
export function createLifecycle({
  crashReporter,
  files,
  storage,
  loadFunctions,
  startFunctions,
  eraseFunctions,
}) {
  const store = createStore(() => ({
    /** @type {'loading' | 'ready' | 'failed' | 'erased'} */
    status: 'loading',
    error: null,
  }));
  let cleanupFunctions = [];

  async function launch() {
    try {
      await files.clearTemporaryFiles();
      await storage.open();
      await Promise.all(loadFunctions.map((load) => load()));
      cleanupFunctions = startFunctions.flatMap((start) => start());
      store.setState({ status: 'ready', error: null });
    } catch (error) {
      crashReporter.recordError('launch', error);
      store.setState({ status: 'failed', error });
    }
  }

  function stop() {
    cleanupFunctions.splice(0).forEach((cleanUp) => cleanUp());
  }

  /**
   * Deletes all local data. `App` then replaces the services, so none keeps data in memory, and
   * hands `pendingSignIn` to the new ones.
   */
  async function eraseLocalData({ pendingSignIn } = {}) {
    await storage.erase();
    stop();
    await Promise.allSettled(eraseFunctions.map(async (erase) => erase()));
    store.setState({ status: 'erased', pendingSignIn });
  }

  return { store, launch, stop, eraseLocalData };
}
