import { screen, waitFor } from '@testing-library/react-native';

import { addEntry } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { openRecord, pressButtons } from '../../../test/recordScreens';

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('shares the summary under a name without personal data', async () => {
  await openRecord(services, /Erika/, 'Share as PDF');

  await waitFor(() =>
    expect(services.adapters.sharing.shareFile).toHaveBeenCalledWith({
      uri: expect.stringMatching(/\/health-summary\.pdf$/),
      mediaType: 'application/pdf',
    }),
  );
});

it('says when the PDF cannot be created', async () => {
  services.adapters.printer.createPdf.mockRejectedValue(new Error('no WebView'));

  await openRecord(services, /Erika/, 'Share as PDF');

  expect(await screen.findByText(/The PDF couldn’t be created/)).toBeOnTheScreen();
});

it('counts the dependent entries before a family member is deleted', async () => {
  const child = await addEntry(services, 'person');
  await addEntry(services, 'vaccination', { personId: child.id });

  await openRecord(services, /Mila/, 'Edit', 'Delete family member');

  expect(screen.getByText(/This also deletes:\s+• 1 vaccination/)).toBeOnTheScreen();
});

it('deletes a family member without asking about unsaved changes', async () => {
  await addEntry(services, 'person');
  const user = await openRecord(services, /Mila/, 'Edit');
  await user.type(screen.getByLabelText('Name'), 'n');

  await pressButtons(user, 'Delete family member', 'Delete');

  expect(await screen.findByRole('button', { name: /Erika/ })).toBeOnTheScreen();
  expect((await services.record.getSnapshot()).versions).toEqual([]);
});

it('does not offer to delete self', async () => {
  await openRecord(services, /Erika/, 'Edit');

  expect(screen.getByText('Your details')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete/ })).not.toBeOnTheScreen();
});
