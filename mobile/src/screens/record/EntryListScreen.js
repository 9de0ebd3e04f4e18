import Plus from 'lucide-react-native/icons/plus';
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
import { SECTION_KINDS } from '../../domain/record/sections';
import { useLoadedEntry, useSectionEntries } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { useRecordViews, useSectionAppearance } from '../../hooks/record/useRecordViews';

function EntryList({ person, section }) {
  const getSectionAppearance = useSectionAppearance();
  const { t } = useTranslation();
  const { openNewEditor } = useRecordNavigation();
  const rows = useSectionEntries(section, person.id);
  const addButtonProps = {
    icon: Plus,
    label: t(`record.sections.${section}.add`),
    onPress: () => openNewEditor(section, { personId: person.id }),
  };
  return (
    <ListScreen
      header={<ScreenHeader title={describeName(person, t)} />}
      footer={rows.length > 0 && <Button {...addButtonProps} />}
      listHeader={<Headline title={t(`record.sections.${section}.title`)} />}
      data={rows}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <EntryRow entry={item} />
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

export function EntryListScreen({ route }) {
  const { personId, section } = route.params;
  const { List = EntryList } = useRecordViews().kinds[SECTION_KINDS[section]];
  const person = useLoadedEntry('person', personId);
  return person ? <List person={person} section={section} /> : <UnavailableEntryScreen />;
}
