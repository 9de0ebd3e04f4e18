import { readFileSync } from 'node:fs';

import { InvalidArgumentError } from 'commander';

import { createPolicyNumberArgument, resolveUserPath } from './arguments.mjs';
import { findSubmissionId } from './submissions.mjs';

const EURO_PATTERN = /^\d+([.,]\d{1,2})?$/;

const DELIVERY_MESSAGES = {
  mailbox: 'The statement is in the mailbox.',
  post: 'The contract has no active mailbox, so the statement must go by post.',
};

function parseCents(euros) {
  if (!EURO_PATTERN.test(euros)) {
    throw new InvalidArgumentError('Expected two amounts in euros, such as 185.50:148.40.');
  }
  return Math.round(Number(euros.replace(',', '.')) * 100);
}

function collectItem(value, items = []) {
  const [invoiced, reimbursed, reference] = value.split(':');
  const amounts = { invoicedCents: parseCents(invoiced), reimbursedCents: parseCents(reimbursed) };
  return [...items, { ...amounts, reference }];
}

function readPdf(userPath) {
  try {
    const buffer = readFileSync(resolveUserPath(userPath));
    return { name: 'statement.pdf', mimeType: 'application/pdf', buffer };
  } catch (error) {
    throw new InvalidArgumentError(error.message);
  }
}

async function linkItem(backoffice, { reference, ...amounts }) {
  if (!reference) return amounts;
  const submissionId = await findSubmissionId(backoffice, reference);
  return { ...amounts, submissionId, description: `Einreichung ${reference}` };
}

export function addStatementCommand(program, backoffice) {
  program
    .command('statement')
    .description('post a benefit statement')
    .addArgument(createPolicyNumberArgument())
    .option('--title <title>', 'shown in the mailbox (default: "Benefit statement")')
    .option('--issued-at <date>', 'as YYYY-MM-DD (default: today)')
    .option('--file <path>', 'a PDF to post instead of the generated one', readPdf)
    .option(
      '--item <invoiced:reimbursed[:reference]>',
      'a reimbursement in euros, with the submission that it settles; repeatable',
      collectItem,
    )
    .action(async (policyNumber, { item: items = [], ...statement }) => {
      const reimbursementItems = await Promise.all(items.map((item) => linkItem(backoffice, item)));
      const { delivery } = await backoffice.postStatement({
        ...statement,
        policyNumber,
        reimbursementItems,
      });
      console.log(DELIVERY_MESSAGES[delivery]);
    });
}
