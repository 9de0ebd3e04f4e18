import { screen, waitFor } from '@testing-library/react-native';

import { InsurerPaymentScreen } from './InsurerPaymentScreen';
import { fillFields, pressButton } from '../../../test/accessActions';
import { launchInsuredFamily } from '../../../test/insuredFamily';
import { renderScreen } from '../../../test/renderScreen';

async function renderPayment(invoice) {
  const { services, addSent, getRow } = await launchInsuredFamily();
  const id = await addSent(invoice, { postalStatementOn: '2027-01-08' });
  const { user } = await renderScreen(InsurerPaymentScreen, { services, params: { id } });
  return { user, getRow: () => getRow(id), getShares: () => getRow(id).shares };
}

it('saves the payment with the amount of an invoice that had none', async () => {
  const { user, getShares } = await renderPayment(null);
  await fillFields(user, { 'Amount of the invoice': '620', 'Paid by the insurer': '150' });

  await pressButton(user, 'Save');

  await waitFor(() =>
    expect(getShares()).toMatchObject({ amountCents: 62_000, insurer: { receivedCents: 15_000 } }),
  );
});

it('does not ask to pay an invoice whose amount was copied from the statement', async () => {
  const { user, getRow } = await renderPayment(null);
  await fillFields(user, { 'Amount of the invoice': '620', 'Paid by the insurer': '150' });

  await pressButton(user, 'Save');

  await waitFor(() => expect(getRow()).toMatchObject({ amountCents: 62_000, isToPay: false }));
});

it('corrects an amount that was copied from the statement', async () => {
  const { user, getRow } = await renderPayment({
    statedAmountCents: 26_000,
    postalReimbursementCents: 15_000,
  });
  await user.clear(screen.getByLabelText('Amount of the invoice'));
  await fillFields(user, { 'Amount of the invoice': '620' });

  await pressButton(user, 'Save');

  await waitFor(() => expect(getRow().amountCents).toBe(62_000));
});

it('refuses a payment above the invoice', async () => {
  const { user } = await renderPayment({ amountCents: 62_000 });
  await fillFields(user, { 'Paid by the insurer': '1.500' });

  await pressButton(user, 'Save');

  expect(await screen.findByText('This is more than the invoice’s amount.')).toBeVisible();
});

it('removes a payment', async () => {
  const { user, getShares } = await renderPayment({
    amountCents: 100,
    postalReimbursementCents: 50,
  });

  await pressButton(user, 'Remove the payment');

  await waitFor(() => expect(getShares().insurer.state).toBe('pending'));
});
