import FolderHeart from 'lucide-react-native/icons/folder-heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mailbox from 'lucide-react-native/icons/mailbox';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';

const TOPIC_ICONS = { record: FolderHeart, statements: Mailbox, registration: KeyRound };

export function AccountDeletedScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label={t('common.continue')} onPress={() => navigation.goBack()} />}
    >
      <TranslatedHeadline textKey="profile.accountDeleted" />
      <CardList>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`profile.accountDeleted.${topic}.title`)}
            subtitle={t(`profile.accountDeleted.${topic}.message`)}
          />
        ))}
      </CardList>
    </Screen>
  );
}
