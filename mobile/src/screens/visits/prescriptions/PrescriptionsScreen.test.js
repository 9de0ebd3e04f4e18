import { screen } from '@testing-library/react-native';

import { PrescriptionsScreen } from './PrescriptionsScreen';
import { buildPrescription } from '../../../../test/factories/visits';
import { renderVisitScreen } from '../../../../test/renderVisitScreen';

afterEach(() => jest.useRealTimers());

it('shows the empty state without prescriptions', async () => {
  await renderVisitScreen(PrescriptionsScreen);

  expect(await screen.findByText('No prescriptions yet')).toBeOnTheScreen();
});

it('opens the detail of a prescription', async () => {
  const prescription = buildPrescription({ redemption: 'expired' });
  const { pressButton, getCurrentRoute } = await renderVisitScreen(PrescriptionsScreen, {
    prescriptions: [prescription],
  });

  await pressButton(/Ibuprofen 600 mg/);

  expect(getCurrentRoute()).toEqual({ name: 'Prescription', params: { id: prescription.id } });
});
