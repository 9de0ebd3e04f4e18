import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';

import { DueChip } from './DueChip';
import { PlanStatusChip } from './PlanStatusChip';
import { SECTION_APPEARANCE } from './sectionAppearance';
import { useEntryTitle } from './useEntryTitle';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { AttachmentThumbnail } from '../../components/record/AttachmentThumbnail';
import { StatusChip } from '../../components/StatusChip';
import { describeAttachments } from '../../domain/record/describeFields';
import { describeValidity } from '../../domain/record/plans';
import { getSection } from '../../domain/record/sections';
import { useRecordStore } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { joinLabels } from '../../utils/joinLabels';

function useSubtitle({ kind, value }) {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormatters();
  const today = useToday();
  if (kind === 'medicine') return joinLabels(value.strength, value.form);
  if (kind === 'plan') return describeValidity(value, { t, formatDate: formatShortDate, today });
  const detail = kind === 'vaccination' ? value.dose : describeAttachments(value.attachments, t);
  return joinLabels(formatDate(value.date), detail);
}

function useBadge(entry, dueDate) {
  const { t } = useTranslation();
  const hasMissingFile = useRecordStore(({ missingFileIds }) =>
    entry.value.attachments.some(({ id }) => missingFileIds.has(id)),
  );
  if (entry.isConflicted)
    return <StatusChip tone="warning" icon={Split} label={t('record.conflict.badge')} />;
  if (dueDate) return <DueChip dueDate={dueDate} />;
  if (hasMissingFile)
    return (
      <StatusChip
        tone="info"
        icon={CloudDownload}
        label={t('record.attachments.downloadPending')}
      />
    );
  return entry.kind === 'plan' && <PlanStatusChip plan={entry} />;
}

/** A row of one of a person's lists. `dueDate` marks a vaccination whose next dose is open. */
export function EntryRow({ entry, dueDate, ...props }) {
  const { openEntry } = useRecordNavigation();
  const photo = entry.value.attachments.find((attachment) => attachment.thumbnail);
  return (
    <ListRow
      isClamped
      leading={
        photo ? (
          <AttachmentThumbnail attachment={photo} width={40} />
        ) : (
          <IconTile {...SECTION_APPEARANCE[getSection(entry)]} />
        )
      }
      title={useEntryTitle(entry)}
      subtitle={useSubtitle(entry)}
      badge={useBadge(entry, dueDate)}
      isBadgeBelow
      onPress={() => openEntry(entry)}
      {...props}
    />
  );
}
