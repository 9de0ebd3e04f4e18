import { notificationAsync } from 'expo-haptics';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftDetails } from './DraftDetails';
import { DuplicateFileNotices } from './DuplicateFileNotices';
import { PageGrid } from './PageGrid';
import { RefundNote } from './RefundNote';
import { Button } from '../../components/Button';
import { FooterNote } from '../../components/FooterNote';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Headline } from '../../components/Headline';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { AttachmentFailures } from '../../components/media/AttachmentFailures';
import { AttachmentSourceSheet } from '../../components/media/AttachmentSourceSheet';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ForeignInvoiceNotice } from '../../components/submissions/ForeignInvoiceNotice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { canHaveDetails } from '../../domain/submissions/drafts';
import { getRejectReason } from '../../domain/submissions/labels';
import { MAX_NOTE_LENGTH, noteSchema } from '../../domain/submissions/schemas';
import { countBytes } from '../../domain/submissions/submissions';
import { useDuplicateConfirmation } from '../../hooks/submissions/useDuplicateConfirmation';
import {
  useDraftInvoice,
  usePagePicker,
  useSubmissionDraft,
} from '../../hooks/submissions/useSubmissionDraft';
import { useSubmissionRow } from '../../hooks/submissions/useSubmissionRows';
import { showToast } from '../../hooks/toasts';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { joinLabels } from '../../utils/joinLabels';

const SINGLE_PAGE_GRID_WIDTH = 186;

function DraftSummary({ draft, onChangeType, onAddNote }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const typeLabel = joinLabels(
    t(`submissions.types.${draft.type}`),
    draft.foreign && t('submissions.foreign.label'),
  );
  return (
    <Row flex={1} minWidth={130} flexWrap="wrap" justifyContent="space-between" columnGap="$xl">
      <Touchable
        label={t('invoices.review.changeType', { type: typeLabel })}
        style={{ flexShrink: 1 }}
        onPress={onChangeType}
      >
        <Column minHeight="$target" justifyContent="center">
          <Row gap="$xs">
            <Text variant="bodyStrong" flexShrink={1}>
              {typeLabel}
            </Text>
            <Icon icon={ChevronDown} color="$textMuted" size={16} />
          </Row>
          <Text variant="caption">
            {joinLabels(
              t('media.pageCount', { count: draft.pageCount }),
              draft.pageCount > 0 && formatByteCount(countBytes(draft.files)),
            )}
          </Text>
        </Column>
      </Touchable>
      {onAddNote && (
        <Button variant="link" label={t('invoices.review.addNote')} onPress={onAddNote} />
      )}
    </Row>
  );
}

/** The pages, with `summary` beside a single one and below several. */
function DraftPages({ fileCount, summary, ...gridProps }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const isBeside = fileCount <= 1 && !isCompact;
  const fullColumnCount = isCompact ? 3 : 4;
  return (
    <Row flexWrap="wrap" columnGap="$lg" rowGap="$sm" zIndex={1}>
      <Column width={isBeside ? SINGLE_PAGE_GRID_WIDTH : '100%'} gap="$sm" zIndex={1}>
        <PageGrid columnCount={isBeside ? 2 : fullColumnCount} {...gridProps} />
        {fileCount > 1 && <Text variant="caption">{t('submissions.review.hint')}</Text>}
      </Column>
      {summary}
    </Row>
  );
}

/** Returns the rejected submission that the draft fixes, if any. */
function useRejectedRow({ submissionId, replacesId }) {
  const row = useSubmissionRow(submissionId ?? replacesId);
  return row?.status === 'rejected' ? row : undefined;
}

/** A mutation that sends or keeps the draft, and then shows the list. */
function useDraftCompletion(navigation) {
  const { t } = useTranslation();
  const { submissionDraft } = useServices();
  const confirmNewFiles = useDuplicateConfirmation();
  return useMutationWithErrorToast(async ({ action, note }) => {
    if (action === 'keep') {
      await submissionDraft.keepDraft({ note });
      showToast({ title: t('invoices.kept.done'), message: t('invoices.kept.doneMessage') });
    } else {
      if (!(await confirmNewFiles(submissionDraft.store.getState().files))) return;
      await submissionDraft.sendDraft({ note });
      notificationAsync();
    }
    navigation.popTo('Tabs', { screen: 'Submissions', params: { filter: 'all' } });
  });
}

/** A kept invoice that the user only looked at leaves no draft behind. */
function useUnchangedInvoiceClosing(navigation) {
  const { submissionDraft } = useServices();
  const { mutate } = useMutationWithErrorToast(submissionDraft.closeUnchangedInvoice);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        // A change of type replaces this screen and continues with the draft.
        if (data.action.type !== 'POP_TO') mutate();
      }),
    [mutate, navigation],
  );
}

export function SubmitReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { submissionDraft } = useServices();
  const draft = useSubmissionDraft();
  const invoice = useDraftInvoice().value;
  const rejectedRow = useRejectedRow(draft);
  const picker = usePagePicker();
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [isNoteOpen, setIsNoteOpen] = useState(draft.note !== '');
  const noteChange = useMutationWithErrorToast(submissionDraft.setNote);
  const completion = useDraftCompletion(navigation);
  const form = useSchemaForm({
    schema: noteSchema,
    defaultValues: { note: draft.note },
    onSubmit: ({ note }, { action }) => completion.mutate({ action, note }),
  });
  useUnchangedInvoiceClosing(navigation);

  const isEmpty = draft.pageCount === 0;
  const isKept = draft.keptFileIds !== null;
  const canKeep = canHaveDetails(draft.type) && !rejectedRow && draft.replacesId === null;
  const getButtonProps = (action) => ({
    isBusy: completion.isPending && completion.variables.action === action,
    isDisabled: isEmpty || picker.isBusy,
    onPress: () => !completion.isPending && form.handleSubmit({ action }),
  });

  // With large text these two follow the content, for which the footer would leave no room.
  const offlineNote = !isOnline && <FooterNote>{t('submissions.review.offlineHint')}</FooterNote>;
  const keepButton = canKeep && (
    <Button
      variant="link"
      label={t(isKept ? 'invoices.review.saveKept' : 'invoices.review.keep')}
      {...getButtonProps('keep')}
    />
  );
  const footer = (
    <>
      {canHaveDetails(draft.type) && (
        <RefundNote invoices={[{ ...invoice, invoiceId: draft.invoiceId }]} />
      )}
      {!hasLargeText && offlineNote}
      <form.SubmitButton
        variant="accent"
        icon={Send}
        label={t('submissions.review.send')}
        {...getButtonProps('send')}
      />
      {!hasLargeText && keepButton}
    </>
  );
  const header = isKept ? (
    <ScreenHeader title={t('invoices.kept.title')} />
  ) : (
    <ScreenHeader title={t('submissions.new')} step={3} stepCount={3} />
  );

  return (
    <form.AppForm>
      <Screen header={header} footer={footer}>
        <Headline
          title={t('submissions.review.title')}
          accent={t('submissions.review.titleAccent')}
          subtitle={isEmpty && t('submissions.review.emptyHint')}
        />
        {rejectedRow && (
          <Notice
            tone="accent"
            icon={CircleAlert}
            title={t('submissions.rejection.title')}
            message={getRejectReason(rejectedRow, t)}
          />
        )}
        <DraftPages
          fileCount={draft.files.length}
          isAdding={picker.isBusy}
          onAdd={() => setIsSourceSheetOpen(true)}
          summary={
            <DraftSummary
              draft={draft}
              onChangeType={() => navigation.popTo('SubmitType', undefined, { merge: true })}
              onAddNote={isNoteOpen ? undefined : () => setIsNoteOpen(true)}
            />
          }
        />
        <AttachmentFailures failures={picker.failures} />
        <DuplicateFileNotices files={draft.files} />
        {isNoteOpen && (
          <form.AppField
            name="note"
            listeners={{ onChange: ({ value }) => noteChange.mutate(value) }}
          >
            {(field) => (
              <field.TextField
                label={t('invoices.fields.note')}
                multiline
                autoFocus={draft.note === ''}
                characterLimit={MAX_NOTE_LENGTH}
              />
            )}
          </form.AppField>
        )}
        {draft.foreign && !rejectedRow?.originalPosted && <ForeignInvoiceNotice />}
        {canHaveDetails(draft.type) && <DraftDetails />}
        {hasLargeText && offlineNote}
        {hasLargeText && keepButton}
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
