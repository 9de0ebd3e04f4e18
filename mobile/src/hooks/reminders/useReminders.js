import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findOverlappingSchedule } from '../../domain/record/schedules';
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

export function useOverlappingSchedule(reminder) {
  return findOverlappingSchedule(useAllEntries(), reminder, useToday());
}

export function useReminderLabels() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return createDoseLabels({ t, formatters, entries: useAllEntries(), today: useToday() });
}
