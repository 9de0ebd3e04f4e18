import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from './EntryRow';
import { Button } from '../../components/Button';
import { CardListItem } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { Headline } from '../../components/Headline';
import { ListScreen } from '../../components/ListScreen';
import { UnavailableEntryScreen } from '../../components/record/UnavailableEntryScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { describeName } from '../../domain/record/alternatives';
import { useDueDateLists } from '../../hooks/record/useDueDateLists';
import { useLoadedEntry, useSectionEntries } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { useSectionAppearance } from '../../hooks/record/useRecordViews';
import { sortByKey } from '../../utils/sortByKey';

/** Returns `{ id, entry, dueDates }` for each entry. Due vaccinations come first, however old. */
function useRows(section, personId) {
  const entries = useSectionEntries(section, personId);
  const dueDateLists = useDueDateLists(personId);
  return useMemo(() => {
    const rows = entries.map((entry) => ({
      id: entry.id,
      entry,
      dueDates: dueDateLists.map((list) => list.find(({ entryId }) => entryId === entry.id)),
    }));
    const getNextDue = (row) =>
      row.dueDates
        .filter(Boolean)
        .map(({ nextDue }) => nextDue)
        .sort()[0];
    return [
      ...sortByKey(rows.filter(getNextDue), getNextDue),
      ...rows.filter((row) => !getNextDue(row)),
    ];
  }, [entries, dueDateLists]);
}

export function EntryListScreen({ route }) {
  const getSectionAppearance = useSectionAppearance();
  const { t } = useTranslation();
  const { personId, section } = route.params;
  const { openNewEditor } = useRecordNavigation();
  const person = useLoadedEntry('person', personId);
  const rows = useRows(section, personId);
  if (!person) return <UnavailableEntryScreen />;

  const addButtonProps = {
    icon: Plus,
    label: t(`record.sections.${section}.add`),
    onPress: () => openNewEditor(section, { personId }),
  };
  return (
    <ListScreen
      header={<ScreenHeader title={describeName(person, t)} />}
      footer={rows.length > 0 && <Button {...addButtonProps} />}
      listHeader={<Headline title={t(`record.sections.${section}.title`)} />}
      data={rows}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <EntryRow entry={item.entry} dueDates={item.dueDates} />
        </CardListItem>
      )}
      emptyView={
        <EmptyView
          {...getSectionAppearance(section)}
          title={t(`record.sections.${section}.emptyTitle`)}
          message={t(`record.sections.${section}.emptyMessage`)}
          action={addButtonProps}
        />
      }
    />
  );
}
