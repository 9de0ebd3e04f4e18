import { screen } from '@testing-library/react-native';

import { buildPharmacy, buildPrescription } from '../../../../test/factories/visits';
import { renderVisits } from '../../../../test/renderVisits';

const REDEEM_URL = `/prescriptions/${buildPrescription().id}/redeem`;

afterEach(() => jest.useRealTimers());

async function openList(prescriptions) {
  const app = await renderVisits({ prescriptions });
  await app.pressButton(/^Doctor visit/);
  await app.pressButton('Prescriptions');
  return app;
}

async function openPrescription() {
  const app = await renderVisits({ prescriptions: [buildPrescription()] });
  await app.pressButton(/Ibuprofen 600 mg/);
  return app;
}

async function openDelivery() {
  const app = await openPrescription();
  await app.pressButton('Deliver');
  return app;
}

it('explains an empty list', async () => {
  await openList([]);

  expect(await screen.findByText('No prescriptions yet')).toBeOnTheScreen();
});

it('combines several open prescriptions on Home', async () => {
  const otherPrescription = buildPrescription({ id: '5a0c3e52-9d1b-4b7e-8f20-6c4d2a9e1b33' });

  await renderVisits({ prescriptions: [buildPrescription(), otherPrescription] });

  expect(await screen.findByText('2 open prescriptions')).toBeOnTheScreen();
});

it.each(['pharmacy', 'delivery', 'redeemed', 'expired'])(
  'offers no redemption for redemption=%s',
  async (redemption) => {
    const { pressButton } = await openList([buildPrescription({ redemption })]);

    await pressButton(/Ibuprofen 600 mg/);

    await screen.findByText('12 April 2027');
    expect(screen.queryByRole('button', { name: /^(Redeem|Deliver)/ })).toBeNull();
  },
);

it('leads from an expired prescription to a new visit', async () => {
  const { pressButton } = await openList([buildPrescription({ redemption: 'expired' })]);
  await pressButton(/Ibuprofen 600 mg/);

  await pressButton('See a doctor');

  expect(screen.getByRole('heading', { name: 'See a doctor by video' })).toBeOnTheScreen();
});

it("opens the record's medicine editor prefilled", async () => {
  const { pressButton } = await openPrescription();

  await pressButton('Add to my medicines');

  for (const value of ['Ibuprofen', '600 mg', 'Film-coated tablets', 'One tablet with food.']) {
    expect(await screen.findByDisplayValue(value)).toBeOnTheScreen();
  }
});

describe('pharmacy picker', () => {
  it("offers all pharmacies when the contract's city has none", async () => {
    const { server, pressButton, getPostedBodies } = await openPrescription();
    server
      .onPost('/pharmacies/search')
      .reply(({ data }) => [200, { items: JSON.parse(data).query ? [] : [buildPharmacy()] }]);
    await pressButton('Redeem at partner pharmacy');

    await pressButton('Show all pharmacies');

    expect(await screen.findByRole('radio', { name: /Linden-Apotheke/ })).toBeOnTheScreen();
    expect(getPostedBodies('/pharmacies/search')).toEqual([{ query: 'Dresden' }, { query: '' }]);
  });
});

describe('delivery', () => {
  it.each([
    ['Postcode', '1097', /within Germany only/],
    ['Street and number', ' ', 'Please fill this in.'],
    ['Recipient', 'x'.repeat(101), 'Please use at most 100 characters.'],
  ])('rejects invalid input in "%s"', async (label, text, expectedMessage) => {
    const { user, pressButton, getPostedBodies } = await openDelivery();
    await user.paste(screen.getByLabelText(label), text);

    await pressButton('Order delivery');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getPostedBodies(REDEEM_URL)).toEqual([]);
  });

  it('keeps the address when the partner is unavailable', async () => {
    const { server, user, pressButton } = await openDelivery();
    server.onPost(REDEEM_URL).reply(503, { code: 'partner_unavailable', detail: 'Timeout' });
    await user.paste(screen.getByLabelText('Street and number'), 'Elbweg 7');

    await pressButton('Order delivery');

    expect(await screen.findByText(/partner can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Street and number')).toHaveDisplayValue('Elbweg 7');
  });

  it('shows the current status when another phone redeemed first', async () => {
    const { server, serverState, pressButton } = await openDelivery();
    serverState.prescriptions = [
      buildPrescription({ redemption: 'pharmacy', pharmacy: buildPharmacy() }),
    ];
    server
      .onPost(REDEEM_URL)
      .reply(409, { code: 'prescription_already_redeemed', detail: 'redemption=pharmacy' });

    await pressButton('Order delivery');

    expect(await screen.findByText('Sent to the pharmacy')).toBeOnTheScreen();
  });
});
