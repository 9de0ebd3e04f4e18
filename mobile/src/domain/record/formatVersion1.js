// Converts what release 1.0.0 wrote, on the phone and in the cloud alike. A version's content
// follows from its id, so two phones that upgrade separately converge.
import { deriveVersionId, toVersionId } from './versionIds';
import { WEEKDAYS } from '../../utils/calendar';

// A mark does not name its time zone, and the result must not depend on the phone's.
const MARK_UTC_OFFSET = '+01:00';
const CARRY_OVER_MS = 6 * 60 * 60 * 1000;

/** A plan item takes the id of its reminder, to which its marks refer. */
export const getItemScheduleId = (itemId) => `reminder-${itemId}`;

const toDoses = (times, amount) => times.map(({ id, time }) => ({ id: String(id), time, amount }));

/** Returns the dosage of an `item` of the value `plan`. */
export function toDosage({ dose, times }, { validFrom, validTo }) {
  const recurrence =
    times.length > 0
      ? { type: 'daily' }
      : { type: 'asNeeded', amount: dose, minIntervalMinutes: null, maxCountPer24Hours: null };
  const dates = { startDate: validFrom, endDate: validTo || null };
  return { periods: [{ ...dates, recurrence, doses: toDoses(times, dose) }], stoppedOn: null };
}

/** A reminder that was switched off listed no doses. */
const toActivation = ({ isActive, activeSince }, dosage) => ({
  isNotifying: isActive,
  history: isActive ? [{ fromDate: activeSince, dosage }] : [],
});

function toItemSchedule({ entryId: planId, value: plan }, planIndex, reminder) {
  const item = plan.items[planIndex];
  const dosage = toDosage(item, plan);
  return {
    personId: plan.personId,
    medicineId: item.medicineId,
    planId,
    planIndex,
    dosage,
    ...toActivation(reminder, dosage),
  };
}

// A plan item and its reminder become two versions of one schedule, because each phone may have
// changed one of them. A field whose revision has no ids yields to the other version's.
const buildRevision = ({ savedAt }, ids) => ({ ids, savedAt, deviceName: null });
const buildActivationChanges = (revision) => ({ isNotifying: revision, history: revision });

function upgradePlan(plan) {
  const { items, ...value } = plan.value;
  const schedules = items.map((item, index) => ({
    ...plan,
    id: deriveVersionId(plan.id, index),
    entryId: getItemScheduleId(item.id),
    kind: 'schedule',
    value: toItemSchedule(plan, index, { isActive: false }),
    changes: buildActivationChanges(buildRevision(plan, [])),
  }));
  return [{ ...plan, id: deriveVersionId(plan.id, 'plan'), value }, ...schedules];
}

/** Without its item, a reminder was never shown. */
function upgradeItemReminder(reminder, plans) {
  const isItem = ({ id }) => id === reminder.value.planItemId;
  const plan = plans.find(({ value }) => value.items.some(isItem));
  if (!plan) return [];
  return {
    ...reminder,
    id: deriveVersionId(reminder.id, plan.id),
    kind: 'schedule',
    value: toItemSchedule(plan, plan.value.items.findIndex(isItem), reminder.value),
    origin: buildRevision(reminder, []),
    changes: buildActivationChanges(buildRevision(reminder, [reminder.id])),
  };
}

function toSchedule(reminder) {
  const { personId, refId, dose = '', times, weekdays, startDate, endDate = null } = reminder;
  const recurrence =
    weekdays.length === WEEKDAYS.length ? { type: 'daily' } : { type: 'weekdays', weekdays };
  const periods = [{ startDate, endDate, recurrence, doses: toDoses(times, dose) }];
  const dosage = { periods, stoppedOn: null };
  return {
    personId,
    medicineId: refId,
    planId: null,
    planIndex: 0,
    dosage,
    ...toActivation(reminder, dosage),
  };
}

function toIntake({ reminderId, timeId, time, dose, ...mark }) {
  const lastTimelyTimestamp = Math.max(
    Date.parse(`${mark.date}T23:59:59${MARK_UTC_OFFSET}`),
    Date.parse(`${mark.date}T${time}:00${MARK_UTC_OFFSET}`) + CARRY_OVER_MS,
  );
  const isTimely = Date.parse(mark.markedAt) <= lastTimelyTimestamp;
  return {
    ...mark,
    amount: dose,
    takenAt: mark.status === 'taken' && isTimely ? mark.markedAt : null,
    occurrence: { scheduleId: reminderId, doseId: String(timeId), time },
  };
}

/** `releasedVersions` are all those of a phone or a blob, because a reminder needs its plan. */
export function upgradeVersions(releasedVersions) {
  const versions = releasedVersions.map((version) => ({
    ...version,
    id: toVersionId(version.id),
    deviceName: null,
  }));
  const plans = versions.filter(({ kind }) => kind === 'plan');
  return versions.flatMap((version) => {
    const { kind, value } = version;
    if (kind === 'plan') return upgradePlan(version);
    if (kind === 'doseLog') return { ...version, kind: 'intake', value: toIntake(value) };
    if (kind !== 'reminder') return version;
    if (value.type === 'planItem') return upgradeItemReminder(version, plans);
    return value.type === 'medication'
      ? { ...version, kind: 'schedule', value: toSchedule(value) }
      : version;
  });
}

export const upgradeSnapshot = ({ versions, supersededIds }) => ({
  versions: upgradeVersions(versions),
  supersededIds: supersededIds.map(toVersionId),
});
