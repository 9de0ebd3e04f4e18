import { listHistoryEvents, listPendingStatuses } from './history';

const createdAt = '2027-01-04T10:00:00Z';
const sentAt = '2027-01-04T11:00:00Z';
const postedAt = '2027-01-08T09:00:00Z';
const QUEUED_EVENT = { status: 'queued', occurredAt: createdAt };
const SENT_EVENT = { status: 'sent', occurredAt: sentAt };

it.each([
  [{ status: 'queued' }, [QUEUED_EVENT]],
  [{ status: 'sent', sentAt }, [SENT_EVENT]],
  [{ status: 'rejected' }, [QUEUED_EVENT, { status: 'rejected' }]],
])('derives the events of %j without a history', (fields, expectedEvents) => {
  expect(listHistoryEvents({ createdAt, ...fields })).toEqual(expectedEvents);
});

it.each([
  ['reimbursed', { reimbursement: { postedAt, reimbursedCents: 100 } }],
  ['statement', { reimbursement: { postedAt, reimbursedCents: 0 } }],
  ['postalStatement', { postalStatementOn: '2027-01-08' }],
])("appends status=%s to the server's history", (status, fields) => {
  expect(listHistoryEvents({ history: [SENT_EVENT], ...fields })).toMatchObject([
    SENT_EVENT,
    { status },
  ]);
});

it('lists a statement by post beside one in the mailbox', () => {
  const reimbursement = { postedAt, reimbursedCents: 100 };

  const events = listHistoryEvents({ history: [], reimbursement, postalStatementOn: '2027-01-09' });

  expect(events.map(({ status }) => status)).toEqual(['reimbursed', 'postalStatement']);
});

it('ends with the resend', () => {
  expect(listHistoryEvents({ history: [SENT_EVENT] }, { createdAt: postedAt }).at(-1)).toEqual({
    status: 'resent',
    occurredAt: postedAt,
  });
});

it('awaits a receipt only until a statement comes', () => {
  const reimbursement = { postedAt, reimbursedCents: 100 };

  expect(listPendingStatuses({ status: 'sent' })).toEqual(['received']);
  expect(listPendingStatuses({ status: 'sent', reimbursement })).toEqual([]);
});
