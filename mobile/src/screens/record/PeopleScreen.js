import { useNavigation } from '@react-navigation/native';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PersonCard } from './PersonCard';
import { SearchResultRow } from './SearchResultRow';
import { Button } from '../../components/Button';
import { CardListItem } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/ListScreen';
import { Notice } from '../../components/Notice';
import { CheckupNotices } from '../../components/record/CheckupNotices';
import { DeclinableContractLinkOffer } from '../../components/record/ContractLinkOffer';
import { RecordErrorView } from '../../components/record/RecordErrorView';
import { RecordNotices } from '../../components/record/RecordNotices';
import { SearchField } from '../../components/SearchField';
import { ListSkeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { describeName } from '../../domain/record/alternatives';
import { SELF_PERSON_ID } from '../../domain/record/entries';
import { getEntryName, getSectionKind } from '../../domain/record/sections';
import { usePeople, useRecordStatus, useRecordStore } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { useRecordSearch } from '../../hooks/record/useRecordSearch';
import { useRecordViews } from '../../hooks/record/useRecordViews';
import { useServices } from '../../hooks/useServices';
import { joinLabels } from '../../utils/joinLabels';

/** Links to the editors that were open when the app was closed. An invoice has its own link. */
function DraftNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useStore(useServices().recordDrafts.store);
  const peopleById = useRecordStore((state) => state.entries.person);
  return drafts
    .filter(({ isChanged, section }) => isChanged && section !== 'invoice')
    .map(({ id, route, section, values }) => (
      <Notice
        key={id}
        tone="info"
        icon={PencilLine}
        title={t('record.draft.unfinished')}
        message={joinLabels(
          describeName(peopleById.get(values.personId), t),
          t(`record.sections.${section}.one`),
          getEntryName({ kind: getSectionKind(section), value: values }),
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

function EmptyRecordView({ isSearching }) {
  const { t } = useTranslation();
  const { openNewEditor } = useRecordNavigation();
  const { isLoaded, error } = useRecordStatus();
  if (error) return <RecordErrorView />;
  if (!isLoaded) return <ListSkeleton />;
  if (isSearching) {
    return (
      <EmptyView
        icon={Search}
        tone="neutral"
        title={t('record.search.emptyTitle')}
        message={t('record.search.emptyMessage')}
      />
    );
  }
  return (
    <EmptyView
      icon={FolderHeart}
      title={t('record.self.title')}
      message={t('record.self.message')}
      action={{
        label: t('record.self.add'),
        onPress: () => openNewEditor('person', { entryId: SELF_PERSON_ID }),
      }}
    />
  );
}

export function PeopleScreen() {
  const { t } = useTranslation();
  const { RecordPrivacyNotice } = useRecordViews();
  const { openNewEditor } = useRecordNavigation();
  const { isLoaded } = useRecordStatus();
  const people = usePeople();
  const [query, setQuery] = useState('');
  const matches = useRecordSearch(query);
  const hasPeople = isLoaded && people.length > 0;
  const isOverview = hasPeople && !matches;
  const addPersonProps = {
    icon: UserPlus,
    label: t('record.sections.person.add'),
    onPress: () => openNewEditor('person'),
  };

  const renderItem = ({ item, index }) =>
    matches ? (
      <CardListItem isFirst={index === 0} isLast={index === matches.length - 1}>
        <SearchResultRow entry={item} />
      </CardListItem>
    ) : (
      <PersonCard person={item} />
    );

  return (
    <ListScreen
      data={isLoaded ? (matches ?? people) : []}
      renderItem={renderItem}
      listHeader={
        <>
          <TabHeader
            title={t('record.title')}
            action={hasPeople && <IconButton variant="primary" {...addPersonProps} />}
          />
          {hasPeople && (
            <SearchField label={t('record.search.label')} value={query} onChangeText={setQuery} />
          )}
          {isOverview && <RecordNotices />}
          {isOverview && <CheckupNotices />}
          {isOverview && <DraftNotices />}
          {isOverview && <DeclinableContractLinkOffer />}
        </>
      }
      emptyView={<EmptyRecordView isSearching={Boolean(matches)} />}
      listFooter={
        isOverview && (
          <>
            {people.length === 1 && (
              <Button variant="outline" {...addPersonProps} label={t('record.addFamily')} />
            )}
            <RecordPrivacyNotice />
          </>
        )
      }
    />
  );
}
