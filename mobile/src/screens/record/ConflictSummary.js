import Split from 'lucide-react-native/icons/split';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordNavigation } from './useRecordNavigation';
import { Notice } from '../../components/Notice';
import { useAllEntries } from '../../hooks/useRecord';
import { listEntries } from '../../utils/record/entries';
import { LISTED_KINDS } from '../../utils/record/sections';

const EDITABLE_KINDS = ['person', ...LISTED_KINDS, 'reminder'];

export function ConflictSummary() {
  const { t } = useTranslation();
  const { openEntry } = useRecordNavigation();
  const entries = useAllEntries();
  const conflictedEntries = useMemo(
    () => listEntries(entries, EDITABLE_KINDS).filter((entry) => entry.isConflicted),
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
