import { useTranslation } from 'react-i18next';

import { EmailNoticeSection } from './EmailNoticeSection';
import { PhoneNotificationSection } from './PhoneNotificationSection';
import { useSession } from '../../hooks/useSession';
import { SettingsScreen } from '../profile/SettingsScreen';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  return (
    <SettingsScreen title={t('mailbox.notifications.title')}>
      <PhoneNotificationSection />
      {isSignedIn && <EmailNoticeSection />}
    </SettingsScreen>
  );
}
