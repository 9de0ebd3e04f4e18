import { screen } from '@testing-library/react-native';

import { SessionNotice } from './SessionNotice';
import { pressButton } from '../../../test/accessActions';
import { refuseSession } from '../../../test/accessScenarios';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';
import { launchSyncedDevice } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

it('says that the record does not sync after a refused session', async () => {
  const services = await launchSyncedDevice();
  await refuseSession(services);

  await renderScreen(SessionNotice, { services });

  expect(screen.getByText(/still work, but don’t sync/)).toBeVisible();
});

it('offers no registration to a phone that has an account', async () => {
  const services = await launchSignedInServices();
  await refuseSession(services);

  await renderScreen(SessionNotice, { services });

  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

it('leads to the registration after the account is deleted', async () => {
  const services = await launchSignedInServices();
  await services.auth.leaveDeletedAccount();
  const { user, getCurrentRoute } = await renderScreen(SessionNotice, { services });

  await pressButton(user, 'Register');

  expect(getCurrentRoute().name).toBe('Register');
});
