import { screen } from '@testing-library/react-native';

import { PharmacyPickerScreen } from './PharmacyPickerScreen';
import { buildPharmacy, buildPrescription } from '../../../../test/factories/visits';
import { renderVisitScreen } from '../../../../test/renderVisitScreen';

afterEach(() => jest.useRealTimers());

function renderPicker() {
  const prescription = buildPrescription();
  return renderVisitScreen(PharmacyPickerScreen, {
    params: { id: prescription.id },
    prescriptions: [prescription],
    pharmacies: [buildPharmacy({ city: 'Leipzig' })],
  });
}

it("starts with a search for the contract's city", async () => {
  const { getPostedBodies } = await renderPicker();

  await screen.findByRole('button', { name: 'Show all pharmacies' });

  expect(getPostedBodies('/pharmacies/search')).toEqual([{ query: 'Dresden' }]);
});

it("offers all pharmacies when the contract's city has none", async () => {
  const { pressButton } = await renderPicker();

  await pressButton('Show all pharmacies');

  expect(await screen.findByRole('radio', { name: /Linden-Apotheke/ })).toBeOnTheScreen();
});
