import { useTranslation } from 'react-i18next';

import { FaqEntryList } from './FaqEntryList';
import { SupportNotice } from './SupportNotice';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { listFaqTopics } from '../../domain/help/faq';

export function FaqTopicScreen({ route }) {
  const { t } = useTranslation();
  const topic = listFaqTopics(t).find(({ id }) => id === route.params.topicId);
  return (
    <Screen header={<ScreenHeader />}>
      <Headline overline={t('help.faq.link')} title={topic.title} />
      <FaqEntryList entries={topic.entries} />
      <SupportNotice />
    </Screen>
  );
}
