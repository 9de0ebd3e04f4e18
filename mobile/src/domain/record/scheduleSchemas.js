import * as z from 'zod';

import { calendarDateSchema, clockTimeSchema, entryIdSchema, textSchema } from './fieldSchemas';

export const MAX_DOSE_TIME_COUNT = 12;
export const MAX_PERIOD_COUNT = 12;
export const MAX_INTERVAL_COUNT = 365;

const recurrenceSchema = z.discriminatedUnion('type', [
  z.looseObject({ type: z.literal('daily') }),
  z.looseObject({
    type: z.literal('weekdays'),
    /** 0 is Sunday, as in `Date.getDay`. */
    weekdays: z.array(z.int().min(0).max(6)).min(1, 'reminders.validation.weekdayRequired'),
  }),
  /** Counts from the period's `startDate`. */
  z.looseObject({
    type: z.literal('interval'),
    count: z.int().min(1).max(MAX_INTERVAL_COUNT),
    unit: z.enum(['day', 'week']),
  }),
  z.looseObject({
    type: z.literal('asNeeded'),
    amount: textSchema,
    minIntervalMinutes: z.int().positive().nullable().default(null),
    maxCountPer24Hours: z.int().positive().nullable().default(null),
  }),
]);

const doseSchema = z.looseObject({
  /** Intakes refer to it. It is absent while it equals `time`, and only `keepDosageHistory` sets it. */
  id: z.string().optional(),
  time: clockTimeSchema,
  amount: textSchema,
});

const periodSchema = z
  .looseObject({
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.nullable().default(null),
    recurrence: recurrenceSchema,
    doses: z.array(doseSchema).max(MAX_DOSE_TIME_COUNT),
    /** In order of time, the first dose on `startDate` and the last on `endDate`. Absent for a whole day. */
    firstDoseIndex: z.int().min(1).optional(),
    lastDoseIndex: z.int().min(0).optional(),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    message: 'reminders.validation.endBeforeStart',
  })
  .refine(({ recurrence, doses }) => (recurrence.type === 'asNeeded') === (doses.length === 0), {
    path: ['doses'],
    message: 'reminders.validation.timeRequired',
  })
  .refine(({ doses }) => new Set(doses.map(({ time }) => time)).size === doses.length, {
    path: ['doses'],
    message: 'reminders.validation.duplicateTime',
  });

const arePeriodsConsecutive = (periods) =>
  periods.slice(1).every(({ startDate }, index) => {
    const { endDate } = periods[index];
    return endDate !== null && endDate < startDate;
  });

/** The whole dosage as the user entered it. `stoppedOn` is the first day without it. */
export const dosageSchema = z.looseObject({
  periods: z
    .array(periodSchema)
    .min(1)
    .max(MAX_PERIOD_COUNT)
    .refine(arePeriodsConsecutive, 'reminders.validation.endBeforeStart'),
  stoppedOn: calendarDateSchema.nullable().default(null),
  /** The medicine's other schedules whose doses the user has confirmed to be taken in addition. */
  compatibleIds: z.array(entryIdSchema).optional(),
});

export const scheduleSchema = z.object({
  personId: entryIdSchema,
  medicineId: entryIdSchema,
  planId: entryIdSchema.nullable().default(null),
  planIndex: z.int().default(0),
  isNotifying: z.boolean(),
  dosage: dosageSchema,
  /** Each dosage that the schedule has had, with the day on which it was entered, oldest first. */
  history: z
    .array(z.looseObject({ fromDate: calendarDateSchema, dosage: dosageSchema }))
    .default(() => []),
});

/** It copies the medicine and the amount, so that no later edit changes it. */
export const intakeSchema = z.object({
  personId: entryIdSchema,
  medicineId: entryIdSchema,
  /** Null, with `strength`, in a mark of release 1.0.0 and for a disputed medicine. */
  medicineName: z.string().nullable().default(null),
  strength: z.string().nullable().default(null),
  /** The day of the `occurrence`, or without one the local day of `takenAt` before any correction. */
  date: calendarDateSchema,
  status: z.enum(['taken', 'skipped', 'snoozed']),
  amount: z.string(),
  /** Null unless status=taken, and for a dose that was marked after it had lapsed. */
  takenAt: z.iso.datetime().nullable().default(null),
  markedAt: z.iso.datetime(),
  snoozedUntil: z.iso.datetime().nullable().default(null),
  /** The phone that marked the `occurrence`. A mark of release 1.0.0 has none. */
  deviceId: z.string().optional(),
  occurrence: z
    .looseObject({ scheduleId: entryIdSchema, doseId: z.string(), time: clockTimeSchema })
    .nullable()
    .default(null),
});
