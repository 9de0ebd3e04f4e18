import { randomUUID } from 'node:crypto';

import { addEntry, buildValue, getEntry } from './record';
import { SELF_PERSON_ID } from '../../src/domain/record/entries';
import { listAgenda } from '../../src/domain/reminders/agenda';
import { toCalendarDate } from '../../src/utils/dates';

/** `times` are `HH:mm` strings, whose indexes become their ids. */
export function buildMedicationReminder({ times = ['08:00'], ...overrides } = {}) {
  return buildValue('reminder', { times: times.map((time, id) => ({ id, time })), ...overrides });
}

export function buildPlanItemReminder({ planId, item, ...overrides }) {
  return {
    type: 'planItem',
    personId: SELF_PERSON_ID,
    refId: planId,
    planItemId: item.id,
    isActive: true,
    activeSince: '2027-01-01',
    ...overrides,
  };
}

export function buildVaccinationReminder(overrides) {
  return {
    type: 'vaccination',
    personId: SELF_PERSON_ID,
    refId: null,
    vaccine: 'TBE',
    date: '2027-01-12',
    time: '15:30',
    leadMinutes: 60,
    isActive: true,
    ...overrides,
  };
}

export function buildSchedule(overrides) {
  return {
    reminderId: randomUUID(),
    medicineId: randomUUID(),
    ...buildMedicationReminder(overrides),
  };
}

export function buildMark(overrides) {
  return buildValue('doseLog', overrides);
}

/** Saves a reminder through the service and returns its entry. */
export async function addReminder(services, value) {
  const id = await services.reminders.saveReminder({ value });
  return getEntry(services, { kind: 'reminder', id });
}

/** Saves a medicine with a reminder and returns the reminder's entry. */
export async function addMedicationReminder(services, overrides) {
  const medicine = await addEntry(services, 'medicine');
  return addReminder(services, buildMedicationReminder({ refId: medicine.id, ...overrides }));
}

export function listTodaysAgenda({ record }) {
  const now = new Date();
  return listAgenda(record.store.getState().entries, { date: toCalendarDate(now), now });
}
