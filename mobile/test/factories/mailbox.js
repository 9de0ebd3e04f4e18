import { randomUUID } from 'node:crypto';

export const LINK_EXPIRES_AT = '2099-01-01T09:00:00Z';

export function buildMailbox(overrides) {
  return {
    enabled: true,
    email: 'erika@example.org',
    emailVerified: true,
    pendingEmail: null,
    linkExpiresAt: overrides?.pendingEmail ? LINK_EXPIRES_AT : null,
    notifyOnStatement: true,
    notifyOnRejection: true,
    ...overrides,
  };
}

/** The settings of a new account. */
export const UNUSED_MAILBOX = { enabled: false, email: null, emailVerified: false };

/** A statement as the server lists it, with the fields of its detail too. */
export function buildStatement(overrides) {
  return {
    id: randomUUID(),
    title: 'Benefit statement 1',
    issuedAt: '2027-01-04',
    postedAt: '2027-01-04T08:25:00Z',
    read: false,
    replaced: false,
    replacesId: null,
    replacedById: null,
    invoicedCents: 18_550,
    reimbursedCents: 14_840,
    items: [],
    ...overrides,
  };
}
