import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import {
  attachmentsSchema,
  calendarDateSchema,
  entryIdSchema,
  optionalNotesSchema,
  percentSchema,
  requiredTextSchema,
} from '../fieldSchemas';
import { createFieldDescribers } from '../fieldTexts';

export const MAX_BEIHILFE_DEADLINE_MONTHS = 60;
export const RELATIONS = ['self', 'partner', 'child', 'other'];

export const uniteLists = (lists) => [...new Set(lists.flat())].sort();

/** @type {import('./common').Kind} */
export const personKind = {
  ...PERSONAL_ENTRY,
  schema: z.object({
    name: requiredTextSchema,
    birthDate: calendarDateSchema,
    relation: z.enum(RELATIONS),
    allergies: optionalNotesSchema,
    /** The pages of the vaccination booklet. Without a default, a save that omits them keeps them. */
    attachments: attachmentsSchema.unwrap().optional(),
    /** The insurer's id of the co-insured person on the contract that this person is. */
    coInsuredId: z.string().nullish(),
    /** Overrides the Beihilfe rate of the person's tariff. */
    beihilfePercent: percentSchema.nullish(),
    /** The family's filing deadline. Only the policyholder's entry has it. */
    beihilfeDeadlineMonths: z.int().min(1).max(MAX_BEIHILFE_DEADLINE_MONTHS).nullish(),
    /** The people merged into this one. Their marks in the log keep these ids. */
    formerIds: z.array(entryIdSchema).optional(),
    /** For each medicine that such a merge removed, the id of the one that it kept. */
    medicineSuccessorIds: z.record(entryIdSchema, entryIdSchema).optional(),
    /** The people with the same name and birthDate whom the user declined to merge. */
    distinctIds: z.array(entryIdSchema).optional(),
  }),
  isLoadedFirst: true,
  hasDependents: true,
  hasLog: true,
  listFields: ['attachments'],
  fieldCombiners: {
    coInsuredId: (ids) => ids.filter(Boolean).sort()[0] ?? null,
    formerIds: uniteLists,
    medicineSuccessorIds: (mappings) => Object.assign({}, ...mappings),
    distinctIds: uniteLists,
  },
  listPartIds: ({ formerIds = [] }) => formerIds,
  listSearchTexts: ({ name, allergies }) => [name, allergies],
  getName: ({ name }) => name,
  describeFields(value, context) {
    const { describeText, describeDate, describeFiles } = createFieldDescribers(value, context);
    return [
      describeText('name'),
      describeDate('birthDate'),
      describeText('relation', (relation) => context.t(`record.relations.${relation}`)),
      describeText('allergies'),
      describeText('beihilfePercent', (percent) => context.t('costs.percent', { percent })),
      describeText('beihilfeDeadlineMonths'),
      describeFiles(),
    ];
  },
};
