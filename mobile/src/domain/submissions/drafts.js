import { BLANK_INVOICE, isKept } from '../invoices/invoices';

/**
 * @typedef {object} Draft
 * @property {string} type
 * @property {boolean} foreign
 * @property {string} note For the insurer.
 * @property {import('../media/attachments').Attachment[]} files
 * @property {object} details The fields of an invoice entry that the user has set or cleared.
 * @property {Record<string, import('../invoices/giroCode').PaymentCode>} paymentCodes By file id.
 * @property {string | null} submissionId Set if the draft must be sent under a known id.
 * @property {object} detailsInput The unsaved text of the details form, by field.
 * @property {string | null} invoiceId Set if the draft continues a kept or rejected submission.
 * @property {string | null} replacesId
 * @property {string[] | null} keptFileIds The pages that the kept invoice had when it was opened.
 */

/** @type {Draft} */
export const EMPTY_DRAFT = {
  type: 'invoice',
  foreign: false,
  note: '',
  files: [],
  details: {},
  paymentCodes: {},
  submissionId: null,
  detailsInput: {},
  invoiceId: null,
  replacesId: null,
  keptFileIds: null,
};

/** The type alone does not count, since every visit to the first step sets it. */
export const hasUserInput = ({ files, note, details, invoiceId }) =>
  files.length > 0 || note !== '' || Object.keys(details).length > 0 || invoiceId !== null;

export const canHaveDetails = (type) => type !== 'contractDoc';

export const isDraftOf = (draft, submissionId) =>
  draft.submissionId === submissionId && draft.files.length > 0;

/** Returns the payment codes on the draft's present pages, in page order. */
export const listPaymentCodes = ({ files, paymentCodes }) =>
  files.flatMap(({ id }) => paymentCodes[id] ?? []);

/** Returns the fields of the first payment code that neither the draft nor `savedValue` has set. */
export function getScannedDetails(draft, savedValue = BLANK_INVOICE) {
  const [paymentCode = {}] = listPaymentCodes(draft);
  return Object.fromEntries(
    Object.entries(paymentCode).filter(
      ([name, content]) =>
        content !== null && savedValue[name] === null && !(name in draft.details),
    ),
  );
}

/** Returns the private details that the draft changes in `savedValue`, its invoice entry's value. */
export function getDraftDetails(draft, savedValue) {
  if (!canHaveDetails(draft.type)) return {};
  return { ...getScannedDetails(draft, savedValue), ...draft.details };
}

/** Returns the fields that keep the draft. A page that another phone has added meanwhile stays. */
export function getKeptFields({ type, foreign, note, files, keptFileIds }, savedValue, now) {
  const knownIds = [...(keptFileIds ?? []), ...files.map(({ id }) => id)];
  return {
    keptAt: isKept(savedValue) ? savedValue.keptAt : now.toISOString(),
    type,
    foreign,
    note,
    attachments: [...files, ...savedValue.attachments.filter(({ id }) => !knownIds.includes(id))],
  };
}
