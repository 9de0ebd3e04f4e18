import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { EmailNotificationSection } from '../../components/mailbox/EmailNotificationSection';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { Section } from '../../components/Section';
import { SettingsScreen } from '../../components/SettingsScreen';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

function PhoneNotificationSection() {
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

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  return (
    <SettingsScreen title={t('mailbox.notifications.title')}>
      <PhoneNotificationSection />
      {isSignedIn && <EmailNotificationSection />}
    </SettingsScreen>
  );
}
