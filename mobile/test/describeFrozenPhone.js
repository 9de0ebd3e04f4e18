// Describes a phone in the terms of the expected states in fixtures/release1.
import { addDays } from 'date-fns/addDays';
import isEqual from 'fast-deep-equal';

import { getEntries } from './factories/record';
import { FROZEN_DATE } from './frozenPhones';
import { listFiringTimestamps } from './listFiringTimestamps';
import { listPossibleValues } from '../src/domain/record/alternatives';
import { listAgenda } from '../src/domain/reminders/agenda';
import { WEEKDAYS } from '../src/utils/calendar';

const NOTIFICATION_END_DATE = addDays(FROZEN_DATE, 14);

const listVersionValues = ({ versions }) =>
  versions
    .map(({ value }) => value)
    .filter((value, index, values) => values.findIndex((other) => isEqual(other, value)) === index);
export const readText = async ({ storage }, file) =>
  new TextDecoder().decode(await storage.readFile(file));

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

// The kinds that changed are described by the fields of release 1.0.0.
export const VALUE_DESCRIBERS = {
  plan: ({ items: _items, ...plan }) => plan,
  intake: ({ occurrence, amount, takenAt: _takenAt, ...mark }) => ({
    ...mark,
    reminderId: occurrence.scheduleId,
    timeId: Number(occurrence.doseId),
    time: occurrence.time,
    dose: amount,
  }),
};

function describeSchedule({ personId, medicineId, planId, isNotifying, dosage }) {
  const [{ startDate, endDate, recurrence, doses }] = dosage.periods;
  return {
    personId,
    refId: medicineId,
    planId,
    dose: recurrence.amount ?? doses[0].amount,
    times: doses.map(({ id, time }) => ({ id: Number(id), time })),
    weekdays: recurrence.weekdays ?? WEEKDAYS,
    startDate,
    endDate,
    isActive: isNotifying,
  };
}

export function describeEntries(phone) {
  const description = {};
  for (const [kind, entriesById] of Object.entries(getEntries(phone))) {
    for (const [id, entry] of entriesById) {
      const values =
        kind === 'schedule'
          ? listPossibleValues(entry).map(describeSchedule)
          : listVersionValues(entry).map((value) => VALUE_DESCRIBERS[kind]?.(value) ?? value);
      description[kind] = { ...description[kind], [id]: values };
    }
  }
  return description;
}

/** Expects a schedule for each medication reminder and each plan item, and an intake for each mark. */
export function getExpectedEntries({ entries: { reminder, doseLog, plan, ...otherKinds } }) {
  const selectReminders = (expectedType) =>
    Object.fromEntries(Object.entries(reminder).filter(([, [{ type }]]) => type === expectedType));
  const itemSchedules = Object.entries(plan).flatMap(([planId, [value]]) =>
    value.items.map(({ id, medicineId, dose, times }) => [
      `reminder-${id}`,
      [
        {
          personId: value.personId,
          refId: medicineId,
          planId,
          dose,
          times,
          weekdays: WEEKDAYS,
          startDate: value.validFrom,
          endDate: value.validTo,
          isActive: reminder[`reminder-${id}`]?.[0].isActive ?? false,
        },
      ],
    ]),
  );
  const ownSchedules = mapValues(selectReminders('medication'), (values) =>
    values.map(({ type: _type, activeSince: _since, ...value }) => ({ ...value, planId: null })),
  );
  return {
    ...otherKinds,
    plan: mapValues(plan, (values) => values.map(VALUE_DESCRIBERS.plan)),
    reminder: selectReminders('vaccination'),
    schedule: { ...ownSchedules, ...Object.fromEntries(itemSchedules) },
    intake: doseLog,
  };
}

export async function describeFiles(phone) {
  const files = Object.values(getEntries(phone))
    .flatMap((entriesById) => [...entriesById.values()])
    .flatMap(listVersionValues)
    .flatMap((value) => value.attachments ?? [])
    .flatMap((attachment) => [attachment, attachment.thumbnail].filter(Boolean));
  const description = {};
  for (const file of files) description[file.id] = await readText(phone, file);
  return description;
}

function describeAgendaItem(entries, item) {
  const { date, time, personId, medicineId, amount, status, mark } = item;
  const details =
    item.type === 'dose'
      ? [
          entries.medicine.get(medicineId).value.name,
          amount,
          status,
          mark?.markedAt,
          mark?.snoozedUntil,
        ]
      : [item.vaccine, 'appointment'];
  return [date, time, entries.person.get(personId).value.name, ...details]
    .filter(Boolean)
    .join(' | ');
}

export function describeAgenda(phone, dates) {
  const entries = getEntries(phone);
  const describeDay = (date) =>
    listAgenda(entries, { date, now: FROZEN_DATE }).map((item) =>
      describeAgendaItem(entries, item),
    );
  return Object.fromEntries(dates.map((date) => [date, describeDay(date)]));
}

/** Compares when and why notifications fire, whichever triggers express that. */
export function listFirings(notifications) {
  return notifications
    .flatMap(({ topic, trigger }) =>
      listFiringTimestamps([{ trigger }], FROZEN_DATE, NOTIFICATION_END_DATE).map(
        (timestamp) => `${new Date(timestamp).toISOString()} ${topic}`,
      ),
    )
    .sort();
}
