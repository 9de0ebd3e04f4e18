import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { listRestorations } from '../../domain/record/deletions';
import { useEntryDeletion } from '../../hooks/record/useEntryDeletion';
import { useAllEntries, useEntry } from '../../hooks/record/useRecord';
import { useFormatters } from '../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../Notice';

function RestoredEntryNotice({ entry, deletionIds, deviceName, deletedAt, missingCount }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { record } = useServices();
  const owner = useEntry('person', entry.value.personId);
  const keeping = useMutationWithErrorToast(() => record.deleteEntries('deletion', deletionIds));
  const { name, requestDeletion, isPending } = useEntryDeletion(entry);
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
          onPress: requestDeletion,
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
