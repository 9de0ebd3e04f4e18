import { screen, waitFor } from '@testing-library/react-native';

import { PersonEditorScreen } from './PersonEditorScreen';
import { addEntry, getEntry } from '../../../../test/factories/record';
import { launchSignedInServices } from '../../../../test/launchServices';
import { pressButtons } from '../../../../test/recordScreens';
import { renderScreen } from '../../../../test/renderScreen';
import { SELF_PERSON_ID } from '../../../domain/record/entries';

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

const renderEditor = (entryId) =>
  renderScreen(PersonEditorScreen, { services, name: 'PersonEditor', params: { entryId } });

it('counts the dependent entries before a family member is deleted', async () => {
  const child = await addEntry(services, 'person');
  await addEntry(services, 'vaccination', { personId: child.id });
  const { user } = await renderEditor(child.id);

  await pressButtons(user, 'Delete family member');

  expect(screen.getByText(/This also deletes:\s+• 1 vaccination/)).toBeOnTheScreen();
});

it('deletes a family member without asking about unsaved changes', async () => {
  const child = await addEntry(services, 'person');
  const { user, getCurrentRoute } = await renderEditor(child.id);
  await user.type(screen.getByLabelText('Name'), 'n');

  await pressButtons(user, 'Delete family member', 'Delete');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Record' } }),
  );
  expect(getEntry(services, child)).toBeUndefined();
});

it('does not offer to delete self', async () => {
  await renderEditor(SELF_PERSON_ID);

  expect(screen.getByText('Your details')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete/ })).not.toBeOnTheScreen();
});
