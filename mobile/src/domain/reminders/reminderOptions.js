// What a reminder may mean while the phones disagree about it, its plan or its medicine.
import isEqual from 'fast-deep-equal';

import { isAppointment, resolveSchedule } from '../record/schedules';

const MEDICINE_FIELD_NAMES = ['name', 'strength', 'notes'];

export const listDistinct = (values) =>
  values.filter((value, index) => values.findIndex((other) => isEqual(value, other)) === index);

/** Returns `value` first, then its variants for every combination of one answer from each list. */
function combineAnswers(value, answerLists) {
  const getChanges = (answer) =>
    Object.fromEntries(Object.entries(answer).filter(([key, part]) => !isEqual(part, value[key])));
  return answerLists.reduce(
    (variants, answers) =>
      listDistinct(
        variants.flatMap((variant) =>
          answers.map((answer) => ({ ...variant, ...getChanges(answer) })),
        ),
      ),
    [value],
  );
}

function listAnswers(entry, resolveValue) {
  return (entry?.disputes ?? []).map(({ options }) =>
    options.map(({ value }) => resolveValue(value)).filter(Boolean),
  );
}

function resolveReminder(entries, { id, value }) {
  return isAppointment(value)
    ? { ...value, reminderId: id }
    : resolveSchedule(entries, { id, value });
}

function listPlanAnswers(entries, reminder) {
  const plan = entries.plan.get(reminder.value.refId);
  return listAnswers(plan, (value) =>
    resolveSchedule({ plan: new Map([[plan.id, { value }]]) }, reminder),
  );
}

/** Returns the schedules or appointments that `reminder` may stand for, the one in force first. */
export function listReminderOptions(entries, reminder) {
  const resolvedValue = resolveReminder(entries, reminder);
  if (!resolvedValue) return [];
  return combineAnswers(resolvedValue, [
    ...listAnswers(reminder, (value) => resolveReminder(entries, { id: reminder.id, value })),
    ...listPlanAnswers(entries, reminder),
  ]);
}

/** Returns the values that the `medicine` entry may have, the one in force first. */
export function listMedicineOptions(medicine) {
  return combineAnswers(
    medicine.value,
    listAnswers(medicine, (value) => value),
  );
}

/** Whether the phones disagree on a field of the medicine that is shown with its doses. */
export function isMedicineDisputed(medicine) {
  return MEDICINE_FIELD_NAMES.some((name) =>
    listMedicineOptions(medicine).some((value) => value[name] !== medicine.value[name]),
  );
}

function listActiveOptions(entries) {
  return [...entries.reminder.values()]
    .flatMap((reminder) => listReminderOptions(entries, reminder))
    .filter(({ isActive }) => isActive);
}

/** Lists the active schedules. A disputed reminder has one for each option. */
export const listPossibleSchedules = (entries) =>
  listActiveOptions(entries).filter((option) => !isAppointment(option) && option.times.length > 0);

/** Lists the active appointments. A disputed reminder has one for each option. */
export const listPossibleAppointments = (entries) =>
  listActiveOptions(entries).filter(isAppointment);

/** Returns those of `reminder`, its plan and its medicines whose conflict concerns the reminder. */
export function listConflictedEntries(entries, reminder) {
  const isPlanDisputed = listPlanAnswers(entries, reminder).some(
    (answers) => listDistinct(answers).length > 1,
  );
  const medicineIds = listReminderOptions(entries, reminder).map(({ medicineId }) => medicineId);
  const medicines = [...new Set(medicineIds)].map((id) => entries.medicine.get(id)).filter(Boolean);
  return [
    ...(reminder.isConflicted ? [reminder] : []),
    ...(isPlanDisputed ? [entries.plan.get(reminder.value.refId)] : []),
    ...medicines.filter(isMedicineDisputed),
  ];
}
