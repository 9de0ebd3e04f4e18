import { randomUUID } from 'node:crypto';

import { buildEntry } from './record';
import { SHARES_TODAY } from './shares';
import { BLANK_INVOICE } from '../../src/domain/invoices/invoices';
import { buildRateTable } from '../../src/domain/invoices/rates';
import { buildSubmissionRows } from '../../src/domain/submissions/rows';

/** A submission as the upload queue holds it. */
export const buildLocalSubmission = (overrides) => ({
  id: randomUUID(),
  type: 'invoice',
  foreign: false,
  note: '',
  files: [],
  pageCount: 1,
  replacesId: null,
  status: 'queued',
  createdAt: '2027-01-12T08:00:00.000Z',
  ...overrides,
});

/** Joins the `server`'s and the `local` submissions with `invoices`, which holds fields by id. */
export function joinRows({ server = [], local = [], invoices = {}, isIndexComplete = true }) {
  const { rows } = buildSubmissionRows({
    serverSubmissions: server,
    localSubmissions: local,
    invoices: new Map(
      Object.entries(invoices).map(([id, fields]) => [
        id,
        buildEntry('invoice', { ...BLANK_INVOICE, ...fields }, id),
      ]),
    ),
    isIndexComplete,
    rateTable: buildRateTable(null, []),
    today: SHARES_TODAY,
  });
  return rows;
}
