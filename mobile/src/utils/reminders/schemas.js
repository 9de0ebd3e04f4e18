import * as z from 'zod';

export const MAX_DOSE_TIME_COUNT = 12;
const MAX_TEXT_LENGTH = 100;

const calendarDateSchema = z.iso.date();
const clockTimeSchema = z.iso.time({ precision: -1 });
const textSchema = z.string().trim().max(MAX_TEXT_LENGTH);

/** The `id` of a time survives edits, because the dose log refers to it. */
export const doseTimesSchema = z
  .array(z.object({ id: z.int(), time: clockTimeSchema }))
  .min(1, 'reminders.validation.timeRequired')
  .max(MAX_DOSE_TIME_COUNT)
  .refine(
    (times) => new Set(times.map(({ time }) => time)).size === times.length,
    'reminders.validation.duplicateTime',
  );

export const medicationReminderFormSchema = z
  .object({
    medicineId: z.string(),
    dose: textSchema,
    times: doseTimesSchema,
    /** 0 is Sunday, as in `Date.getDay`. */
    weekdays: z.array(z.int().min(0).max(6)).min(1, 'reminders.validation.weekdayRequired'),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.nullable(),
    isActive: z.boolean(),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    message: 'reminders.validation.endBeforeStart',
  });

export const vaccinationReminderFormSchema = z.object({
  personId: z.string(),
  vaccine: textSchema.min(1),
  date: calendarDateSchema,
  time: clockTimeSchema,
  leadMinutes: z.int().min(0),
  isActive: z.boolean(),
});

/** `activeSince` is the day of the last activation. Earlier days have no unanswered doses. */
export const reminderSchema = z.discriminatedUnion('type', [
  medicationReminderFormSchema.safeExtend({
    type: z.literal('medication'),
    personId: z.string(),
    activeSince: calendarDateSchema,
  }),
  z.object({
    type: z.literal('planItem'),
    personId: z.string(),
    planId: z.string(),
    planItemId: z.string(),
    isActive: z.boolean(),
    activeSince: calendarDateSchema,
  }),
  vaccinationReminderFormSchema.extend({
    type: z.literal('vaccination'),
    vaccinationId: z.string().nullable(),
  }),
]);

/** One mark of one dose. `time` and `dose` are copies, so that later edits leave the log intact. */
export const doseLogSchema = z.object({
  reminderId: z.string(),
  date: calendarDateSchema,
  timeId: z.int(),
  time: clockTimeSchema,
  dose: z.string(),
  status: z.enum(['taken', 'skipped', 'snoozed']),
  markedAt: z.iso.datetime(),
  snoozedUntil: z.iso.datetime().nullable(),
});
