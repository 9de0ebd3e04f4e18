import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Mailbox from 'lucide-react-native/icons/mailbox';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FaqEntryList } from './FaqEntryList';
import { SupportNotice } from './SupportNotice';
import { useFaqTopics } from './useFaqTopics';
import { CardList } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { Headline } from '../../components/Headline';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { searchFaqTopics } from '../../domain/help/faq';

const TOPIC_TILES = {
  start: { icon: Mailbox, tone: 'brand' },
  access: { icon: KeyRound, tone: 'info' },
  submissions: { icon: ReceiptText, tone: 'brand' },
  mailbox: { icon: Mail, tone: 'accent' },
  costs: { icon: ChartColumn, tone: 'brand' },
  beihilfe: { icon: Landmark, tone: 'info' },
  sendOrKeep: { icon: Scale, tone: 'warning' },
  record: { icon: FolderHeart, tone: 'brand' },
  reminders: { icon: AlarmClock, tone: 'warning' },
  sync: { icon: RefreshCw, tone: 'info' },
  visits: { icon: Video, tone: 'info' },
  privacy: { icon: ShieldCheck, tone: 'neutral' },
};

function SearchResults({ topics }) {
  const { t } = useTranslation();
  if (topics.length === 0) {
    return (
      <EmptyView
        icon={Search}
        title={t('help.faq.noResults')}
        message={t('help.faq.noResultsHint')}
      />
    );
  }
  return topics.map(({ id, title, entries }) => (
    <Section key={id} variant="overline" title={title}>
      <FaqEntryList entries={entries} />
    </Section>
  ));
}

export function FaqScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const topics = useFaqTopics();

  return (
    <Screen header={<ScreenHeader />}>
      <Headline title={t('help.faq.title')} accent={t('help.faq.titleAccent')} />
      <SearchField label={t('help.faq.search')} value={searchText} onChangeText={setSearchText} />
      {query ? (
        <SearchResults topics={searchFaqTopics(topics, query, t('help.faq.stopWords'))} />
      ) : (
        <CardList>
          {topics.map(({ id, title, summary }) => (
            <ListRow
              key={id}
              {...TOPIC_TILES[id]}
              title={title}
              subtitle={summary}
              onPress={() => navigation.navigate('FaqTopic', { topicId: id })}
            />
          ))}
        </CardList>
      )}
      <SupportNotice />
    </Screen>
  );
}
