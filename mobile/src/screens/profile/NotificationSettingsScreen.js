import BellRing from 'lucide-react-native/icons/bell-ring';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { EmailNotificationSection } from '../../components/mailbox/EmailNotificationSection';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { Section } from '../../components/Section';
import { SettingsScreen } from '../../components/SettingsScreen';
import { SwitchRow } from '../../components/Switch';
import { FOLLOW_UP_MINUTES } from '../../domain/reminders/doseNotifications';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

function PhoneNotificationSection() {
  const { t } = useTranslation();
  const { systemSettings } = useServices().adapters;
  const [isFollowUpEnabled, setIsFollowUpEnabled] = usePreference('isFollowUpEnabled');
  const { permission } = useNotificationPermission();
  return (
    <Section variant="overline" title={t('mailbox.notifications.onPhone')}>
      <NotificationPermissionNotice />
      <CardList>
        {permission?.granted && (
          <ListRow
            icon={BellRing}
            title={t('mailbox.notifications.allowed')}
            subtitle={t('mailbox.notifications.allowedHint')}
            onPress={systemSettings.openAppSettings}
          />
        )}
        <SwitchRow
          icon={Repeat}
          title={t('reminders.followUp.title')}
          subtitle={t('reminders.followUp.hint', { minutes: FOLLOW_UP_MINUTES })}
          isOn={isFollowUpEnabled}
          onChange={setIsFollowUpEnabled}
        />
      </CardList>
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
