import { addEntry, getEntries } from './record';
import { addSchedule } from './reminders';
import { listDuplicatePeople } from '../../src/domain/record/duplicatePeople';
import { SELF_PERSON_ID } from '../../src/domain/record/entries';
import { mergePeople } from '../../src/services/record/peopleMerge';

export const listPairs = (services) => listDuplicatePeople(getEntries(services));
export const mergeFirstPair = (services) => mergePeople(services.record, listPairs(services)[0]);

/** Saves the child `personId` with a medicine and its schedule. A merge keeps the lowest id. */
export async function addChildWithSchedule(services, personId, fields = {}) {
  const person = await addEntry(services, 'person', fields.person, personId);
  const medicine = await addEntry(services, 'medicine', { personId, ...fields.medicine });
  const schedule = await addSchedule(services, {
    personId,
    medicineId: medicine.id,
    startDate: '2020-01-01',
    ...fields.schedule,
  });
  return { person, medicine, schedule };
}

export const listChildIds = (device) =>
  [...getEntries(device).person.keys()].filter((id) => id !== SELF_PERSON_ID).sort();
