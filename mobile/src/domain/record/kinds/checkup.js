import * as z from 'zod';

import { PERSONAL_ENTRY } from './common';
import { getEarliestDate } from '../../../utils/calendar';
import { CHECKUP_NAMES } from '../checkupPeriods';
import { attachmentsSchema, entryIdSchema, optionalDateSchema } from '../fieldSchemas';
import { createFieldDescribers, listFileNames } from '../fieldTexts';

/** The id is derived, so that two phones that record the same check-up create one entry. */
export const getCheckupId = (personId, name) => `checkup-${personId}-${name}`;

function combineDates(dates) {
  const knownDates = dates.filter(Boolean);
  return knownDates.length > 0 ? getEarliestDate(knownDates) : null;
}

/**
 * A child's check-up that is done, unless it `isDismissed`. The phones never dispute it: done wins,
 * and so does the earliest `date`, because the editor suggests the day on which it is opened.
 *
 * @type {import('./common').Kind}
 */
export const checkupKind = {
  ...PERSONAL_ENTRY,
  schema: z.object({
    personId: entryIdSchema,
    name: z.enum(CHECKUP_NAMES),
    isDismissed: z.boolean().default(false),
    date: optionalDateSchema,
    attachments: attachmentsSchema,
  }),
  isLoadedFirst: true,
  listFields: ['attachments'],
  fieldCombiners: { isDismissed: (flags) => flags.every(Boolean), date: combineDates },
  listSearchTexts: (value) => [value.name, ...listFileNames(value)],
  getName: ({ name }) => name,
  getDate: ({ date }) => date,
  describeFields(value, context) {
    const { describeDate, describeFiles } = createFieldDescribers(value, context);
    return [describeDate('date'), describeFiles()];
  },
};
