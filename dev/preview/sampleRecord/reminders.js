import { getDosageOn } from '@tilia/mobile/src/domain/record/dosageHistory';
import { listDosageDoses } from '@tilia/mobile/src/domain/record/dosages';
import { getLatestDate } from '@tilia/mobile/src/utils/calendar';
import { toLocalDate } from '@tilia/mobile/src/utils/dates';
import { addMinutes } from 'date-fns/addMinutes';

import { deriveUuid, getRelativeDate } from './derive';
import { getPersonId } from './family';

const LOGGED_DAY_COUNT = 12;
const SKIPPED_DAY_OFFSET = 3;

const takeDaily = (amount, ...times) => ({
  recurrence: { type: 'daily' },
  doses: times.map((time) => ({ time, amount })),
});

const takeAsNeeded = (amount, minIntervalHours = null, maxCountPer24Hours = null) => ({
  recurrence: {
    type: 'asNeeded',
    amount,
    minIntervalMinutes: minIntervalHours && minIntervalHours * 60,
    maxCountPer24Hours,
  },
  doses: [],
});

// A schedule of a plan has the plan's dates. Another has `days`, the offsets of its first and last.
const SCHEDULES = [
  { medicine: 'Levothyroxine', plan: 'Hanna', ...takeDaily('1 tablet', '08:00') },
  { medicine: 'Pantoprazole', plan: 'Jonas', ...takeDaily('1 tablet', '07:00') },
  { medicine: 'Budesonide', plan: 'Mila', ...takeDaily('2 puffs', '07:00', '19:00') },
  { medicine: 'Cetirizine', plan: 'Mila', ...takeDaily('½ tablet', '20:00') },
  { medicine: 'Salbutamol', plan: 'Mila', ...takeAsNeeded('1 puff') },
  { medicine: 'Amoxicillin', days: [-2, 4], ...takeDaily('5 ml', '08:00', '14:00', '20:00') },
  { medicine: 'Paracetamol', days: [-2], ...takeAsNeeded('6 ml', 6, 4) },
];

function buildSchedule({ medicine, plan, days, ...period }, planIndex, findEntry) {
  const planEntry = plan && findEntry(`plan/${plan}`);
  const [startDate, endDate = null] = planEntry
    ? [planEntry.value.validFrom, planEntry.value.validTo]
    : days.map((dayOffset) => getRelativeDate({ days: dayOffset }));
  const dosage = { periods: [{ startDate, endDate, ...period }], stoppedOn: null };
  const fromDate = getLatestDate([startDate, getRelativeDate({ days: -LOGGED_DAY_COUNT })]);
  return {
    kind: 'schedule',
    id: deriveUuid(`schedule/${medicine}`),
    value: {
      personId: findEntry(medicine).value.personId,
      medicineId: deriveUuid(medicine),
      planId: planEntry?.id ?? null,
      planIndex,
      isNotifying: true,
      dosage,
      history: [{ fromDate, dosage }],
    },
    savedOn: fromDate,
  };
}

function listIntakes({ id: scheduleId, value }, { name, strength }) {
  const dayOffsets = Array.from({ length: LOGGED_DAY_COUNT + 1 }, (_, index) => index);
  return dayOffsets
    .flatMap((dayOffset) => {
      const date = getRelativeDate({ days: -dayOffset });
      const dosage = getDosageOn(value, date);
      return (dosage ? listDosageDoses(dosage, date) : []).map(({ id: doseId, time, amount }) => {
        const isSkipped = dayOffset === SKIPPED_DAY_OFFSET && time === '20:00';
        const markedAt = addMinutes(
          toLocalDate(date, time),
          (4 + dayOffset * 7) % 19,
        ).toISOString();
        return {
          kind: 'intake',
          id: `${date}/${deriveUuid(`${scheduleId}/${date}/${doseId}`)}`,
          value: {
            personId: value.personId,
            medicineId: value.medicineId,
            medicineName: name,
            strength,
            date,
            status: isSkipped ? 'skipped' : 'taken',
            amount,
            takenAt: isSkipped ? null : markedAt,
            markedAt,
            snoozedUntil: null,
            occurrence: { scheduleId, doseId, time },
          },
          savedOn: date,
        };
      });
    })
    .filter((intake) => new Date(intake.value.markedAt) < new Date());
}

const buildAppointmentReminder = () => ({
  kind: 'reminder',
  id: deriveUuid('appointment'),
  value: {
    type: 'vaccination',
    personId: getPersonId('Emil'),
    refId: deriveUuid('Emil/TBE/1st dose'),
    vaccine: 'TBE',
    date: getRelativeDate({}),
    time: '15:30',
    leadMinutes: 60,
    isActive: true,
  },
  savedOn: getRelativeDate({ months: -1 }),
});

export function listReminderEntries(familyEntries) {
  const findEntry = (label) => familyEntries.find(({ id }) => id === deriveUuid(label));
  const scheduleEntries = SCHEDULES.flatMap((fields, index) => {
    const schedule = buildSchedule(fields, index, findEntry);
    return [schedule, ...listIntakes(schedule, findEntry(fields.medicine).value)];
  });
  return [...scheduleEntries, buildAppointmentReminder()];
}
