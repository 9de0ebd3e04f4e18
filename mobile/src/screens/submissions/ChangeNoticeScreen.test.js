import { screen, waitFor } from '@testing-library/react-native';

import { ChangeNoticeScreen } from './ChangeNoticeScreen';
import { pressButton } from '../../../test/accessActions';
import { storeAttachment } from '../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

let services;
const getInput = () => services.changeNotices.store.getState().input;

beforeEach(async () => {
  services = await launchSignedInServices();
  services.adapters.network.emit(false);
});

it('stores the typed text', async () => {
  const { user } = await renderScreen(ChangeNoticeScreen, { services });

  await user.type(screen.getByLabelText('Town or city'), 'Ulm');

  await waitFor(() => expect(getInput()).toEqual({ city: 'Ulm' }));
});

it('restores the typed text after a restart', async () => {
  await services.changeNotices.saveInput({ subject: 'name', surname: 'Koch' });
  services = await restartServices(services);

  await renderScreen(ChangeNoticeScreen, { services });

  expect(screen.getByLabelText('New surname')).toHaveDisplayValue('Koch');
});

it('deletes the text that the user discards', async () => {
  await services.changeNotices.saveInput({ city: 'Ulm' });
  const { user } = await renderScreen(ChangeNoticeScreen, { services });
  await pressButton(user, 'Back');

  await pressButton(user, 'Discard');

  await waitFor(() => expect(getInput()).toEqual({}));
});

it('starts the next notice empty once one is sent', async () => {
  await services.changeNotices.saveInput({ city: 'Ulm' });
  const files = [await storeAttachment(services)];

  await services.changeNotices.sendSubmission({ id: 'notice', type: 'contractDoc', files });

  services = await restartServices(services);
  expect(getInput()).toEqual({});
});
