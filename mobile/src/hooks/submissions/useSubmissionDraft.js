import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PHOTO_PROFILES } from '../../constants/attachmentLimits';
import { BLANK_INVOICE } from '../../domain/invoices/invoices';
import {
  getDraftDetails,
  getScannedDetails,
  listPaymentCodes,
} from '../../domain/submissions/drafts';
import { MAX_PAGE_COUNT } from '../../domain/submissions/limits';
import { countPages } from '../../domain/submissions/submissions';
import { useInvoice } from '../invoices/useInvoices';
import { useAttachmentPicker } from '../useAttachmentPicker';
import { useConfirmation } from '../useConfirmation';
import { useMutationWithErrorToast } from '../useMutationWithErrorToast';
import { useServices } from '../useServices';

export function useSubmissionDraft() {
  const draft = useStore(useServices().submissionDraft.store);
  const pageCount = countPages(draft.files);
  return { ...draft, pageCount, isFull: pageCount >= MAX_PAGE_COUNT };
}

/** The draft's private details as they will be saved, in the shape of an invoice entry's `value`. */
export function useDraftInvoice() {
  const draft = useSubmissionDraft();
  const savedValue = useInvoice(draft.invoiceId)?.value ?? BLANK_INVOICE;
  const [firstCode, ...otherCodes] = listPaymentCodes(draft);
  return {
    invoiceId: draft.invoiceId,
    value: { ...savedValue, ...getDraftDetails(draft, savedValue) },
    unsavedInput: draft.detailsInput,
    isScanned: !isEqual(getScannedDetails(draft, savedValue), {}),
    hasDifferentCodes: otherCodes.some((code) => !isEqual(code, firstCode)),
  };
}

export function usePagePicker() {
  const { submissionDraft } = useServices();
  const { pageCount } = useSubmissionDraft();
  return useAttachmentPicker({
    purpose: 'submission',
    photoProfile: PHOTO_PROFILES.document,
    // A limit of 0 would mean "unlimited" to the photo library.
    photoLimit: Math.max(MAX_PAGE_COUNT - pageCount, 1),
    onAttachment: submissionDraft.addFile,
  });
}

/** A mutation that removes `file` after a confirmation, and resolves to whether it did. */
export function usePageRemoval() {
  const { t } = useTranslation();
  const { submissionDraft } = useServices();
  const requestConfirmation = useConfirmation();
  return useMutationWithErrorToast(async ({ file, label }) => {
    const isConfirmed = await requestConfirmation({
      title: t('submissions.page.removeTitle'),
      message: t('submissions.page.removeMessage', { label }),
      confirmLabel: t('submissions.page.remove'),
    });
    if (isConfirmed) await submissionDraft.removeFile(file.id);
    return isConfirmed;
  });
}

/** Returns the sentence that says what discarding the draft loses. */
export function useDraftDiscardMessage() {
  const { t } = useTranslation();
  const { pageCount, keptFileIds } = useSubmissionDraft();
  return keptFileIds
    ? t('invoices.kept.discardMessage')
    : t('submissions.draft.discardMessage', { count: pageCount });
}

/** Returns a function that resolves to true if the draft is empty or its deletion is confirmed. */
export function useDraftDiscardConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { pageCount } = useSubmissionDraft();
  const message = useDraftDiscardMessage();
  return async () =>
    pageCount === 0 ||
    requestConfirmation({
      title: t('submissions.draft.discardTitle'),
      message,
      confirmLabel: t('submissions.draft.discard'),
    });
}
