import { useTranslation } from 'react-i18next';

import { describeAlternatives } from '../../../domain/record/alternatives';
import {
  buildDoseAdditions,
  listAnticipatedAppointments,
} from '../../../domain/record/vaccinationEdits';
import { listDistinctVaccines } from '../../../domain/record/vaccineNames';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { useShowError } from '../../../hooks/useShowError';
import { toLocalDate } from '../../../utils/dates';

/** Returns every vaccine of the editor's values once, that of the text field first. */
export const listEnteredVaccines = ({ vaccine, otherVaccines }) =>
  listDistinctVaccines([vaccine, ...otherVaccines]);

/** Returns the `saveValues` of the editor of new vaccinations. */
export function useNewVaccinationSave() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { adapters, record } = useServices();
  const requestConfirmation = useConfirmation();
  const showError = useShowError();

  async function offerToEndAppointment(reminder) {
    const { id, kind, value, versions } = reminder;
    const describeTime = ({ date, time }) => formatDateTime(toLocalDate(date, time));
    const isConfirmed = await requestConfirmation({
      title: t('record.appointment.endQuestion'),
      message: t('record.appointment.endMessage', {
        vaccine: describeAlternatives(reminder, ({ vaccine }) => vaccine, t),
        time: describeAlternatives(reminder, describeTime, t),
      }),
      confirmLabel: t('record.appointment.end'),
      cancelLabel: t('record.appointment.keep'),
      variant: 'primary',
    });
    if (!isConfirmed) return;
    await record
      .saveEntry({
        kind,
        entryId: id,
        value: { ...value, isActive: false },
        openedVersions: versions,
      })
      .catch(showError);
  }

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
