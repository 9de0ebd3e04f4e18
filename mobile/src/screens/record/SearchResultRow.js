import { useTranslation } from 'react-i18next';

import { PersonAvatar } from './PersonAvatar';
import { SECTION_APPEARANCE } from './sectionAppearance';
import { useEntryTitle } from './useEntryTitle';
import { ListRow } from '../../components/ListRow';
import { getEntryDate, getSection } from '../../domain/record/sections';
import { useEntry } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';

export function SearchResultRow({ entry }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { openEntry } = useRecordNavigation();
  const person = useEntry('person', entry.value.personId);
  const rowProps = { title: useEntryTitle(entry), onPress: () => openEntry(entry) };

  if (entry.kind === 'person') {
    return (
      <ListRow
        isClamped
        {...rowProps}
        leading={<PersonAvatar person={entry} size={40} />}
        subtitle={joinLabels(t(`record.relations.${entry.value.relation}`), entry.value.allergies)}
      />
    );
  }
  const section = getSection(entry);
  const date = getEntryDate(entry);
  return (
    <ListRow
      isClamped
      {...rowProps}
      {...SECTION_APPEARANCE[section]}
      subtitle={joinLabels(
        person?.value.name,
        t(`record.sections.${section}.one`),
        date && formatPattern(date, 'P'),
      )}
    />
  );
}
