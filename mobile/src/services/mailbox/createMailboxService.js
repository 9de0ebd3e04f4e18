import { zMailbox } from '../../api/generated/schemas';

/** Each function resolves to the mailbox's current settings. */
export function createMailboxService({ api }) {
  const requestMailbox = (config) => api.requestJson(zMailbox, config);
  return {
    fetchMailbox: () => requestMailbox({ url: '/mailbox' }),
    updateMailbox: (changes) => requestMailbox({ method: 'patch', url: '/mailbox', data: changes }),
    resendConfirmation: () =>
      requestMailbox({ method: 'post', url: '/mailbox/pending-email/resend' }),
    cancelEmailChange: () => requestMailbox({ method: 'delete', url: '/mailbox/pending-email' }),
  };
}
