import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';
import { useAllEntries } from './useRecord';
import { useToday } from './useToday';
import { listAgenda } from '../utils/reminders/agenda';
import { createReminderLabels } from '../utils/reminders/createReminderLabels';
import { listReminders } from '../utils/reminders/listReminders';
import { findOverlappingSchedule } from '../utils/reminders/schedules';

export function useReminders() {
  const entries = useAllEntries();
  const today = useToday();
  return useMemo(() => listReminders(entries, today), [entries, today]);
}

export function useAgenda(date) {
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
