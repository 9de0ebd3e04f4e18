import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAllEntries } from './useRecord';
import { listCheckups } from '../../domain/record/checkups';
import { toLocalDate } from '../../utils/dates';
import { useConfirmation } from '../useConfirmation';
import { useFormatters } from '../useFormatters';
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
  const { formatShortDate } = useFormatters();
  const { record, recordDrafts } = useServices();
  const requestConfirmation = useConfirmation();
  const today = useToday();

  const deactivation = useMutationWithErrorToast(({ id, value, versions }) =>
    record.saveEntry({
      kind: 'reminder',
      entryId: id,
      value: { ...value, isActive: false },
      openedVersions: versions,
    }),
  );
  const deletion = useMutationWithErrorToast(recordDrafts.deleteEntryWithDrafts);
  const dismissal = useMutationWithErrorToast(async (checkup) => {
    const { entryId, personId, name } = checkup;
    const value = { personId, name, isDismissed: true };
    await record.saveEntry({ kind: 'checkup', entryId, value });
    await offerToEndAppointment(checkup);
  });

  async function offerToEndAppointment({ name, appointment }) {
    if (!appointment) return;
    const { reminderId, date, time } = appointment;
    if (toLocalDate(date, time) <= new Date()) return;
    const reminder = record.store.getState().entries.reminder.get(reminderId);
    const isConfirmed = await requestConfirmation({
      title: t('checkups.endAppointment.question'),
      message: t('checkups.endAppointment.message', { name, date: formatShortDate(date), time }),
      confirmLabel: t('checkups.endAppointment.confirm'),
      cancelLabel: t('checkups.endAppointment.cancel'),
      variant: 'primary',
    });
    if (isConfirmed && reminder) deactivation.mutate(reminder);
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
