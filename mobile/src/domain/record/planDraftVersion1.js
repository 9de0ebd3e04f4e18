// In release 1.0.0, a plan's draft held its items. Each that the user had added or changed becomes
// the draft of a schedule.
import isEqual from 'fast-deep-equal';

import { toDosageFields } from './dosageForm';
import { getItemScheduleId, toDosage } from './formatVersion1';

/** `versions` are the record's, after their upgrade. Returns the plan's draft, then the items'. */
export function splitPlanDraft(draft, versions) {
  const { items, ...values } = draft.values;
  // A new plan takes the id of its draft.
  const planId = draft.route.params.entryId ?? draft.id;

  function toScheduleDraft(item) {
    const entryId = getItemScheduleId(item.id);
    const openedVersions = versions.filter((version) => version.entryId === entryId);
    const fields = toDosageFields(toDosage(item, values));
    const isSaved = openedVersions.some(({ value }) => {
      const { doseRows, asNeededAmount } = toDosageFields(value.dosage);
      return isEqual(doseRows, fields.doseRows) && asNeededAmount === fields.asNeededAmount;
    });
    if (isSaved) return [];
    const { medicineId } = item;
    const params =
      openedVersions.length > 0 ? { entryId } : { medicineId, planId, isAdditional: true };
    return {
      id: entryId,
      route: { name: 'ScheduleEditor', params },
      section: 'schedule',
      values: { personId: values.personId, medicineId, planId, ...fields },
      openedVersions,
      isChanged: true,
    };
  }

  return [{ ...draft, values }, ...items.flatMap(toScheduleDraft)];
}
