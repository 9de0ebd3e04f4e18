import { screen } from '@testing-library/react-native';

import { SyncSuggestion } from './SyncSuggestion';
import { addEntry } from '../../../test/factories/record';
import { renderScreen } from '../../../test/renderScreen';
import { launchDevice } from '../../../test/syncDevices';

const SUGGESTION = 'Your record exists only on this phone';

let services;

beforeEach(async () => {
  services = await launchDevice();
});

it('is hidden for an empty record', async () => {
  await renderScreen(SyncSuggestion, { services });

  expect(screen.queryByText(SUGGESTION)).toBeNull();
});

it('is shown for a record with an entry', async () => {
  await addEntry(services, 'medicine');

  await renderScreen(SyncSuggestion, { services });

  expect(screen.getByText(SUGGESTION)).toBeVisible();
});

it('is hidden once it is declined', async () => {
  await addEntry(services, 'medicine');
  const { user } = await renderScreen(SyncSuggestion, { services });

  await user.press(screen.getByRole('button', { name: 'No, thanks' }));

  expect(screen.queryByText(SUGGESTION)).toBeNull();
});
