import { screen, waitFor } from '@testing-library/react-native';

import { AsNeededDoseButton } from './AsNeededDoseButton';
import { addAsNeededMedicine, addDose, buildAsNeededDosage } from '../../../test/factories/careLog';
import { addEntry, editEntry, listValues } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';

let services;
let medicine;

async function openSheet(...buttonNames) {
  const { user } = await renderScreen(AsNeededDoseButton, { services });
  await pressButtons(user, 'As-needed dose', ...buttonNames);
}

const listAmounts = () => listValues(services, 'intake').map(({ amount }) => amount);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-01T02:00'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('without sync', () => {
  beforeEach(async () => {
    services = await launchSignedInServices();
    medicine = await addAsNeededMedicine(services);
  });

  it('shows both of two disputed notes', async () => {
    for (const notes of ['With food', 'Before meals'])
      await editEntry(services, medicine, { notes });

    await openSheet();

    expect(await screen.findByText(/With food/)).toHaveTextContent(/Before meals/);
  });

  it('records the amount of the only as-needed medicine', async () => {
    await openSheet('Record 5 ml now');

    await waitFor(() => expect(listAmounts()).toEqual(['5 ml']));
  });

  it('asks for the medicine if there are several', async () => {
    const other = await addAsNeededMedicine(services, { name: 'Paracetamol' });

    await openSheet(/^Paracetamol/, 'Record 5 ml now');

    await waitFor(() =>
      expect(listValues(services, 'intake')).toMatchObject([{ medicineId: other.id }]),
    );
  });

  it('warns of a dose that follows a scheduled one too soon', async () => {
    const occurrence = { scheduleId: 'schedule-1', doseId: '22:30', time: '22:30' };
    await addDose(services, medicine, '2027-01-31T22:30', { occurrence });

    await openSheet();

    expect(await screen.findByText(/3.h 30.min apart.*at least 6.h.*from 04:30/)).toBeOnTheScreen();
  });

  it('warns of a fourth dose in 24 hours', async () => {
    for (const time of ['07:00', '13:00', '19:00'])
      await addDose(services, medicine, `2027-01-31T${time}`);

    await openSheet();

    expect(await screen.findByText(/4 doses in 24 hours.*at most 3.*from 07:00/)).toBeOnTheScreen();
  });

  it('records a dose despite a warning', async () => {
    await addDose(services, medicine, '2027-02-01T01:00');

    await openSheet('Record 5 ml anyway');

    await waitFor(() => expect(listAmounts()).toEqual(['5 ml', '5 ml']));
  });

  it('lets the user state the amount while two dosages contradict each other', async () => {
    const dosage = buildAsNeededDosage({ amount: '2.5 ml' });
    await addEntry(services, 'schedule', { medicineId: medicine.id, dosage });

    await openSheet('Record 2.5 ml now');

    await waitFor(() => expect(listAmounts()).toEqual(['2.5 ml']));
  });

  it('says that it lacks other phones’ doses', async () => {
    await openSheet();

    expect(await screen.findByText(/entries from other phones aren’t shown/)).toBeOnTheScreen();
  });
});

describe('with sync', () => {
  beforeEach(async () => {
    services = await launchSyncedDevice();
    medicine = await addAsNeededMedicine(services);
    await syncDevices(services);
  });

  it('fetches the dose of another phone when it opens', async () => {
    const otherPhone = await launchSyncedDevice(services.syncServer);
    await addDose(otherPhone, medicine, '2027-02-01T01:00');
    await syncDevices(otherPhone);

    await openSheet();

    expect(await screen.findByText('Too soon after another dose')).toBeOnTheScreen();
  });

  it('warns while it cannot check the other phones', async () => {
    services.adapters.network.emit(false);

    await openSheet();

    expect(await screen.findByText(/A dose may already have been given/)).toBeOnTheScreen();
  });
});
