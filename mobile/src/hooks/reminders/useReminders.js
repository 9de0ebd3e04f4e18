import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createReminderLabels } from '../../domain/record/createReminderLabels';
import { findOverlappingSchedule } from '../../domain/record/schedules';
import { listAgenda } from '../../domain/reminders/agenda';
import { listReminders } from '../../domain/reminders/listReminders';
import { addCalendarDays } from '../../utils/calendar';
import { useAllEntries, useLogMonth } from '../record/useRecord';
import { useCurrentTime } from '../useCurrentTime';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

export function useReminders() {
  const entries = useAllEntries();
  const today = useToday();
  return useMemo(() => listReminders(entries, today), [entries, today]);
}

export function useAgenda(date) {
  useLogMonth(date);
  useLogMonth(addCalendarDays(date, -1));
  const entries = useAllEntries();
  const now = useCurrentTime();
  return useMemo(() => listAgenda(entries, { date, now }), [entries, date, now]);
}

export function useOverlappingSchedule(reminder) {
  return findOverlappingSchedule(useAllEntries(), reminder, useToday());
}

export function useReminderLabels() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return createReminderLabels({ t, formatters, entries: useAllEntries(), today: useToday() });
}
