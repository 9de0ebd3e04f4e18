import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentsField } from './AttachmentsField';
import { DraftPersistence } from './DraftPersistence';
import { EditorCamera } from './EditorCamera';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { useEntryAttachmentPicker } from './useEntryAttachmentPicker';
import { useEntrySubmission } from './useEntrySubmission';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Headline } from '../../../components/Headline';
import { Column } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useEntry } from '../../../hooks/useRecord';
import { ENTRY_SCHEMAS } from '../../../utils/record/schemas';

export function EditorForm({
  kind,
  draft,
  initialValues,
  isNew,
  title,
  onSaved,
  onDiscardRestoredDraft,
  children,
}) {
  const { t } = useTranslation();
  const { section } = draft;
  const person = useEntry('person', draft.values.personId);
  const submission = useEntrySubmission({ kind, draft, isNew, onSaved });
  const form = useSchemaForm({
    schema: ENTRY_SCHEMAS[kind],
    defaultValues: draft.values,
    onSubmit: submission.mutate,
  });
  const picker = useEntryAttachmentPicker(form, draft);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isSubmitted = submission.isPending || submission.isSuccess;

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <form.SubmitButton label={t('common.save')} isBusy={isSubmitted} isDisabled={picker.isBusy} />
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
        <Screen
          header={<ScreenHeader navigationType="close" title={person?.value.name} />}
          footer={footer}
        >
          <Headline title={title ?? t(`record.sections.${section}.${isNew ? 'new' : 'edit'}`)} />
          {draft.isChanged && <RestoredDraftNotice onDiscard={onDiscardRestoredDraft} />}
          {children(form)}
          {kind !== 'person' && (
            <form.AppField name="attachments">
              {() => (
                <AttachmentsField
                  section={section}
                  picker={picker}
                  onOpenCamera={() => setIsCameraOpen(true)}
                />
              )}
            </form.AppField>
          )}
        </Screen>
      </Column>
      {isCameraOpen && (
        <EditorCamera
          title={t(`record.sections.${section}.one`)}
          picker={picker}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </form.AppForm>
  );
}
