import Split from 'lucide-react-native/icons/split';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listEntries } from '../../domain/record/entries';
import { useAllEntries } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { Notice } from '../Notice';

export function ConflictSummary() {
  const { t } = useTranslation();
  const { openEntry } = useRecordNavigation();
  const entries = useAllEntries();
  const conflictedEntries = useMemo(
    () => listEntries(entries).filter((entry) => entry.isSupported && entry.isConflicted),
    [entries],
  );
  if (conflictedEntries.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={Split}
      title={t('record.conflict.title')}
      message={t('record.conflict.summary', { count: conflictedEntries.length })}
      actions={[
        { label: t('record.conflict.review'), onPress: () => openEntry(conflictedEntries[0]) },
      ]}
    />
  );
}
