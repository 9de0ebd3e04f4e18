import { EntryFrame } from './EntryFrame';
import { FieldCard } from './FieldCard';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

const SINGLE_FILE_WIDTH = 220;

export function DocumentDetail({ entry }) {
  const twoColumnWidth = useIsCompactLayout() ? 134 : 154;
  const hasSingleFile = entry.value.attachments.length === 1;
  return (
    <EntryFrame entry={entry} attachmentWidth={hasSingleFile ? SINGLE_FILE_WIDTH : twoColumnWidth}>
      <FieldCard entry={entry} fieldNames={['date']} />
    </EntryFrame>
  );
}
