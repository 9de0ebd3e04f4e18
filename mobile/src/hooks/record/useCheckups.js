import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppointmentEnding } from './useAppointmentEnding';
import { useAllEntries } from './useRecord';
import { listCheckups } from '../../domain/record/checkups';
import { toLocalDate } from '../../utils/dates';
import { useConfirmation } from '../useConfirmation';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { useServices } from '../useServices';
import { useToday } from '../useToday';

export function useCheckups(person) {
  const entries = useAllEntries();
  const today = useToday();
  return useMemo(
    () => (person ? listCheckups(entries, person, today) : []),
    [entries, person, today],
  );
}

/** Each of the returned functions takes a `Checkup`. */
export function useCheckupActions() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { record, recordDrafts } = useServices();
  const requestConfirmation = useConfirmation();
  const today = useToday();

  const offerToEndReminder = useAppointmentEnding();
  const deletion = useMutationWithErrorToast(recordDrafts.deleteEntryWithDrafts);
  const dismissal = useMutationWithErrorToast(async (checkup) => {
    const { entryId, personId, name } = checkup;
    const value = { personId, name, isDismissed: true };
    await record.saveEntry({ kind: 'checkup', entryId, value });
    await offerToEndAppointment(checkup);
  });

  async function offerToEndAppointment({ appointment }) {
    const reminder = record.store.getState().entries.reminder.get(appointment?.reminderId);
    if (reminder && toLocalDate(appointment.date, appointment.time) > new Date())
      await offerToEndReminder(reminder);
  }

  /** Undoes "done" or a dismissal. It asks first if that deletes files. */
  async function undoMark({ name, entry }) {
    const isConfirmed =
      entry.value.attachments.length === 0 ||
      (await requestConfirmation({
        title: t('checkups.undo.question', { name }),
        message: t('checkups.undo.withFiles'),
        confirmLabel: t('checkups.undo.confirm'),
      }));
    if (isConfirmed) deletion.mutate(entry);
  }

  function openEditor({ entryId, personId, name, status }) {
    // Today is no plausible date for a check-up whose period is over.
    const prefill = { name, date: status === 'unrecorded' ? null : today };
    navigate('CheckupEditor', { entryId, personId, prefill });
  }

  function openAppointment({ personId, name, appointment }) {
    navigate(
      'AppointmentEditor',
      appointment
        ? { reminderId: appointment.reminderId }
        : { type: 'checkup', prefill: { personId, checkupName: name } },
    );
  }

  return {
    openEditor,
    openAppointment,
    dismissCheckup: dismissal.mutate,
    undoMark,
    offerToEndAppointment,
  };
}
