import { notificationAsync } from 'expo-haptics';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageGrid } from './PageGrid';
import { Card } from '../../components/Card';
import { FooterNote } from '../../components/FooterNote';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Headline } from '../../components/Headline';
import { ListRow } from '../../components/ListRow';
import { AttachmentFailures } from '../../components/media/AttachmentFailures';
import { AttachmentSourceSheet } from '../../components/media/AttachmentSourceSheet';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollIntoView } from '../../components/ScrollArea';
import { ForeignInvoiceNotice } from '../../components/submissions/ForeignInvoiceNotice';
import { TYPE_ICONS } from '../../components/submissions/submissionLabels';
import { Text } from '../../components/Text';
import { MAX_NOTE_LENGTH, noteSchema } from '../../domain/submissions/schemas';
import { countBytes } from '../../domain/submissions/submissions';
import { usePagePicker, useSubmissionDraft } from '../../hooks/submissions/useSubmissionDraft';
import { useDuplicateSubmissionTime } from '../../hooks/submissions/useSubmissions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { joinLabels } from '../../utils/joinLabels';

function DuplicateWarning({ file }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const submittedAt = useDuplicateSubmissionTime(file.sha256);
  const message =
    submittedAt && t('submissions.review.duplicate', { date: formatDate(submittedAt) });
  useAnnouncement(message);
  return (
    message && (
      <ScrollIntoView>
        <Notice
          role="alert"
          tone="warning"
          icon={Copy}
          title={file.name}
          titleLineCount={2}
          message={message}
        />
      </ScrollIntoView>
    )
  );
}

/** Warns of each PDF among `files` that was submitted before. */
function DuplicateWarnings({ files }) {
  return files
    .filter((file) => file.sha256)
    .map((file) => <DuplicateWarning key={file.id} file={file} />);
}

function DraftSummary({ draft, onChangeType }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  return (
    <Card paddingVertical={0}>
      <ListRow
        icon={TYPE_ICONS[draft.type]}
        title={joinLabels(
          t(`submissions.types.${draft.type}`),
          draft.foreign && t('submissions.foreign.label'),
        )}
        subtitle={joinLabels(
          t('media.pageCount', { count: draft.pageCount }),
          draft.pageCount > 0 && formatByteCount(countBytes(draft.files)),
        )}
        badge={
          <Text variant="bodyStrong" color="$brand">
            {t('common.change')}
          </Text>
        }
        trailing={null}
        onPress={onChangeType}
      />
    </Card>
  );
}

export function SubmitReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { submissionDraft } = useServices();
  const draft = useSubmissionDraft();
  const picker = usePagePicker();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const noteChange = useMutationWithErrorToast(submissionDraft.setNote);
  const send = useMutationWithErrorToast(submissionDraft.sendDraft, {
    onSuccess() {
      notificationAsync();
      navigation.popTo('Tabs', { screen: 'Submissions', params: { filter: 'all' } });
    },
  });
  const form = useSchemaForm({
    schema: noteSchema,
    defaultValues: { note: draft.note },
    onSubmit: send.mutate,
  });
  const isEmpty = draft.pageCount === 0;

  const footer = (
    <>
      <form.SubmitButton
        variant="accent"
        icon={Send}
        label={t('submissions.review.send')}
        isBusy={send.isPending}
        isDisabled={isEmpty || picker.isBusy}
      />
      <FooterNote>{t('submissions.review.offlineHint')}</FooterNote>
    </>
  );

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader title={t('submissions.new')} step={3} stepCount={3} />}
        footer={footer}
      >
        <Headline
          title={t('submissions.review.title')}
          accent={t('submissions.review.titleAccent')}
          subtitle={t(isEmpty ? 'submissions.review.emptyHint' : 'submissions.review.hint')}
        />
        <PageGrid isAdding={picker.isBusy} onAdd={() => setIsSourceSheetOpen(true)} />
        <AttachmentFailures failures={picker.failures} />
        <DuplicateWarnings files={draft.files} />
        <DraftSummary
          draft={draft}
          onChangeType={() => navigation.popTo('SubmitType', undefined, { merge: true })}
        />
        <form.AppField
          name="note"
          listeners={{ onChange: ({ value }) => noteChange.mutate(value) }}
        >
          {(field) => (
            <field.TextField
              label={t('submissions.review.note')}
              multiline
              characterLimit={MAX_NOTE_LENGTH}
            />
          )}
        </form.AppField>
        {draft.foreign && <ForeignInvoiceNotice />}
      </Screen>
      <AttachmentSourceSheet
        isOpen={isSourceSheetOpen}
        title={t('submissions.page.add')}
        picker={picker}
        onOpenCamera={() => navigation.navigate('SubmitCapture')}
        onClose={() => setIsSourceSheetOpen(false)}
      />
    </form.AppForm>
  );
}
