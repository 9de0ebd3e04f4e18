import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { PersonAvatar } from '../../components/record/PersonAvatar';
import { describeAlternatives, describeName } from '../../domain/record/alternatives';
import { getEntryDate, getSection } from '../../domain/record/sections';
import { usePersonName } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { useEntryAppearance, useRowDescription } from '../../hooks/record/useRecordViews';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';

function PersonResultRow({ entry, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      isClamped={!entry.isConflicted}
      leading={<PersonAvatar person={entry} size={40} />}
      title={describeName(entry, t)}
      subtitle={joinLabels(
        describeAlternatives(entry, ({ relation }) => t(`record.relations.${relation}`), t),
        describeAlternatives(entry, ({ allergies }) => allergies, t),
      )}
      onPress={onPress}
    />
  );
}

function CheckupResultRow({ entry: { value }, onPress }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const personName = usePersonName(value.personId);
  return (
    <ListRow
      isClamped
      icon={Stethoscope}
      tone="info"
      title={t('checkups.name', { name: value.name })}
      subtitle={joinLabels(
        personName,
        t('checkups.status.done'),
        value.date && formatPattern(value.date, 'P'),
      )}
      onPress={onPress}
    />
  );
}

function EntryResultRow({ entry, onPress }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const appearance = useEntryAppearance(entry);
  const personName = usePersonName(entry.value.personId);
  const { title, note } = useRowDescription(entry);
  const section = getSection(entry);
  function describeDate(value) {
    const date = getEntryDate({ ...entry, value });
    return date && formatPattern(date, 'P');
  }
  return (
    <ListRow
      isClamped={!entry.isConflicted}
      {...appearance}
      title={title}
      note={note}
      subtitle={joinLabels(
        personName,
        t(`record.sections.${section}.one`),
        describeAlternatives(entry, describeDate, t),
      )}
      onPress={onPress}
    />
  );
}

const RESULT_ROWS = { person: PersonResultRow, checkup: CheckupResultRow };

export function SearchResultRow({ entry }) {
  const { openEntry } = useRecordNavigation();
  const ResultRow = RESULT_ROWS[entry.kind] ?? EntryResultRow;
  return <ResultRow entry={entry} onPress={() => openEntry(entry)} />;
}
