import { waitFor } from '@testing-library/react-native';

import { launchLockedServices, relaunchServices } from '../../../test/accessScenarios';
import { buildAccount } from '../../../test/factories/account';
import { launchSignedInServices } from '../../../test/launchServices';
import { mockAccountRoutes, unlockTestDevice } from '../../../test/signInTestAccount';

const getAccount = ({ session }) => session.store.getState().account;

it('fetches the account when the server becomes available', async () => {
  const services = await launchLockedServices();
  mockAccountRoutes(services.adapters.server, { telemedEligible: false });

  await unlockTestDevice(services);

  await waitFor(() => expect(getAccount(services).telemedEligible).toBe(false));
});

it('stores the fetched account for the next launch', async () => {
  const services = await launchSignedInServices();
  mockAccountRoutes(services.adapters.server, { surname: 'Lindt' });

  await services.accountRefresh.refreshAccount();

  expect(getAccount(await relaunchServices(services)).surname).toBe('Lindt');
});

it.each(['contractUpdated', 'ready'])('fetches the account after a %s event', async (type) => {
  const services = await launchSignedInServices();
  await services.accountRefresh.refreshAccount();
  mockAccountRoutes(services.adapters.server, { surname: 'Lindt' });

  services.adapters.pushGateway.emit({ type });

  await waitFor(() => expect(getAccount(services).surname).toBe('Lindt'));
});

it('keeps the stored account when the request fails', async () => {
  const services = await launchSignedInServices();
  services.adapters.server.onGet('/account').reply(503);

  await services.accountRefresh.refreshAccount();

  expect(getAccount(services)).toEqual(buildAccount());
});

it('sends no request while the app is locked', async () => {
  const { accountRefresh, adapters } = await launchLockedServices();
  adapters.server.resetHistory();

  await accountRefresh.refreshAccount();

  expect(adapters.server.history.get).toHaveLength(0);
});

it('tells the server a changed language', async () => {
  const services = await launchSignedInServices();
  services.adapters.server
    .onPatch('/account', { language: 'de' })
    .reply(200, buildAccount({ language: 'de' }));

  services.preferences.store.setState({ language: 'de' });

  await waitFor(() => expect(getAccount(services).language).toBe('de'));
});
