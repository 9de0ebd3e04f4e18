import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';

export function NotificationSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Bell}
      tone="info"
      title={t('mailbox.notifications.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
