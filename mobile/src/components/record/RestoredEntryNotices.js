import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { listRestorations } from '../../domain/record/deletions';
import { describeDeletion } from '../../domain/record/describeDeletion';
import { getEntryName, getSection } from '../../domain/record/sections';
import { useAllEntries, useEntry } from '../../hooks/record/useRecord';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { useFormatters } from '../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../Notice';

function RestoredEntryNotice({ entry, deletionIds, deviceName, deletedAt, missingCount }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { record, recordDrafts } = useServices();
  const owner = useEntry('person', entry.value.personId);
  const name = getEntryName(entry) ?? t(`record.sections.${getSection(entry)}.one`);
  const keeping = useMutationWithErrorToast(() => record.deleteEntries('deletion', deletionIds));
  const { confirmDeletion, isPending } = useConfirmedDeletion({
    deleteEntry: () => recordDrafts.deleteEntryWithDrafts(entry),
    successMessage: t('record.deletion.done', { name }),
    onDeleted: () => {},
  });
  const buildQuestion = () => ({
    title: t('record.deletion.question', { name }),
    message: describeDeletion(record.store.getState().entries, entry, t),
  });
  const isBusy = keeping.isPending || isPending;
  const sentences = [
    t('people.restored.cause', { deviceName, time: formatDateTime(deletedAt) }),
    missingCount > 0
      ? t('people.restored.incomplete', { count: missingCount })
      : t(`people.restored.${entry.kind === 'plan' ? 'plan' : 'complete'}`),
  ];

  return (
    <Notice
      tone="warning"
      icon={Undo2}
      title={t(owner ? 'people.restored.entryTitle' : 'people.restored.personTitle', {
        name,
        owner: owner?.value.name,
      })}
      message={sentences.join(' ')}
      actions={[
        { label: t('people.restored.keep'), isBusy, onPress: () => keeping.mutate() },
        {
          label: t('people.restored.delete'),
          isBusy,
          onPress: () => confirmDeletion(buildQuestion()),
        },
      ]}
    />
  );
}

/** Announces each deleted entry that another phone's concurrent edit has brought back. */
export function RestoredEntryNotices() {
  return listRestorations(useAllEntries()).map((restoration) => (
    <RestoredEntryNotice key={restoration.entry.id} {...restoration} />
  ));
}
