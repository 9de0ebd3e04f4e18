/** Whether the mailbox has a confirmed or a pending address. */
export const hasEmailAddress = ({ email, pendingEmail }) => Boolean(email || pendingEmail);

/** False for a disabled mailbox with an address, which the user has disabled deliberately. */
export const isMailboxUnused = (mailbox) => !mailbox.enabled && !hasEmailAddress(mailbox);

/** Whether the server sends an e-mail for each new statement. */
export const isStatementEmailEnabled = ({ enabled, email, notifyOnStatement }) =>
  enabled && Boolean(email) && notifyOnStatement;

/** Whether the link that confirms `pendingEmail` no longer works. */
export const hasLinkExpired = ({ linkExpiresAt }, now) =>
  Boolean(linkExpiresAt) && Date.parse(linkExpiresAt) <= now.getTime();
