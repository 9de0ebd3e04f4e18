import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findContradictions } from '../../domain/record/contradictions';
import { listMedicineSchedules } from '../../domain/record/schedules';
import { createDoseLabels } from '../../domain/reminders/createDoseLabels';
import { listReminders } from '../../domain/reminders/listReminders';
import { useAllEntries } from '../record/useRecord';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

export function useReminders() {
  const entries = useAllEntries();
  const today = useToday();
  return useMemo(() => listReminders(entries, today), [entries, today]);
}

/** Whether another schedule of the same medicine contradicts the entry `scheduleId`. */
export function useIsContradicted(scheduleId) {
  const entries = useAllEntries();
  const today = useToday();
  const medicineId = entries.schedule.get(scheduleId)?.value.medicineId;
  const schedules = medicineId ? listMedicineSchedules(entries, medicineId) : [];
  return findContradictions(schedules, today).some((pair) =>
    pair.schedules.some(({ id }) => id === scheduleId),
  );
}

export function useReminderLabels() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return createDoseLabels({ t, formatters, entries: useAllEntries(), today: useToday() });
}
