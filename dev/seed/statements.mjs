import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { STATEMENT_TITLE, STATEMENTS } from './history.mjs';
import { deriveId } from './ids.mjs';
import { sumItemCents } from '../documents/invoice.mjs';

function getPostedAt({ daysAgo }) {
  return set(subDays(new Date(), daysAgo), { hours: 9, minutes: 25 });
}

function buildTitle(statement, language) {
  const statementsOfYear = STATEMENTS.filter((other) =>
    isSameYear(getPostedAt(other), getPostedAt(statement)),
  );
  return `${STATEMENT_TITLE[language]} ${statementsOfYear.indexOf(statement) + 1}`;
}

function isSettledBy(statement, submission) {
  const nextStatement = STATEMENTS.find(({ daysAgo }) => daysAgo < submission.daysAgo - 1);
  return (
    submission.status === 'received' &&
    submission.type !== 'contractDoc' &&
    nextStatement === statement
  );
}

function buildReimbursementItem({ id, provider, items, reimbursementRate }) {
  const invoicedCents = sumItemCents(items);
  return {
    submissionId: id,
    description: provider.name,
    invoicedCents,
    reimbursedCents: Math.round(invoicedCents * reimbursementRate),
  };
}

export async function seedStatements(
  { backoffice, database, policyholder, language },
  submissions,
) {
  for (const [index, statement] of STATEMENTS.entries()) {
    const id = deriveId(policyholder.policyNumber, 'statement', index);
    const postedAt = getPostedAt(statement);
    await backoffice.postStatement({
      id,
      policyNumber: policyholder.policyNumber,
      title: buildTitle(statement, language),
      issuedAt: format(postedAt, 'yyyy-MM-dd'),
      reimbursementItems: submissions
        .filter((submission) => isSettledBy(statement, submission))
        .map(buildReimbursementItem),
    });
    if (statement.read) await policyholder.api.patch(`/statements/${id}`, { read: true });
    await database.query('UPDATE statements SET posted_at = $2 WHERE id = $1', [id, postedAt]);
  }
}
