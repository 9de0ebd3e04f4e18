import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import { joinLabels } from '../../../utils/joinLabels';
import {
  attachmentsSchema,
  calendarDateSchema,
  entryIdSchema,
  optionalDateSchema,
  requiredTextSchema,
} from '../fieldSchemas';
import { createFieldDescribers, formatMedicineName, listFileNames } from '../fieldTexts';
import { describeTimes, getItemMedicine } from '../plans';
import { doseTimesSchema } from '../reminderSchemas';

const itemSchema = z.looseObject({
  id: z.string(),
  medicineId: entryIdSchema,
  dose: requiredTextSchema,
  times: doseTimesSchema,
});

/** @type {import('./common').Kind} */
export const planKind = {
  ...PERSONAL_ENTRY,
  schema: z
    .object({
      personId: entryIdSchema,
      items: z.array(itemSchema).min(1, 'record.validation.noPlanItems'),
      validFrom: calendarDateSchema,
      validTo: optionalDateSchema,
      attachments: attachmentsSchema,
    })
    .refine(({ validFrom, validTo }) => !validTo || validTo >= validFrom, {
      path: ['validTo'],
      message: 'record.validation.validToTooEarly',
    }),
  hasDependents: true,
  listFields: ['items', 'attachments'],
  listReferencedIds: ({ personId, items }) => [personId, ...items.map((item) => item.medicineId)],
  listPartIds: ({ items }) => items.map((item) => item.id),
  applyDeletions(value, deletedIds) {
    const items = value.items.filter((item) => !deletedIds.has(item.medicineId));
    if (deletedIds.has(value.personId) || items.length === 0) return null;
    return items.length === value.items.length ? value : { ...value, items };
  },
  listSearchTexts: listFileNames,
  sections: ['plan'],
  getDate: ({ validFrom }) => validFrom,
  describeFields(value, context) {
    const { t, entries } = context;
    const { describeDate, describeFiles } = createFieldDescribers(value, context);
    const describeItem = (item) => ({
      name: `items/${item.id}`,
      label: formatMedicineName(getItemMedicine(item, entries.medicine, t)),
      text: joinLabels(item.dose, describeTimes(item.times, t)),
    });
    return [
      describeDate('validFrom'),
      describeDate('validTo'),
      ...value.items.map(describeItem),
      describeFiles(),
    ];
  },
};
