import { listHistoryEvents } from './history';

const createdAt = '2027-01-04T10:00:00Z';
const sentAt = '2027-01-04T11:00:00Z';
const SENT_EVENT = { status: 'sent', occurredAt: sentAt };

it.each([
  [{ status: 'queued' }, [{ status: 'queued', occurredAt: createdAt }]],
  [{ status: 'sent', sentAt }, [SENT_EVENT]],
  [{ status: 'received', sentAt }, [SENT_EVENT, { status: 'received' }]],
  [{ status: 'rejected', sentAt }, [SENT_EVENT, { status: 'rejected' }]],
])('derives the events of %j without a history', (fields, expectedEvents) => {
  expect(listHistoryEvents({ createdAt, ...fields })).toEqual(expectedEvents);
});

it("appends the reimbursement to the server's history", () => {
  const postedAt = '2027-01-08T09:00:00Z';

  const events = listHistoryEvents({ history: [SENT_EVENT], reimbursement: { postedAt } });

  expect(events).toEqual([SENT_EVENT, { status: 'reimbursed', occurredAt: postedAt }]);
});
