import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { Section } from '../../components/Section';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';

export function PhoneNotificationSection() {
  const { t } = useTranslation();
  const { systemSettings } = useServices().adapters;
  const { permission } = useNotificationPermission();
  return (
    <Section variant="overline" title={t('mailbox.notifications.onPhone')}>
      <NotificationPermissionNotice />
      {permission?.granted && (
        <CardList>
          <ListRow
            icon={BellRing}
            title={t('mailbox.notifications.allowed')}
            subtitle={t('mailbox.notifications.allowedHint')}
            onPress={systemSettings.openAppSettings}
          />
        </CardList>
      )}
    </Section>
  );
}
