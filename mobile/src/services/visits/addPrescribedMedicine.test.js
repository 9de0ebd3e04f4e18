import { addPrescribedMedicine } from './addPrescribedMedicine';
import { addEntry, getEntries } from '../../../test/factories/record';
import { CHILD_PATIENT, buildPrescription } from '../../../test/factories/visits';
import { launchDevice, launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { SELF_PERSON_ID } from '../../domain/record/entries';
import { MAX_NOTES_LENGTH } from '../../domain/record/fieldSchemas';
import { getPatientLink } from '../../domain/visits/prescribedMedicine';

const CHILD_PRESCRIPTION = buildPrescription({ patient: CHILD_PATIENT });

const listEntries = (device, kind) => [...getEntries(device)[kind].values()];

async function addMedicine(device, prescription, dateLabel = 'Prescription of 12 January 2027') {
  await device.record.waitUntilLoaded();
  const { account } = device.session.store.getState();
  const { coInsured, person } = getPatientLink(getEntries(device), account, prescription.patient);
  return addPrescribedMedicine(device.record, prescription, {
    coInsured,
    personId: person?.id,
    dateLabel,
  });
}

it("files the policyholder's prescription with its instructions", async () => {
  const device = await launchDevice();

  await addMedicine(device, buildPrescription());

  expect(listEntries(device, 'medicine').map(({ value }) => value)).toMatchObject([
    {
      personId: SELF_PERSON_ID,
      name: 'Ibuprofen',
      strength: '600 mg',
      form: 'Film-coated tablets',
      notes: 'One tablet with food.',
    },
  ]);
});

it('adds a child who is not in the record', async () => {
  const device = await launchDevice();

  await addMedicine(device, CHILD_PRESCRIPTION);

  const [{ value }] = listEntries(device, 'medicine');
  expect(getEntries(device).person.get(value.personId).value).toMatchObject({
    name: 'Mila Mustermann',
    birthDate: CHILD_PATIENT.birthDate,
    relation: 'child',
  });
});

it('uses the person with the name and birth date of the child', async () => {
  const device = await launchDevice();
  const fields = { name: 'Mila', birthDate: CHILD_PATIENT.birthDate };
  const person = await addEntry(device, 'person', fields);

  await addMedicine(device, CHILD_PRESCRIPTION);

  expect(listEntries(device, 'medicine')).toMatchObject([{ value: { personId: person.id } }]);
});

it('makes one medicine of two concurrent additions', async () => {
  const device = await launchDevice();

  await Promise.all([1, 2].map(() => addMedicine(device, CHILD_PRESCRIPTION)));

  expect(listEntries(device, 'medicine')).toMatchObject([{ disputes: [] }]);
});

it('makes one child and one medicine on two phones', async () => {
  const first = await launchSyncedDevice();
  const second = await launchSyncedDevice(first.syncServer);

  await Promise.all([first, second].map((device) => addMedicine(device, CHILD_PRESCRIPTION)));
  await syncDevices(first, second, first);

  expect(listEntries(first, 'medicine')).toMatchObject([{ disputes: [] }]);
  expect(listEntries(first, 'person')).toHaveLength(2);
});

it('adds the instructions to a medicine that the person has, and resumes it', async () => {
  const device = await launchDevice();
  const fields = { name: 'ibuprofen', strength: '600mg', form: null, stoppedOn: '2026-05-01' };
  await addEntry(device, 'medicine', { ...fields, personId: SELF_PERSON_ID, notes: 'Knee' });

  await addMedicine(device, buildPrescription());

  expect(listEntries(device, 'medicine').map(({ value }) => value)).toMatchObject([
    { notes: 'Prescription of 12 January 2027: One tablet with food.\n\nKnee', stoppedOn: null },
  ]);
});

describe('after the instructions changed', () => {
  const prescriptions = ['1 tablet', '2 tablets', '1 tablet'].map((instructions, index) =>
    buildPrescription({ id: `prescription-${index}`, instructions }),
  );
  const getNotes = (device) => listEntries(device, 'medicine')[0].value.notes;

  async function launchWithAllAdded() {
    const device = await launchDevice();
    for (const [index, prescription] of prescriptions.entries())
      await addMedicine(device, prescription, `Month ${index + 1}`);
    return device;
  }

  it('starts the notes with a prescription that returns to earlier ones', async () => {
    const device = await launchWithAllAdded();

    expect(getNotes(device)).toBe('Month 3: 1 tablet\n\nMonth 2: 2 tablets\n\n1 tablet');
  });

  it('does not add an earlier prescription again', async () => {
    const device = await launchWithAllAdded();
    const expectedNotes = getNotes(device);

    await addMedicine(device, prescriptions[1], 'Month 2');

    expect(getNotes(device)).toBe(expectedNotes);
  });
});

it('refuses instructions that the notes have no room for', async () => {
  const device = await launchDevice();
  const notes = 'x'.repeat(MAX_NOTES_LENGTH);
  await addEntry(device, 'medicine', { name: 'Ibuprofen', strength: '600 mg', form: null, notes });

  await expect(addMedicine(device, buildPrescription())).rejects.toMatchObject({
    code: 'medicine_notes_full',
  });
});

it('adds a deleted medicine under a new id', async () => {
  const device = await launchDevice();
  const deletedId = await addMedicine(device, buildPrescription());
  await device.record.deleteEntries('medicine', [deletedId]);

  expect(await addMedicine(device, buildPrescription())).not.toBe(deletedId);
});

it("truncates a name that exceeds the record's limit", async () => {
  const device = await launchDevice();

  await addMedicine(device, buildPrescription({ medication: 'x'.repeat(101) }));

  expect(listEntries(device, 'medicine')[0].value.name).toBe(`${'x'.repeat(99)}…`);
});
