import { SELF_PERSON_ID } from '../../domain/record/entries';
import { buildMedicineSave, findPrescribedMedicine } from '../../domain/visits/prescribedMedicine';
import { linkCoInsuredPersons } from '../record/contractLinks';

/** Links the child to `personId`, or adds it to the record without one, unless it is linked. */
async function resolveChild(record, { coInsured, personId }) {
  await linkCoInsuredPersons(record, [{ coInsured, personId }]);
  const people = [...record.store.getState().entries.person.values()];
  return people.find(({ value }) => value.coInsuredId === coInsured.id).id;
}

/** Files `prescription` under its patient and returns the medicine's id. */
export async function addPrescribedMedicine(record, prescription, { dateLabel, ...linkRequest }) {
  const personId = linkRequest.coInsured ? await resolveChild(record, linkRequest) : SELF_PERSON_ID;
  const { entries } = record.store.getState();
  return (
    findPrescribedMedicine(entries, prescription, { personId, dateLabel })?.id ??
    record.saveEntry(buildMedicineSave(entries, prescription, { personId, dateLabel }))
  );
}
