import * as z from 'zod';

import { KIND_VIEWS } from '.';
import { buildAttachment, buildEntries, buildValue } from '../../../../test/factories/record';
import { translateToEnglish } from '../../../../test/translateToEnglish';
import { KINDS } from '../../../domain/record/kinds';
import { LISTED_KINDS, SECTION_KINDS } from '../../../domain/record/sections';
import { createFormatters } from '../../../i18n/createFormatters';
import { resources } from '../../../i18n/resources';

const anyFunction = expect.any(Function);
const anyText = expect.any(String);
const context = {
  t: translateToEnglish,
  formatters: createFormatters('en'),
  entries: buildEntries([]),
  today: '2027-01-12',
};

describe.each(Object.keys(KINDS))('the kind %s', (kind) => {
  it('has every rule', () => {
    expect(KINDS[kind]).toMatchObject({
      schema: expect.any(z.ZodType),
      partition: expect.stringMatching(/^(entries|log)$/),
      isLoadedFirst: expect.any(Boolean),
      hasDependents: expect.any(Boolean),
      hasLog: expect.any(Boolean),
      listFields: expect.any(Array),
      fieldGroups: expect.any(Object),
      fieldCombiners: expect.any(Object),
      listReferencedIds: anyFunction,
      listPartIds: anyFunction,
      applyDeletions: anyFunction,
      listSearchTexts: anyFunction,
      sections: expect.any(Array),
      getName: anyFunction,
      getDate: anyFunction,
      describeFields: anyFunction,
    });
  });

  it('has a test factory that passes its schema', () => {
    expect(KINDS[kind].schema.safeParse(buildValue(kind)).error).toBeUndefined();
  });

  it('merges its attachments one by one', () => {
    const value = KINDS[kind].schema.parse(buildValue(kind, { attachments: [buildAttachment()] }));

    expect(KINDS[kind].listFields.includes('attachments')).toBe('attachments' in value);
  });

  it('has a translated label for each field', () => {
    const fields = KINDS[kind].describeFields(buildValue(kind), context);

    expect(fields.filter(({ label }) => /^\w+\.\w+/.test(label))).toEqual([]);
  });
});

describe.each(LISTED_KINDS)('the view of the kind %s', (kind) => {
  it('has a row, a summary and a detail', () => {
    expect(KIND_VIEWS[kind]).toMatchObject({
      describeRow: anyFunction,
      summarizeEntries: anyFunction,
      Detail: anyFunction,
    });
  });

  it('gives a row its title', () => {
    expect(KIND_VIEWS[kind].describeRow(buildValue(kind), context).title).toEqual(anyText);
  });
});

describe.each(Object.entries(SECTION_KINDS))('the section %s', (section, kind) => {
  it('has an icon and an editor', () => {
    expect(KIND_VIEWS[kind].sections[section]).toEqual({
      icon: expect.anything(),
      tone: anyText,
      Editor: anyFunction,
    });
  });

  it('has its texts', () => {
    const { sections, counts } = resources.en.translation.record;
    const names = ['title', 'one', 'add', 'new', 'edit', 'delete', 'emptyTitle', 'emptyMessage'];

    expect(Object.keys(sections[section])).toEqual(expect.arrayContaining(names));
    expect(counts[`${section}_other`]).toEqual(anyText);
  });
});
