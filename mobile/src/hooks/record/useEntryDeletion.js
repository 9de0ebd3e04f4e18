import { useTranslation } from 'react-i18next';

import { describeAlternatives } from '../../domain/record/alternatives';
import { describeDeletion } from '../../domain/record/describeDeletion';
import { KINDS } from '../../domain/record/kinds';
import { getSection } from '../../domain/record/sections';
import { useConfirmedDeletion } from '../useConfirmedDeletion';
import { useServices } from '../useServices';

/** `requestDeletion()` asks first, by the entry's `name`, and lists what is deleted with it. */
export function useEntryDeletion(entry, onDeleted = () => {}) {
  const { t } = useTranslation();
  const { record, recordDrafts } = useServices();
  const name =
    describeAlternatives(entry, KINDS[entry.kind].getName, t) ||
    t(`record.sections.${getSection(entry)}.one`);
  const { confirmDeletion, isPending } = useConfirmedDeletion({
    deleteEntry: () => recordDrafts.deleteEntryWithDrafts(entry),
    successMessage: t('record.deletion.done', { name }),
    onDeleted,
  });
  const requestDeletion = () =>
    confirmDeletion({
      title: t('record.deletion.question', { name }),
      message: describeDeletion(record.store.getState().entries, entry, t),
    });
  return { name, requestDeletion, isPending };
}
