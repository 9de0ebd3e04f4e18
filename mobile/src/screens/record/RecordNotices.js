import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Split from 'lucide-react-native/icons/split';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRecordNavigation } from './useRecordNavigation';
import { Notice } from '../../components/Notice';
import { useRecordStore } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import { joinLabels } from '../../utils/joinLabels';
import { listEntries } from '../../utils/record/entries';
import { getEntryName, LISTED_KINDS } from '../../utils/record/sections';

const EDITABLE_KINDS = ['person', ...LISTED_KINDS, 'reminder'];

export function ConflictSummary() {
  const { t } = useTranslation();
  const { openEntry } = useRecordNavigation();
  const entries = useRecordStore((state) => state.entries);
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

/** Leads back to the editors that were open when the app was closed. */
export function DraftNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useStore(useServices().recordDrafts.store);
  const peopleById = useRecordStore((state) => state.entries.person);
  return drafts
    .filter((draft) => draft.isChanged)
    .map(({ id, route, section, values }) => (
      <Notice
        key={id}
        tone="info"
        icon={PencilLine}
        title={t('record.draft.unfinished')}
        message={joinLabels(
          peopleById.get(values.personId)?.value.name,
          t(`record.sections.${section}.one`),
          getEntryName({ value: values }),
        )}
        actions={[
          {
            label: t('common.continue'),
            onPress: () => navigation.navigate(route.name, route.params),
          },
        ]}
      />
    ));
}
