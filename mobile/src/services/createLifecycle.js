import { createStore } from 'zustand/vanilla';

/**
 * Runs the services through their life cycle. A service may implement:
 * - `load()`: reads what the first screen needs from the opened storage;
 * - `start()`: begins background work and returns an array of functions that end it;
 * - `erase()`: removes what it keeps outside the storage, such as scheduled notifications.
 */
export function createLifecycle({ services, storage, files, crashReporter }) {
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
      await Promise.all(services.map((service) => service.load?.()));
      cleanupFunctions = services.flatMap((service) => service.start?.() ?? []);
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
    await Promise.allSettled(services.map(async (service) => service.erase?.()));
    store.setState({ status: 'erased', pendingSignIn });
  }

  return { store, launch, stop, eraseLocalData };
}
