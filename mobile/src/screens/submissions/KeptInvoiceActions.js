import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { RefundNote } from './RefundNote';
import { usePages } from './SubmissionPages';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { FooterNote } from '../../components/FooterNote';
import { ListRow } from '../../components/ListRow';
import { isDraftOf } from '../../domain/submissions/drafts';
import { useKeptInvoiceSending } from '../../hooks/submissions/useKeptInvoices';
import { useDraftDiscardConfirmation } from '../../hooks/submissions/useSubmissionDraft';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

export function SendKeptButton({ row }) {
  const { t } = useTranslation();
  const sending = useKeptInvoiceSending();
  const isIncomplete = usePages(row).missingPages.length > 0;
  return (
    <>
      <RefundNote invoices={[{ ...row.invoice, invoiceId: row.invoiceId }]} />
      <Button
        variant="accent"
        icon={Send}
        label={t('submissions.review.send')}
        isBusy={sending.isPending}
        isDisabled={isIncomplete}
        onPress={() => sending.mutate([row.id])}
      />
      {isIncomplete && <FooterNote>{t('invoices.kept.incomplete')}</FooterNote>}
    </>
  );
}

function EditPagesRow({ row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submissionDraft } = useServices();
  const confirmDraftDiscard = useDraftDiscardConfirmation();
  const opening = useMutationWithErrorToast(async () => {
    if (!isDraftOf(submissionDraft.store.getState(), row.id)) {
      if (!(await confirmDraftDiscard())) return;
      await submissionDraft.openKeptInvoice(row.id);
    }
    navigation.navigate('SubmitReview');
  });
  return (
    <CardList>
      <ListRow icon={Files} title={t('invoices.kept.edit')} onPress={opening.mutate} />
    </CardList>
  );
}

/** Deletes an invoice entry that has no submission. `message` names what is lost. */
export function DeleteInvoiceButton({ row, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invoiceDeletion } = useServices();
  const { confirmDeletion, isPending } = useConfirmedDeletion({
    deleteEntry: () => invoiceDeletion.deleteInvoice(row.invoiceId),
    successMessage: t('invoices.kept.deleted'),
    onDeleted: navigation.goBack,
  });
  return (
    <Button
      variant="dangerLink"
      label={t('invoices.kept.delete')}
      isBusy={isPending}
      onPress={() => confirmDeletion({ title: t('invoices.kept.deleteQuestion'), message })}
    />
  );
}

export function KeptInvoiceActions({ row }) {
  const { t } = useTranslation();
  const isComplete = usePages(row).missingPages.length === 0;
  return (
    <>
      {isComplete && <EditPagesRow row={row} />}
      <DeleteInvoiceButton
        row={row}
        message={t('invoices.kept.deleteMessage', { count: row.pageCount })}
      />
    </>
  );
}
