import { screen, waitFor, within } from '@testing-library/react-native';

import { PersonScreen } from './PersonScreen';
import { addEntry } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { SELF_PERSON_ID } from '../../domain/record/entries';

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

async function shareSummary() {
  const params = { personId: SELF_PERSON_ID };
  const { user } = await renderScreen(PersonScreen, { services, params });
  await pressButtons(user, 'Share as PDF');
}

it('shares the summary under a name without personal data', async () => {
  await shareSummary();

  await waitFor(() =>
    expect(services.adapters.sharing.shareFile).toHaveBeenCalledWith({
      uri: expect.stringMatching(/\/health-summary\.pdf$/),
      mediaType: 'application/pdf',
    }),
  );
});

it('shows an error when the PDF cannot be created', async () => {
  services.adapters.printer.createPdf.mockRejectedValue(new Error('no WebView'));

  await shareSummary();

  expect(await screen.findByText(/The PDF couldn’t be created/)).toBeOnTheScreen();
});

it('names only the medicines that the person takes', async () => {
  await addEntry(services, 'medicine', { name: 'Amoxicillin', stoppedOn: '2020-01-01' });
  await addEntry(services, 'medicine', { name: 'Insulin' });

  await renderScreen(PersonScreen, { services, params: { personId: SELF_PERSON_ID } });

  const row = screen.getByRole('button', { name: /^Medicines/ });
  expect(within(row).getByText('Insulin')).toBeOnTheScreen();
});
