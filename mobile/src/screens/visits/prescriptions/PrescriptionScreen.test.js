import { screen } from '@testing-library/react-native';

import { PrescriptionScreen } from './PrescriptionScreen';
import { buildPharmacy, buildPrescription } from '../../../../test/factories/visits';
import { renderVisitScreen } from '../../../../test/renderVisitScreen';

afterEach(() => jest.useRealTimers());

function renderPrescription(overrides) {
  const prescription = buildPrescription(overrides);
  return renderVisitScreen(PrescriptionScreen, {
    params: { id: prescription.id },
    prescriptions: [prescription],
  });
}

it.each([
  ['Redeem at partner pharmacy', 'PharmacyPicker'],
  ['Deliver', 'Delivery'],
])('navigates from the button "%s" to %s', async (buttonName, name) => {
  const { pressButton, getCurrentRoute } = await renderPrescription();

  await pressButton(buttonName);

  expect(getCurrentRoute()).toEqual({ name, params: { id: buildPrescription().id } });
});

it.each(['pharmacy', 'delivery', 'redeemed', 'expired'])(
  'offers no redemption for redemption=%s',
  async (redemption) => {
    await renderPrescription({ redemption });

    await screen.findByText('12 April 2027');

    expect(screen.queryByRole('button', { name: /^(Redeem|Deliver)/ })).toBeNull();
  },
);

it('shows the status of a prescription that was sent to a pharmacy', async () => {
  await renderPrescription({ redemption: 'pharmacy', pharmacy: buildPharmacy() });

  expect(await screen.findByText('Sent to the pharmacy')).toBeOnTheScreen();
});

it('opens a new booking from an expired prescription', async () => {
  const { pressButton, getCurrentRoute } = await renderPrescription({ redemption: 'expired' });

  await pressButton('See a doctor');

  expect(getCurrentRoute().name).toBe('BookVisit');
});

it("opens the record's medicine editor with the prescription's values", async () => {
  const { pressButton, getCurrentRoute } = await renderPrescription();

  await pressButton('Add to my medicines');

  expect(getCurrentRoute()).toEqual({
    name: 'MedicineEditor',
    params: {
      prefill: {
        name: 'Ibuprofen',
        strength: '600 mg',
        form: 'Film-coated tablets',
        notes: 'One tablet with food.',
      },
    },
  });
});
