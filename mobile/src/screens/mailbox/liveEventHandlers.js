import { queryKeys } from '../../hooks/queryKeys';

const { mailbox, statements } = queryKeys;

/** @type {Record<string, import('../../navigation/liveEventHandlers').LiveEventHandler>} */
export const MAILBOX_EVENT_HANDLERS = {
  ready: { staleQueryKeys: [mailbox.all, statements.all] },
  statementPosted: {
    staleQueryKeys: [statements.all],
    toast: { routeName: 'Statement' },
  },
  reimbursementsUpdated: { staleQueryKeys: [statements.all] },
  statementRead: { staleQueryKeys: [statements.all] },
  mailboxUpdated: { staleQueryKeys: [mailbox.all] },
};
