import { isMailboxUnused, isStatementEmailEnabled } from './mailbox';
import { UNUSED_MAILBOX, buildMailbox } from '../../../test/factories/mailbox';

it.each([
  [{}, true],
  [{ enabled: true }, false],
  [{ email: 'erika@example.org' }, false],
  [{ pendingEmail: 'erika@example.org' }, false],
])('isMailboxUnused with %j is %s', (fields, expected) => {
  expect(isMailboxUnused(buildMailbox({ ...UNUSED_MAILBOX, ...fields }))).toBe(expected);
});

it.each([
  [{}, true],
  [{ enabled: false }, false],
  [{ email: null, pendingEmail: 'erika@example.org' }, false],
  [{ notifyOnStatement: false }, false],
])('isStatementEmailEnabled with %j is %s', (fields, expected) => {
  expect(isStatementEmailEnabled(buildMailbox(fields))).toBe(expected);
});
