import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ScheduleForm } from './ScheduleForm';
import { PeopleGuard } from '../../../components/record/PeopleGuard';
import { UnavailableEntryScreen } from '../../../components/record/UnavailableEntryScreen';
import { createDosageFields, toDosageFields } from '../../../domain/record/dosageForm';
import { isRunning } from '../../../domain/record/medication';
import { sortPeople } from '../../../domain/record/people';
import { getPlanStatus } from '../../../domain/record/plans';
import { listMedicineSchedules } from '../../../domain/record/schedules';
import { useAllEntries, useEntry } from '../../../hooks/record/useRecord';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { toClockTime } from '../../../utils/dates';
import { useEditorDraft } from '../editors/EditorDraft';

/** A medicine starts now, unless it is added to a plan that is not current. */
function getNewDates(plan, today) {
  const endDate = plan?.validTo;
  return !plan || getPlanStatus(plan, today) === 'current'
    ? { startDate: today, firstDoseTime: toClockTime(new Date()), endDate }
    : { startDate: plan.validFrom, endDate };
}

function buildFormValues(entries, { params, schedule, today }) {
  const medicineId = schedule?.medicineId ?? params.medicineId ?? null;
  const plan = entries.plan.get(params.planId)?.value;
  const owner = schedule ?? entries.medicine.get(medicineId)?.value ?? plan ?? params;
  return {
    personId: owner.personId ?? sortPeople([...entries.person.values()])[0].id,
    medicineId,
    planId: params.planId ?? schedule?.planId ?? null,
    name: '',
    strength: '',
    form: '',
    isNotifying: schedule?.isNotifying ?? true,
    ...(schedule
      ? toDosageFields(schedule.dosage)
      : createDosageFields({ frequency: params.frequency, ...getNewDates(plan, today) })),
  };
}

/** A medicine that has a running schedule opens that one, so that it keeps one dosage. */
function resolveParams(entries, params, today) {
  const { medicineId, isAdditional } = params;
  if (isAdditional) return params;
  const schedule = listMedicineSchedules(entries, medicineId).find((candidate) =>
    isRunning(candidate, today),
  );
  return schedule ? { entryId: schedule.id } : params;
}

function DraftLoader({ route, openedEntry, ...formProps }) {
  const entries = useAllEntries();
  const today = useToday();
  const { params } = route;
  const { draft, initialValues, discardRestoredDraft } = useEditorDraft({
    route,
    section: 'schedule',
    openedEntry,
    buildInitialValues: () =>
      buildFormValues(entries, { params, schedule: openedEntry?.value, today }),
  });
  if (params.entryId && draft.openedVersions.length === 0 && !openedEntry)
    return <UnavailableEntryScreen />;
  return (
    <ScheduleForm
      key={draft.id}
      draft={draft}
      initialValues={initialValues}
      onDiscardRestoredDraft={discardRestoredDraft}
      {...formProps}
    />
  );
}

function LoadedScheduleEditor({ navigation, route }) {
  const { recordDrafts } = useServices();
  const entries = useAllEntries();
  const today = useToday();
  const [draftRoute] = useState(() => {
    const { name, params = {} } = route;
    const hasDraft = recordDrafts.findDraft({ name, params });
    return { name, params: hasDraft ? params : resolveParams(entries, params, today) };
  });
  const entry = useEntry('schedule', draftRoute.params.entryId);
  const hasChanges = useStore(recordDrafts.store, () =>
    Boolean(recordDrafts.findDraft(draftRoute)),
  );
  const [openedEntry, setOpenedEntry] = useState(entry);
  const [isFinished, setIsFinished] = useState(false);

  // An effect runs only after the guard against unsaved changes has seen `isFinished`.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  // An unchanged form adopts a merged value. Saving a changed one keeps both as a conflict.
  if (entry && entry !== openedEntry && !hasChanges && !isFinished) setOpenedEntry(entry);

  const versionKey = openedEntry?.versions.map(({ id }) => id).join();
  return (
    <DraftLoader
      key={versionKey}
      route={draftRoute}
      openedEntry={openedEntry}
      isFinished={isFinished}
      onFinish={() => setIsFinished(true)}
    />
  );
}

/**
 * Route parameters, all optional: `entryId` edits a schedule. `medicineId` opens the medicine's
 * running schedule, or a new one if it has none or `isAdditional` is set. Without either, the form
 * also creates the medicine, at first for `personId`. `planId` makes the schedule an item of that
 * plan, and `frequency` preselects one of `FREQUENCIES`.
 */
export function ScheduleEditorScreen(props) {
  return (
    <PeopleGuard>
      <LoadedScheduleEditor {...props} />
    </PeopleGuard>
  );
}
