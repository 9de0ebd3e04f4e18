import { createInstance } from 'i18next';

import { buildChangeNoticeDefaults, changeNoticeSchema, renderChangeNotice } from './changeNotices';
import { buildAccount } from '../../../test/factories/account';
import { createFormatters } from '../../i18n/createFormatters';
import { resources } from '../../i18n/resources';

const account = buildAccount();
const today = '2027-01-12';
const ADDRESS = { subject: 'address', street: 'Am Hang 3', postcode: '01326', city: 'Dresden' };

const parseInput = (input) =>
  changeNoticeSchema.safeParse({ ...buildChangeNoticeDefaults(account, today), ...input });

function renderInput(input, language = 'de') {
  const i18n = createInstance();
  i18n.init({ resources, lng: language, initAsync: false });
  const context = { account, t: i18n.t, formatters: createFormatters(language), today };
  return renderChangeNotice(parseInput(input).data, context);
}

it.each([
  ['address', ['street', 'postcode', 'city']],
  ['name', ['surname']],
  ['bankAccount', ['iban']],
])('requires only the fields of the subject %s', (subject, expectedNames) => {
  const { issues } = parseInput({ subject }).error;

  expect(issues.map(({ path }) => path[0])).toEqual(expectedNames);
});

it.each([
  [{ ...ADDRESS, postcode: 'D-01326' }, '<td>01097</td><td>01326</td>'],
  [{ ...ADDRESS, postcode: '6020', country: 'Österreich' }, '<td>Österreich</td>'],
  [{ subject: 'name', surname: 'Weiß' }, '<td>Erika Mustermann</td><td>Erika Weiß</td>'],
  [{ subject: 'bankAccount', iban: 'de89370400440532013000' }, 'DE89 3704 0044 0532 0130 00'],
  [{ ...ADDRESS, validFrom: '2027-03-01' }, '<td>01.03.2027</td>'],
])('prints the change %j', (input, expectedHtml) => {
  expect(renderInput(input)).toContain(expectedHtml);
});

it('names the contract', () => {
  expect(renderInput(ADDRESS)).toContain('Versicherungsnummer: KV 1000 2000');
});

it('omits what was typed for another subject', () => {
  expect(renderInput({ ...ADDRESS, surname: 'Weiß' })).not.toContain('Weiß');
});

it('is bilingual in an English app', () => {
  expect(renderInput(ADDRESS, 'en')).toContain('Neue Anschrift / New address');
});

it('prints markup as text', () => {
  expect(renderInput({ ...ADDRESS, street: '<b>Hang</b>' })).toContain('&lt;b&gt;Hang');
});
