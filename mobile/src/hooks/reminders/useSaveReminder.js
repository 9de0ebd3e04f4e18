import { useTranslation } from 'react-i18next';

import { findOverlappingSchedule } from '../../domain/record/schedules';
import { toCalendarDate } from '../../utils/dates';
import { useConfirmation } from '../useConfirmation';
import { useNotificationRequest } from '../useNotificationRequest';
import { useReminderLabels } from './useReminders';
import { useServices } from '../useServices';

/**
 * Returns `saveReminder(reminder)`, which confirms an overlapping schedule, saves, and then requests
 * the notification permissions. It resolves to false if the user cancels the confirmation.
 */
export function useSaveReminder() {
  const { t } = useTranslation();
  const { record, reminders } = useServices();
  const labels = useReminderLabels();
  const requestConfirmation = useConfirmation();
  const permissionRequest = useNotificationRequest();

  async function confirmOverlap(reminder) {
    const { entries } = record.store.getState();
    const schedule = findOverlappingSchedule(entries, reminder, toCalendarDate(new Date()));
    if (!schedule) return true;
    return requestConfirmation({
      title: t('reminders.overlap.title'),
      message: t('reminders.overlap.message', { times: labels.formatTimes(schedule) }),
      confirmLabel: t('reminders.overlap.confirm'),
    });
  }

  return async function saveReminder(reminder) {
    if (!(await confirmOverlap(reminder))) return false;
    await reminders.saveReminder(reminder);
    if (reminder.value.isActive) permissionRequest.mutate();
    return true;
  };
}
