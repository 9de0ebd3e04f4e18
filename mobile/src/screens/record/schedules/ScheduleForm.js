import { useSelector } from '@tanstack/react-form';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DosageFields } from './DosageFields';
import { InlineSummary, SummaryFooter } from './DosageSummary';
import { MedicineFields } from './MedicineFields';
import { SaveQuestionSheet } from './SaveQuestionSheet';
import { DeleteScheduleButton, StopScheduleButton } from './ScheduleButtons';
import { useScheduleSubmission } from './useScheduleSubmission';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Headline } from '../../../components/Headline';
import { Notice } from '../../../components/Notice';
import { ConflictNotice } from '../../../components/record/ConflictNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { describeAlternatives } from '../../../domain/record/alternatives';
import { scheduleFormSchema } from '../../../domain/record/dosageValidation';
import { formatMedicineName } from '../../../domain/record/fieldTexts';
import { describeNotes } from '../../../domain/record/medication';
import { createEntry } from '../../../domain/record/versions';
import { useEntry, usePersonName } from '../../../hooks/record/useRecord';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { joinLabels } from '../../../utils/joinLabels';
import { DraftPersistence, RestoredDraftNotice } from '../editors/EditorDraft';

function StoppedNotice({ date }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Notice
      tone="info"
      icon={CirclePause}
      title={t('medicines.dosage.stoppedOn', { date: formatDate(date) })}
      message={t('medicines.editor.resumeHint')}
    />
  );
}

/** Calls `onFinish` after saving, stopping or deleting the schedule. */
export function ScheduleForm({
  draft,
  initialValues,
  isFinished,
  onFinish,
  onDiscardRestoredDraft,
}) {
  const { t } = useTranslation();
  const { recordDrafts } = useServices();
  const firstAmountRef = useRef(null);
  const [openedEntry] = useState(() =>
    draft.openedVersions.length > 0 ? createEntry(draft.openedVersions) : undefined,
  );
  const submission = useScheduleSubmission({ draft, openedEntry, onSaved: onFinish });
  const form = useSchemaForm({
    schema: scheduleFormSchema,
    defaultValues: { ...initialValues, ...draft.values },
    onSubmit: submission.submitValues,
  });

  useEffect(() => {
    if (isFinished) recordDrafts.deleteDraft(draft.id);
  }, [isFinished, recordDrafts, draft.id]);

  const { medicineId } = draft.values;
  const schedule = useEntry('schedule', openedEntry?.id);
  const medicine = useEntry('medicine', medicineId);
  const notes = describeNotes(medicine, t);
  const personName = usePersonName(useSelector(form.store, (state) => state.values.personId));
  const isSubmitted = submission.mutation.isPending || isFinished;
  const openedDosage = openedEntry?.value.dosage;
  const stoppedOn = openedDosage?.stoppedOn;
  const headlineKey = `medicines.editor.${medicineId ? 'frequency' : 'medicine'}`;

  const header = (
    <ScreenHeader
      navigationType="close"
      title={joinLabels(
        medicine && describeAlternatives(medicine, formatMedicineName, t),
        personName,
      )}
      actions={schedule && <DeleteScheduleButton schedule={schedule} onDeleted={onFinish} />}
    />
  );
  const footer = (
    <>
      <ErrorNotice error={submission.mutation.error} />
      <SummaryFooter
        openedDosage={openedDosage}
        submitLabel={t(stoppedOn ? 'medicines.resume' : 'common.save')}
        isBusy={isSubmitted}
      />
    </>
  );
  return (
    <form.AppForm>
      <DraftPersistence
        form={form}
        draft={draft}
        initialValues={initialValues}
        isSubmitted={isSubmitted}
      />
      <Screen header={header} footer={footer}>
        <Headline title={t(`${headlineKey}.title`)} accent={t(`${headlineKey}.accent`)} />
        {/* A prescription's instructions are in the notes, and the dosage is typed from them. */}
        {notes !== '' && (
          <Text color="$textMuted" numberOfLines={4}>
            {notes}
          </Text>
        )}
        {draft.isChanged && <RestoredDraftNotice onDiscard={onDiscardRestoredDraft} />}
        <ConflictNotice entry={schedule} />
        {stoppedOn && <StoppedNotice date={stoppedOn} />}
        {!medicineId && (
          <>
            <MedicineFields onFinish={() => firstAmountRef.current?.focus()} />
            <Section title={t('medicines.editor.frequency.label')} />
          </>
        )}
        <DosageFields initialValues={initialValues} firstAmountRef={firstAmountRef} />
        <InlineSummary openedDosage={openedDosage} />
        {schedule && !schedule.isConflicted && (
          <StopScheduleButton schedule={schedule} onStopped={onFinish} />
        )}
      </Screen>
      {submission.question && (
        <SaveQuestionSheet
          question={submission.question}
          onChoose={submission.mutation.mutate}
          onClose={submission.dismissQuestion}
        />
      )}
    </form.AppForm>
  );
}
