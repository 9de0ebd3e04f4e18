import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { DateColumn } from '../../components/DateColumn';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { describeAttachments } from '../../domain/record/fieldTexts';
import { getSection, listRecentlyAdded } from '../../domain/record/sections';
import { usePersonEntries } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { useRowDescription } from '../../hooks/record/useRecordViews';
import { joinLabels } from '../../utils/joinLabels';

const RECENT_ENTRY_COUNT = 3;

function RecentEntryRow({ entry }) {
  const { t } = useTranslation();
  const { openEntry } = useRecordNavigation();
  return (
    <ListRow
      isClamped={!entry.isConflicted}
      leading={<DateColumn date={entry.versions[0].createdAt} />}
      title={useRowDescription(entry).title}
      subtitle={joinLabels(
        t(`record.sections.${getSection(entry)}.one`),
        describeAttachments(entry.value.attachments, t),
      )}
      onPress={() => openEntry(entry)}
    />
  );
}

export function RecentEntries({ personId }) {
  const { t } = useTranslation();
  const entries = usePersonEntries(personId);
  const recentEntries = useMemo(() => listRecentlyAdded(entries, RECENT_ENTRY_COUNT), [entries]);
  if (recentEntries.length === 0) return null;
  return (
    <Section title={t('record.recentlyAdded')}>
      <CardList>
        {recentEntries.map((entry) => (
          <RecentEntryRow key={entry.id} entry={entry} />
        ))}
      </CardList>
    </Section>
  );
}
