import { useSelector } from '@tanstack/react-form';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { AttachmentsField } from './AttachmentsField';
import { DraftPersistence, RestoredDraftNotice } from './EditorDraft';
import { useEntryAttachmentPicker } from './useEntryAttachmentPicker';
import { useEntrySubmission } from './useEntrySubmission';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { useFormContext } from '../../../components/form/formContext';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Headline } from '../../../components/Headline';
import { Column, Overlay } from '../../../components/layout';
import { CaptureView } from '../../../components/media/CaptureView';
import { DisputedValuesNotice } from '../../../components/record/DisputedValuesNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { MAX_ATTACHMENT_COUNT } from '../../../domain/record/fieldSchemas';
import { KINDS } from '../../../domain/record/kinds';
import { usePersonName } from '../../../hooks/record/useRecord';

/** Covers the editor, which keeps its input and scroll position. */
function EditorCamera({ title, picker, onClose }) {
  const { t } = useTranslation();
  const attachments = useSelector(useFormContext().store, (state) => state.values.attachments);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Overlay>
      <CaptureView
        title={title}
        picker={picker}
        attachments={attachments}
        isFull={attachments.length >= MAX_ATTACHMENT_COUNT}
        doneLabel={t('common.done')}
        onDone={onClose}
        onClose={onClose}
      />
    </Overlay>
  );
}

export function EditorForm({
  kind,
  draft,
  initialValues,
  isNew,
  title,
  attachmentTitle,
  schema = KINDS[kind].schema,
  saveValues,
  continueLabel,
  onContinue,
  onSaved,
  onDiscardRestoredDraft,
  children,
}) {
  const { t } = useTranslation();
  const { section } = draft;
  const personName = usePersonName(draft.values.personId ?? draft.route.params.personId);
  const [shouldContinue, setShouldContinue] = useState(false);
  const submission = useEntrySubmission({
    kind,
    draft,
    isNew,
    saveValues,
    onSaved: shouldContinue ? (_entryId, values) => onContinue(values) : onSaved,
  });
  const form = useSchemaForm({
    schema,
    // A draft of an earlier release lacks the fields that were added since.
    defaultValues: { ...initialValues, ...draft.values },
    onSubmit: submission.mutate,
  });
  const picker = useEntryAttachmentPicker(form, draft);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isSubmitted = submission.isPending || submission.isSuccess;
  const filesTitle = attachmentTitle ?? t(`record.sections.${section}.one`);

  function submitForm(isContinued) {
    setShouldContinue(isContinued);
    return form.handleSubmit();
  }

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <form.SubmitButton
        label={t('common.save')}
        isBusy={isSubmitted}
        isDisabled={picker.isBusy}
        onPress={() => submitForm(false)}
      />
      {continueLabel && (
        <Button
          variant="link"
          label={continueLabel}
          isDisabled={isSubmitted || picker.isBusy}
          onPress={() => submitForm(true)}
        />
      )}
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
      <Column flex={1} opacity={isCameraOpen ? 0 : 1} aria-hidden={isCameraOpen}>
        <Screen header={<ScreenHeader navigationType="close" title={personName} />} footer={footer}>
          <Headline title={title ?? t(`record.sections.${section}.${isNew ? 'new' : 'edit'}`)} />
          {draft.isChanged && <RestoredDraftNotice onDiscard={onDiscardRestoredDraft} />}
          <DisputedValuesNotice kind={kind} entryId={draft.route.params.entryId} />
          {children(form)}
          {'attachments' in initialValues && (
            <form.AppField name="attachments">
              {() => (
                <AttachmentsField
                  section={section}
                  title={filesTitle}
                  picker={picker}
                  onOpenCamera={() => setIsCameraOpen(true)}
                />
              )}
            </form.AppField>
          )}
        </Screen>
      </Column>
      {isCameraOpen && (
        <EditorCamera title={filesTitle} picker={picker} onClose={() => setIsCameraOpen(false)} />
      )}
    </form.AppForm>
  );
}
