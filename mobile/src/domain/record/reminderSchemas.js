import * as z from 'zod';

import { CHECKUP_NAMES } from './checkupPeriods';
import { calendarDateSchema, clockTimeSchema, requiredTextSchema } from './fieldSchemas';
import { toLocalDate } from '../../utils/dates';

const appointmentSchema = z.object({
  personId: z.string(),
  /** The vaccination entry, if the appointment is for its next dose. */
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

export const reminderSchema = z.discriminatedUnion('type', appointmentSchemas);
