import { act, screen, waitFor } from '@testing-library/react-native';

import { DeclinableContractLinkOffer } from './ContractLinkOffer';
import { buildAccount, buildCoInsuredPerson } from '../../../test/factories/account';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

const MILA = buildCoInsuredPerson();

async function declineOffer() {
  const services = await launchSignedInServices({ account: { coInsuredPersons: [MILA] } });
  const { user } = await renderScreen(DeclinableContractLinkOffer, { services });
  await user.press(await screen.findByRole('button', { name: 'Not now' }));
  return services;
}

it('ends once it is declined', async () => {
  await declineOffer();

  await waitFor(() => expect(screen.queryByText(/Mila/)).toBeNull());
});

it('returns for a person who joins the contract later', async () => {
  const { session } = await declineOffer();
  const baby = buildCoInsuredPerson({ id: 'P-04', givenName: 'Emil', birthDate: '2027-01-02' });

  await act(() => session.saveAccount(buildAccount({ coInsuredPersons: [MILA, baby] })));

  expect(await screen.findByText('Not in the record yet: Emil')).toBeVisible();
});
