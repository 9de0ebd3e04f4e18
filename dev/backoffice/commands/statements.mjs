import { readFileSync } from 'node:fs';

import { InvalidArgumentError } from 'commander';

import { createPolicyNumberArgument, parseCents, resolveUserPath } from './arguments.mjs';
import { findSubmissionId } from './submissions.mjs';

const DELIVERY_MESSAGES = {
  mailbox: 'The statement is in the mailbox.',
  post: 'The contract has no active mailbox, so the statement must go by post.',
};

function collectItem(value, items = []) {
  const [invoiced, reimbursed, reference, ...reasonParts] = value.split(':');
  const [invoicedCents, reimbursedCents] = [invoiced, reimbursed].map(parseCents);
  if (invoicedCents === null || reimbursedCents === null) {
    throw new InvalidArgumentError('Expected two amounts in euros, such as 185.50:148.40.');
  }
  return [...items, { invoicedCents, reimbursedCents, reference, reason: reasonParts.join(':') }];
}

function readPdf(userPath) {
  try {
    const buffer = readFileSync(resolveUserPath(userPath));
    return { name: 'statement.pdf', mimeType: 'application/pdf', buffer };
  } catch (error) {
    throw new InvalidArgumentError(error.message);
  }
}

async function linkItem(backoffice, { reference, ...item }) {
  if (!reference) return item;
  const submissionId = await findSubmissionId(backoffice, reference);
  return { ...item, submissionId, description: `Beleg ${reference}` };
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
      '--item <invoiced:reimbursed[:reference[:reason]]>',
      'a reimbursement in euros, with its submission; 0:5.47 pays more and 0:-5.47 reclaims; repeatable',
      collectItem,
    )
    .option('--replaces <id>', 'the id of the statement that this one corrects')
    .action(async (policyNumber, { item: items = [], replaces, ...statement }) => {
      const reimbursementItems = await Promise.all(items.map((item) => linkItem(backoffice, item)));
      const { id, delivery } = await backoffice.postStatement({
        ...statement,
        policyNumber,
        replacesId: replaces,
        reimbursementItems,
      });
      console.log(`${DELIVERY_MESSAGES[delivery]} Its id is ${id}.`);
    });
}
