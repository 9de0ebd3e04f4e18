import { screen } from '@testing-library/react-native';

import { OpenVisitCards } from './OpenVisitCards';
import {
  buildPrescription,
  buildScheduledVisit,
  buildVisit,
  buildVisitInCall,
} from '../../../test/factories/visits';
import { renderVisitScreen } from '../../../test/renderVisitScreen';

afterEach(() => jest.useRealTimers());

it.each([
  ['Open waiting room', buildVisit()],
  ['Join the call', buildVisitInCall()],
  ['View your request', buildVisit({ status: 'requested', pendingRequest: 'booking' })],
  [/Being confirmed/, buildScheduledVisit({ pendingRequest: 'booking' })],
  [/Being cancelled/, buildVisit({ pendingRequest: 'cancellation' })],
  [/Tomorrow at 16:30/, buildScheduledVisit()],
])('opens the visit from the button %s', async (buttonName, visit) => {
  const { pressButton, getCurrentRoute } = await renderVisitScreen(OpenVisitCards, {
    visits: [visit],
  });

  await pressButton(buttonName);

  expect(getCurrentRoute()).toEqual({ name: 'Visit', params: { id: visit.id } });
});

it('opens the only open prescription', async () => {
  const prescription = buildPrescription();
  const { pressButton, getCurrentRoute } = await renderVisitScreen(OpenVisitCards, {
    prescriptions: [prescription],
  });

  await pressButton(/Ibuprofen 600 mg/);

  expect(getCurrentRoute()).toEqual({ name: 'Prescription', params: { id: prescription.id } });
});

it('combines several open prescriptions in one row', async () => {
  const otherPrescription = buildPrescription({ id: '5a0c3e52-9d1b-4b7e-8f20-6c4d2a9e1b33' });

  await renderVisitScreen(OpenVisitCards, {
    prescriptions: [buildPrescription(), otherPrescription],
  });

  expect(await screen.findByText('2 open prescriptions')).toBeOnTheScreen();
});

it.each([
  [{ pendingMethod: 'delivery' }, 'Your order is being confirmed'],
  [{ redemptionFailure: 'lost' }, 'Your order didn’t go through'],
])('does not call a prescription with %j ready', async (overrides, expectedTitle) => {
  await renderVisitScreen(OpenVisitCards, { prescriptions: [buildPrescription(overrides)] });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
