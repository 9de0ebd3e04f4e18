import * as z from 'zod';

import { CHECKUP_NAMES } from './checkupPeriods';
import {
  calendarDateSchema,
  clockTimeSchema,
  requiredTextSchema,
  textSchema,
} from './fieldSchemas';
import { toLocalDate } from '../../utils/dates';

export const MAX_DOSE_TIME_COUNT = 12;

/** The `id` of a time survives edits, because the dose log refers to it. */
export const doseTimesSchema = z
  .array(z.looseObject({ id: z.int(), time: clockTimeSchema }))
  .max(MAX_DOSE_TIME_COUNT)
  .refine(
    (times) => new Set(times.map(({ time }) => time)).size === times.length,
    'reminders.validation.duplicateTime',
  );

const medicationScheduleSchema = z.object({
  personId: z.string(),
  refId: z.string(),
  dose: textSchema.default(''),
  times: doseTimesSchema.refine((times) => times.length > 0, 'reminders.validation.timeRequired'),
  /** 0 is Sunday, as in `Date.getDay`. */
  weekdays: z.array(z.int().min(0).max(6)).min(1, 'reminders.validation.weekdayRequired'),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullable().default(null),
  isActive: z.boolean(),
});

// zod skips an object's refinement after a type error, so an unchosen medicine must not be one.
export const medicationReminderFormSchema = medicationScheduleSchema
  .extend({ refId: z.string().nullable().refine(Boolean, 'reminders.validation.medicineRequired') })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    message: 'reminders.validation.endBeforeStart',
  });

const appointmentSchema = z.object({
  personId: z.string(),
  refId: z.string().nullable().default(null),
  date: calendarDateSchema,
  time: clockTimeSchema,
  leadMinutes: z.int().min(0),
  isActive: z.boolean(),
});

const appointmentSchemas = [
  appointmentSchema.extend({ type: z.literal('vaccination'), vaccine: requiredTextSchema }),
  appointmentSchema.extend({ type: z.literal('checkup'), checkupName: z.enum(CHECKUP_NAMES) }),
  appointmentSchema.extend({ type: z.literal('visit'), title: requiredTextSchema }),
];

export const appointmentFormSchema = z
  .discriminatedUnion('type', appointmentSchemas)
  .refine(({ date, time, isActive }) => !isActive || toLocalDate(date, time) > new Date(), {
    path: ['time'],
    message: 'reminders.validation.appointmentInPast',
  });

/**
 * `refId` is the id of the medicine, plan or vaccination. Days before `activeSince` have no
 * unanswered doses.
 */
export const reminderSchema = z.discriminatedUnion('type', [
  medicationScheduleSchema.extend({
    type: z.literal('medication'),
    activeSince: calendarDateSchema,
  }),
  z.object({
    type: z.literal('planItem'),
    personId: z.string(),
    refId: z.string(),
    planItemId: z.string(),
    isActive: z.boolean(),
    activeSince: calendarDateSchema,
  }),
  ...appointmentSchemas,
]);

/** One mark of one dose. It copies the dose's details, so it survives any change of the reminder. */
export const doseLogSchema = z.object({
  personId: z.string(),
  medicineId: z.string(),
  reminderId: z.string(),
  date: calendarDateSchema,
  timeId: z.int(),
  time: clockTimeSchema,
  dose: z.string(),
  status: z.enum(['taken', 'skipped', 'snoozed']),
  markedAt: z.iso.datetime(),
  snoozedUntil: z.iso.datetime().nullable().default(null),
});
