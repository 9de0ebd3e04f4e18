import { queryKeys } from '../../hooks/queryKeys';

const { mailbox, statements, submissions } = queryKeys;

/** @type {Record<string, import('../../navigation/liveEventHandlers').LiveEventHandler>} */
export const MAILBOX_EVENT_HANDLERS = {
  ready: { staleQueryKeys: [mailbox.all, statements.all] },
  statementPosted: {
    // A statement carries the reimbursements of submissions.
    staleQueryKeys: [statements.all, submissions.all],
    toast: { routeName: 'Statement' },
  },
  reimbursementsUpdated: { staleQueryKeys: [statements.all] },
  statementRead: { staleQueryKeys: [statements.all] },
  mailboxUpdated: { staleQueryKeys: [mailbox.all] },
};
