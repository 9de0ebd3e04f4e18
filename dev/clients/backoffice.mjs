import { randomUUID } from 'node:crypto';

import { format } from 'date-fns/format';

import { buildFormData, createHttpClient } from './http.mjs';
import { createStatementPdf } from '../documents/statement.mjs';

const buildPath = (...segments) => `/backoffice/${segments.map(encodeURIComponent).join('/')}`;

/** A client for the routes in docs/backoffice.md. */
export function createBackofficeClient({ apiUrl, backofficeApiKey }) {
  const http = createHttpClient(apiUrl, backofficeApiKey);

  const getContract = (policyNumber) => http.get(buildPath('contracts', policyNumber));

  /** Generates the PDF unless `file` is given. An item's `description` appears only in that PDF. */
  async function postStatement({
    policyNumber,
    id = randomUUID(),
    title = 'Benefit statement',
    issuedAt = format(new Date(), 'yyyy-MM-dd'),
    reimbursementItems = [],
    replacesId,
    file,
  }) {
    const contract = await getContract(policyNumber);
    const formData = buildFormData({
      id,
      policyNumber,
      title,
      issuedAt,
      ...(replacesId && { replacesId }),
      reimbursementItems: JSON.stringify(
        reimbursementItems.map(({ description, ...item }) => item),
      ),
      file: file ?? createStatementPdf({ contract, issuedAt, reimbursementItems, replacesId }),
    });
    return http.post(buildPath('statements'), formData);
  }

  return {
    getContract,
    putContract: ({ policyNumber, ...contract }) =>
      http.put(buildPath('contracts', policyNumber), contract),

    getAccount: (policyNumber) => http.get(buildPath('accounts', policyNumber)),
    lockAccount: (policyNumber) =>
      http.patch(buildPath('accounts', policyNumber), { status: 'locked' }),
    unlockAccount: (policyNumber) =>
      http.patch(buildPath('accounts', policyNumber), { status: 'active' }),

    listLetters: (policyNumber) => http.listItems(buildPath('letters'), { policyNumber }),
    dispatchLetter: (id) => http.post(buildPath('letters', id, 'dispatch')),

    listSubmissions: (filters) => http.listItems(buildPath('submissions'), filters),
    getSubmission: (id) => http.get(buildPath('submissions', id)),
    downloadSubmissionFile: (id, index) => http.get(buildPath('submissions', id, 'files', index)),
    receiveSubmission: (id) => http.patch(buildPath('submissions', id), { status: 'received' }),
    rejectSubmission: (id, rejectReason) =>
      http.patch(buildPath('submissions', id), { status: 'rejected', rejectReason }),

    postStatement,
  };
}
