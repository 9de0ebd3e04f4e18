import {
  buildDoseAdditions,
  listAnticipatedAppointments,
} from '../../../domain/record/vaccinationEdits';
import { listDistinctVaccines } from '../../../domain/record/vaccineNames';
import { useAppointmentEnding } from '../../../hooks/record/useAppointmentEnding';
import { useServices } from '../../../hooks/useServices';

/** Returns every vaccine of the editor's values once, that of the text field first. */
export const listEnteredVaccines = ({ vaccine, otherVaccines }) =>
  listDistinctVaccines([vaccine, ...otherVaccines]);

/** Returns the `saveValues` of the editor of new vaccinations. */
export function useNewVaccinationSave() {
  const { adapters, record } = useServices();
  const offerToEndAppointment = useAppointmentEnding();

  return async function saveValues(values, submitDraft) {
    const { personId, date } = values;
    const vaccines = listEnteredVaccines(values);
    const newDoses = vaccines
      .slice(1)
      .map((vaccine) => ({ entryId: adapters.crypto.createUuid(), vaccine }));
    // The draft is deleted last, so that it outlasts a kill between the two transactions.
    await record.applyEdit(
      newDoses.map(({ entryId }) => entryId),
      (entries, author) => buildDoseAdditions(entries, { personId, date, newDoses }, author),
    );
    const entryId = await submitDraft();

    const { entries } = record.store.getState();
    const savedDoses = { ...entries.vaccination.get(entryId).value, vaccines };
    for (const reminder of listAnticipatedAppointments(entries, savedDoses, new Date())) {
      await offerToEndAppointment(reminder);
    }
    return entryId;
  };
}
