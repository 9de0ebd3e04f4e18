import fc from 'fast-check';

import { invoiceKind } from './invoice';
import { buildAuthor } from '../../../../test/factories/record';
import { buildSave } from '../edits';
import { EMPTY_ENTRIES } from '../entries';
import { createEntry } from '../versions';

const FIELD_NAMES = ['provider', 'payee', 'reference', 'privateNote'];

const fieldsArbitrary = fc.dictionary(fc.constantFrom(...FIELD_NAMES), fc.constantFrom('a', 'b'), {
  minKeys: 1,
});

function buildFirstSave(fields) {
  const value = invoiceKind.schema.parse(fields);
  const save = { kind: 'invoice', entryId: 'invoice-1', value, openedVersions: [] };
  return buildSave(EMPTY_ENTRIES, save, buildAuthor()).newVersions[0];
}

it('disputes exactly the fields that first saves fill differently, and keeps all others', () => {
  fc.assert(
    fc.property(fc.array(fieldsArbitrary, { minLength: 2, maxLength: 3 }), (fieldList) => {
      const { value, disputes } = createEntry(fieldList.map(buildFirstSave));

      const disputedNames = disputes.flatMap(({ fieldNames }) => fieldNames);
      for (const name of FIELD_NAMES) {
        const texts = [...new Set(fieldList.flatMap((fields) => fields[name] ?? []))];
        expect(disputedNames.includes(name)).toBe(texts.length > 1);
        expect(texts.length > 0 ? texts : [null]).toContain(value[name]);
      }
    }),
    { seed: 1 },
  );
});
