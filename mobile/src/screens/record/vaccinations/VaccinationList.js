import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SeriesRow } from './SeriesRow';
import { Button } from '../../../components/Button';
import { CardList, CardListItem } from '../../../components/Card';
import { EmptyView } from '../../../components/EmptyView';
import { Headline } from '../../../components/Headline';
import { ListRow } from '../../../components/ListRow';
import { ListScreen } from '../../../components/ListScreen';
import { CheckupCard } from '../../../components/record/CheckupCard';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { describeName } from '../../../domain/record/alternatives';
import { listSeriesAlternatives, sortByUrgency } from '../../../domain/record/vaccinations';
import { useCheckups } from '../../../hooks/record/useCheckups';
import { useEntries } from '../../../hooks/record/useRecord';
import { useRecordNavigation } from '../../../hooks/record/useRecordNavigation';
import { useSectionAppearance } from '../../../hooks/record/useRecordViews';
import { AttachmentList } from '../AttachmentList';

function ListHeader({ person }) {
  const { t } = useTranslation();
  const title = t('record.sections.vaccination.title');
  if (useCheckups(person).length === 0) return <Headline title={title} />;
  return (
    <>
      <Headline
        title={t('record.vaccination.checkupsTitle')}
        accent={t('record.vaccination.checkupsAccent')}
      />
      <CheckupCard person={person} />
      <Section title={title} />
    </>
  );
}

function BookletSection({ person }) {
  const { t } = useTranslation();
  const { openNewEditor } = useRecordNavigation();
  const { attachments = [] } = person.value;
  const title = t('record.booklet.title');
  const openEditor = () =>
    openNewEditor('person', { entryId: person.id, personId: person.id, page: 'booklet' });
  if (attachments.length === 0) {
    return (
      <CardList>
        <ListRow
          icon={BookOpen}
          tone="brand"
          title={title}
          subtitle={t('record.booklet.add')}
          onPress={openEditor}
        />
      </CardList>
    );
  }
  return (
    <Section
      title={title}
      accessory={<Button variant="link" label={t('record.booklet.edit')} onPress={openEditor} />}
    >
      <AttachmentList attachments={attachments} title={title} />
    </Section>
  );
}

export function VaccinationList({ person }) {
  const { t } = useTranslation();
  const getSectionAppearance = useSectionAppearance();
  const { openNewEditor } = useRecordNavigation();
  const vaccinations = useEntries('vaccination', person.id);
  const rows = useMemo(() => sortByUrgency(listSeriesAlternatives(vaccinations)), [vaccinations]);
  const addButton = (
    <Button
      icon={Plus}
      label={t('record.sections.vaccination.add')}
      onPress={() => openNewEditor('vaccination', { personId: person.id })}
    />
  );
  return (
    <ListScreen
      header={<ScreenHeader title={describeName(person, t)} />}
      footer={addButton}
      listHeader={<ListHeader person={person} />}
      data={rows}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <SeriesRow alternatives={item.alternatives} />
        </CardListItem>
      )}
      emptyView={
        <EmptyView
          {...getSectionAppearance('vaccination')}
          title={t('record.sections.vaccination.emptyTitle')}
          message={t('record.sections.vaccination.emptyMessage')}
        />
      }
      listFooter={<BookletSection person={person} />}
    />
  );
}
