import { createFakeAdapters } from './fakes/createFakeAdapters';
import { withAirplaneMode } from './fakes/network';
import { trackServices } from './runningServices';
import { signInTestAccount, unlockTestDevice } from './signInTestAccount';
import { createServices } from '../src/services/createServices';

/** Launches the real services on fake adapters. `services.adapters.server` mocks the API. */
export async function launchServices(adapters = createFakeAdapters()) {
  const services = createServices(withAirplaneMode(adapters));
  // An infinite gcTime leaves no timer behind after the test.
  services.queryClient.setQueryDefaults([], { gcTime: Infinity, retry: false });
  trackServices(services);
  await services.lifecycle.launch();
  return services;
}

/** Launches the services, signed in and unlocked. `account` overrides fields of the account. */
export async function launchSignedInServices({ adapters, account } = {}) {
  const services = await launchServices(adapters);
  await signInTestAccount(services, account);
  return services;
}

/** Simulates a kill: returns new, unlocked services on the same device storage. */
export async function restartServices(services) {
  services.lifecycle.stop();
  const restartedServices = await launchServices(services.adapters);
  await unlockTestDevice(restartedServices);
  return restartedServices;
}
