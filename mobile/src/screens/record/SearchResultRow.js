import { useTranslation } from 'react-i18next';

import { PersonAvatar } from './PersonAvatar';
import { ListRow } from '../../components/ListRow';
import { getEntryDate, getSection } from '../../domain/record/sections';
import { useEntry } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { useRowDescription, useSectionAppearance } from '../../hooks/record/useRecordViews';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';

function PersonResultRow({ entry, onPress }) {
  const { t } = useTranslation();
  const { name, relation, allergies } = entry.value;
  return (
    <ListRow
      isClamped
      leading={<PersonAvatar person={entry} size={40} />}
      title={name}
      subtitle={joinLabels(t(`record.relations.${relation}`), allergies)}
      onPress={onPress}
    />
  );
}

function EntryResultRow({ entry, onPress }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const getSectionAppearance = useSectionAppearance();
  const person = useEntry('person', entry.value.personId);
  const { title } = useRowDescription(entry);
  const section = getSection(entry);
  const date = getEntryDate(entry);
  return (
    <ListRow
      isClamped
      {...getSectionAppearance(section)}
      title={title}
      subtitle={joinLabels(
        person?.value.name,
        t(`record.sections.${section}.one`),
        date && formatPattern(date, 'P'),
      )}
      onPress={onPress}
    />
  );
}

export function SearchResultRow({ entry }) {
  const { openEntry } = useRecordNavigation();
  const ResultRow = entry.kind === 'person' ? PersonResultRow : EntryResultRow;
  return <ResultRow entry={entry} onPress={() => openEntry(entry)} />;
}
