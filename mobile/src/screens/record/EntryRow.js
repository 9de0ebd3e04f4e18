import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';

import { ConflictChip } from './ConflictChip';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { AttachmentThumbnail } from '../../components/record/AttachmentThumbnail';
import { StatusChip } from '../../components/StatusChip';
import { useEntries, useRecordStore } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { useEntryAppearance, useRowDescription } from '../../hooks/record/useRecordViews';

function useBadge(entry) {
  const { t } = useTranslation();
  const hasMissingFile = useRecordStore(({ missingFileIds }) =>
    entry.value.attachments.some(({ id }) => missingFileIds.has(id)),
  );
  const hasDisputedDosage = useEntries('schedule', entry.value.personId).some(
    ({ isConflicted, value }) =>
      isConflicted && [value.medicineId, value.planId].includes(entry.id),
  );
  if (entry.isConflicted || hasDisputedDosage) return <ConflictChip />;
  if (hasMissingFile)
    return (
      <StatusChip
        tone="info"
        icon={CloudDownload}
        label={t('record.attachments.downloadPending')}
      />
    );
  return null;
}

/** A row of one of a person's lists. */
export function EntryRow({ entry, ...props }) {
  const appearance = useEntryAppearance(entry);
  const { openEntry } = useRecordNavigation();
  const { title, subtitle, note, badge } = useRowDescription(entry);
  const photo = entry.value.attachments.find((attachment) => attachment.thumbnail);
  return (
    <ListRow
      isClamped={!entry.isConflicted}
      leading={
        photo ? <AttachmentThumbnail attachment={photo} width={40} /> : <IconTile {...appearance} />
      }
      title={title}
      subtitle={subtitle}
      note={note}
      badge={useBadge(entry) ?? badge}
      isBadgeBelow
      onPress={() => openEntry(entry)}
      {...props}
    />
  );
}
