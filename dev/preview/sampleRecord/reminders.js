import { getPlanItemReminderId } from '@tilia/mobile/src/domain/record/schedules';
import { toLocalDate } from '@tilia/mobile/src/utils/dates';
import { addMinutes } from 'date-fns/addMinutes';

import { deriveUuid, getRelativeDate } from './derive';
import { getPersonId } from './family';

const LOGGED_DAY_COUNT = 12;
const SKIPPED_DAY_OFFSET = 3;
const REMINDED_MEDICINE_IDS = ['Levothyroxine', 'Budesonide', 'Cetirizine'].map(deriveUuid);

function listLoggedDoses(personId, item) {
  const dayOffsets = Array.from({ length: LOGGED_DAY_COUNT + 1 }, (_, index) => index);
  return dayOffsets
    .flatMap((dayOffset) =>
      item.times.map(({ id: timeId, time }) => {
        const date = getRelativeDate({ days: -dayOffset });
        const isSkipped = dayOffset === SKIPPED_DAY_OFFSET && time === '20:00';
        return {
          kind: 'doseLog',
          id: `${date}/${deriveUuid(`${item.id}/${date}/${timeId}`)}`,
          value: {
            personId,
            medicineId: item.medicineId,
            reminderId: getPlanItemReminderId(item.id),
            date,
            timeId,
            time,
            dose: item.dose,
            status: isSkipped ? 'skipped' : 'taken',
            markedAt: addMinutes(toLocalDate(date, time), (4 + dayOffset * 7) % 19).toISOString(),
            snoozedUntil: null,
          },
          savedOn: date,
        };
      }),
    )
    .filter(({ value }) => new Date(value.markedAt) < new Date());
}

function buildPlanItemReminder(plan, item) {
  const activeSince = getRelativeDate({ days: -LOGGED_DAY_COUNT });
  return {
    kind: 'reminder',
    id: getPlanItemReminderId(item.id),
    value: {
      type: 'planItem',
      personId: plan.value.personId,
      refId: plan.id,
      planItemId: item.id,
      isActive: true,
      activeSince,
    },
    savedOn: activeSince,
  };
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
  const planEntries = familyEntries
    .filter(({ kind }) => kind === 'plan')
    .flatMap((plan) =>
      plan.value.items
        .filter((item) => REMINDED_MEDICINE_IDS.includes(item.medicineId))
        .flatMap((item) => [
          buildPlanItemReminder(plan, item),
          ...listLoggedDoses(plan.value.personId, item),
        ]),
    );
  return [...planEntries, buildAppointmentReminder()];
}
