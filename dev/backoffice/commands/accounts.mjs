import { createPolicyNumberArgument } from './arguments.mjs';
import { formatTable } from '../formatTable.mjs';

function formatLetter(letter) {
  return [
    `${letter.givenName} ${letter.surname}`,
    letter.street,
    `${letter.postcode} ${letter.city}`,
    '',
    formatTable([
      ['Policy number', letter.policyNumber],
      ['User ID', letter.userId],
      ['Activation code', letter.activationCode],
    ]),
    '',
  ].join('\n');
}

function printAccount({ policyNumber, status }) {
  console.log(`The account of ${policyNumber} is ${status}.`);
}

export function addAccountCommands(program, backoffice) {
  program
    .command('letters')
    .description('print the pending letters with access data')
    .addArgument(createPolicyNumberArgument().argOptional())
    .option('--dispatch', 'mark them as posted, after which their codes cannot be printed again')
    .action(async (policyNumber, { dispatch }) => {
      // Commander passes an empty array for an omitted variadic argument.
      const letters = await backoffice.listLetters(
        policyNumber.length > 0 ? policyNumber : undefined,
      );
      if (letters.length === 0) console.log('No letters are pending.');
      for (const letter of letters) {
        console.log(formatLetter(letter));
        if (dispatch) await backoffice.dispatchLetter(letter.id);
      }
    });

  program
    .command('account')
    .description("show an account's status")
    .addArgument(createPolicyNumberArgument())
    .action(async (policyNumber) => printAccount(await backoffice.getAccount(policyNumber)));

  program
    .command('lock')
    .description('lock an account')
    .addArgument(createPolicyNumberArgument())
    .action(async (policyNumber) => printAccount(await backoffice.lockAccount(policyNumber)));

  program
    .command('unlock')
    .description('unlock an account')
    .addArgument(createPolicyNumberArgument())
    .action(async (policyNumber) => printAccount(await backoffice.unlockAccount(policyNumber)));
}
