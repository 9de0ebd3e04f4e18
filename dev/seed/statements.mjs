import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { FAMILY_COVERAGE } from './contracts.mjs';
import { CORRECTION_LABEL, STATEMENT_TITLE, STATEMENTS } from './history.mjs';
import { deriveId } from './ids.mjs';
import { sumItemCents } from '../documents/invoice.mjs';

function getPostedAt({ daysAgo }, now) {
  return set(subDays(now, daysAgo), { hours: 9, minutes: 25 });
}

function buildTitle(statement, { language, now }) {
  const statementsOfYear = STATEMENTS.filter((other) =>
    isSameYear(getPostedAt(other, now), getPostedAt(statement, now)),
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

function applyRate(cents, { patient }) {
  const insured = FAMILY_COVERAGE.coInsuredPersons.find(({ givenName }) => givenName === patient);
  return Math.round((cents * (insured ?? FAMILY_COVERAGE).tariff.coveragePercent) / 100);
}

function buildPayment(submission, language) {
  const { id, provider, items, exclusion } = submission;
  const invoicedCents = sumItemCents(items);
  return {
    submissionId: id,
    description: provider.name,
    invoicedCents,
    reimbursedCents: applyRate(invoicedCents - (exclusion?.cents ?? 0), submission),
    reason: exclusion?.reason[language],
  };
}

function buildFurtherPayment(submission) {
  return {
    submissionId: submission.id,
    description: `${submission.provider.name}, Nachzahlung`,
    invoicedCents: 0,
    reimbursedCents: applyRate(submission.exclusion.cents, submission),
  };
}

function listItems(statement, submissions, language) {
  return [
    ...submissions
      .filter((submission) => isSettledBy(statement, submission))
      .map((submission) => buildPayment(submission, language)),
    ...submissions
      .filter(({ exclusion }) => exclusion?.paidDaysAgo === statement.daysAgo)
      .map(buildFurtherPayment),
  ];
}

const halvePayment = (item) => ({ ...item, reimbursedCents: Math.round(item.reimbursedCents / 2) });

async function postStatement({ backoffice, database, policyholder, now }, statement) {
  const { id, read } = statement;
  const postedAt = getPostedAt(statement, now);
  await backoffice.postStatement({
    ...statement,
    policyNumber: policyholder.policyNumber,
    issuedAt: format(postedAt, 'yyyy-MM-dd'),
  });
  if (read) await policyholder.api.patch(`/statements/${id}`, { read: true });
  await database.query('UPDATE statements SET posted_at = $2 WHERE id = $1', [id, postedAt]);
}

export async function seedStatements(seedContext, submissions) {
  const { policyholder, language } = seedContext;
  for (const [index, statement] of STATEMENTS.entries()) {
    const id = deriveId(policyholder.policyNumber, 'statement', index);
    const title = buildTitle(statement, seedContext);
    const reimbursementItems = listItems(statement, submissions, language);
    const replacesId = statement.replacesDaysAgo && deriveId(id, 'replaced');
    if (replacesId) {
      await postStatement(seedContext, {
        ...statement,
        id: replacesId,
        title,
        daysAgo: statement.replacesDaysAgo,
        reimbursementItems: reimbursementItems.map(halvePayment),
      });
    }
    await postStatement(seedContext, {
      ...statement,
      id,
      title: replacesId ? `${title} (${CORRECTION_LABEL[language]})` : title,
      reimbursementItems,
      replacesId,
    });
  }
}
