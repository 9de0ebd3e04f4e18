import { screen, waitFor } from '@testing-library/react-native';

import { DeliveryScreen } from './DeliveryScreen';
import { buildPrescription } from '../../../../test/factories/visits';
import { renderVisitScreen } from '../../../../test/renderVisitScreen';
import { queryKeys } from '../../../hooks/queryKeys';

const PRESCRIPTION = buildPrescription();
const REDEEM_URL = `/prescriptions/${PRESCRIPTION.id}/redeem`;

const renderDelivery = () =>
  renderVisitScreen(DeliveryScreen, {
    params: { id: PRESCRIPTION.id },
    prescriptions: [PRESCRIPTION],
  });

afterEach(() => jest.useRealTimers());

it.each([
  ['Postcode', '1097', /within Germany only/],
  ['Street and number', ' ', 'Please fill this in.'],
  ['Recipient', 'x'.repeat(101), 'Please use at most 100 characters.'],
])('rejects invalid input in "%s"', async (label, text, expectedMessage) => {
  const { user, pressButton, getPostedBodies } = await renderDelivery();
  await user.paste(screen.getByLabelText(label), text);

  await pressButton('Order delivery');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getPostedBodies(REDEEM_URL)).toEqual([]);
});

it('keeps the address when the partner is unavailable', async () => {
  const { server, user, pressButton } = await renderDelivery();
  server.onPost(REDEEM_URL).reply(503, { code: 'partner_unavailable', detail: 'Timeout' });
  await user.paste(screen.getByLabelText('Street and number'), 'Elbweg 7');

  await pressButton('Order delivery');

  expect(await screen.findByText(/partner can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Street and number')).toHaveDisplayValue('Elbweg 7');
});

it('opens the ordered prescription after a lost response', async () => {
  const { server, serverState, user, pressButton, getCurrentRoute } = await renderDelivery();
  server.onPost(REDEEM_URL).networkError();
  await user.paste(screen.getByLabelText('Street and number'), 'Elbweg 7');
  serverState.prescriptions = [buildPrescription({ redemption: 'delivery' })];

  await pressButton('Order delivery');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Prescription'));
});

describe('when another phone redeemed the prescription first', () => {
  async function orderRedeemedPrescription() {
    const view = await renderDelivery();
    view.serverState.prescriptions = [buildPrescription({ redemption: 'pharmacy' })];
    view.server
      .onPost(REDEEM_URL)
      .reply(409, { code: 'prescription_already_redeemed', detail: 'redemption=pharmacy' });
    await view.pressButton('Order delivery');
    return view;
  }

  it("opens the prescription's detail", async () => {
    const { getCurrentRoute } = await orderRedeemedPrescription();

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: 'Prescription', params: { id: PRESCRIPTION.id } }),
    );
  });

  it('refetches the cached prescription', async () => {
    const { services } = await orderRedeemedPrescription();
    const queryKey = queryKeys.prescriptions.detail(PRESCRIPTION.id);

    await waitFor(() =>
      expect(services.queryClient.getQueryData(queryKey).redemption).toBe('pharmacy'),
    );
  });
});
