import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import {
  FULL_ACCOUNT,
  PASSWORD,
  SUPPLEMENTARY_ACCOUNT,
  UNREGISTERED_CONTRACTS,
} from './contracts.mjs';
import { formatTable } from '../backoffice/formatTable.mjs';

const CONTRACT_LABELS = { full: 'Full', supplementary: 'Supplementary', abroadOnly: 'Travel only' };

export function formatLogins() {
  const accountRows = [FULL_ACCOUNT, SUPPLEMENTARY_ACCOUNT].map(({ userId, contract }) => [
    CONTRACT_LABELS[contract.contractType],
    userId,
    PASSWORD,
    `${contract.givenName} ${contract.surname}`,
  ]);
  const contractRows = UNREGISTERED_CONTRACTS.map((contract) => [
    CONTRACT_LABELS[contract.contractType],
    contract.policyNumber,
    contract.surname,
    format(parseISO(contract.birthDate), 'd MMMM yyyy'),
    contract.postcode,
  ]);
  return [
    'Sign in with:',
    formatTable([['Contract', 'User ID', 'Password', 'Name'], ...accountRows]),
    '',
    'Or register with these details, then read the letter with `npm run backoffice -- letters`:',
    formatTable([
      ['Contract', 'Policy number', 'Surname', 'Date of birth', 'Postcode'],
      ...contractRows,
    ]),
    '',
  ].join('\n');
}
