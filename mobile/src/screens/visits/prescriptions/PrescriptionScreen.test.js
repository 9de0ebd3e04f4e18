import { act, screen } from '@testing-library/react-native';

import { PrescriptionScreen } from './PrescriptionScreen';
import { addEntry } from '../../../../test/factories/record';
import { CHILD_PATIENT, buildPharmacy, buildPrescription } from '../../../../test/factories/visits';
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

it.each([
  ['at its pharmacy', buildPharmacy(), /has been handed over/],
  ['outside Tilia', null, /was already redeemed/],
])('explains a prescription that was redeemed %s', async (_description, pharmacy, text) => {
  await renderPrescription({ redemption: 'redeemed', pharmacy });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('opens a new booking from an expired prescription', async () => {
  const { pressButton, getCurrentRoute } = await renderPrescription({ redemption: 'expired' });

  await pressButton('See a doctor');

  expect(getCurrentRoute().name).toBe('BookVisit');
});

it('shows a pending redemption as in progress, and offers no second one', async () => {
  await renderPrescription({ pendingMethod: 'delivery' });

  expect(await screen.findByText('Your delivery is being confirmed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Redeem|Deliver)/ })).toBeNull();
});

it.each([
  ['open', 'unknownPharmacy', /pharmacy is no longer available/],
  ['open', 'lost', /no longer has a record of it/],
  ['open', 'refused', /partner refused it/],
  ['expired', 'notConfirmed', /handover was never confirmed/],
])('explains redemption=%s with failure=%s', async (redemption, redemptionFailure, text) => {
  await renderPrescription({ redemption, redemptionFailure });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('names the patient', async () => {
  await renderPrescription({ patient: CHILD_PATIENT });

  expect(await screen.findByText('Mila Mustermann')).toBeOnTheScreen();
});

describe('adding the medicine', () => {
  const listMedicines = ({ record }) => [...record.store.getState().entries.medicine.values()];

  it('offers a schedule', async () => {
    const { services, pressButton, getCurrentRoute } = await renderPrescription();

    await pressButton('Add to my medicines');
    await pressButton('Add a dosage');

    const [{ id: medicineId }] = listMedicines(services);
    expect(getCurrentRoute()).toEqual({ name: 'ScheduleEditor', params: { medicineId } });
  });

  it('replaces the action with a link to the medicine', async () => {
    const { pressButton, getCurrentRoute } = await renderPrescription();
    await pressButton('Add to my medicines');
    await pressButton('Not now');

    await pressButton('In your medicines');

    expect(getCurrentRoute()).toMatchObject({ name: 'Entry', params: { kind: 'medicine' } });
  });

  it('asks who the child is if somebody in the record only resembles it', async () => {
    const { services, pressButton } = await renderPrescription({ patient: CHILD_PATIENT });
    const person = await act(() =>
      addEntry(services, 'person', { name: 'Mimi', birthDate: CHILD_PATIENT.birthDate }),
    );

    await pressButton('Add to Mila’s medicines');
    await pressButton(/Mimi/);

    await screen.findByText('Added to Mila’s medicines');
    expect(listMedicines(services)).toMatchObject([{ value: { personId: person.id } }]);
  });
});
