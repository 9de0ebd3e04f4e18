import { useTranslation } from 'react-i18next';

import { EmailNoticeSection } from './EmailNoticeSection';
import { PhoneNotificationSection } from './PhoneNotificationSection';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession } from '../../hooks/useSession';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  return (
    <Screen header={<ScreenHeader />}>
      <Headline title={t('mailbox.notifications.title')} />
      <PhoneNotificationSection />
      {isSignedIn && <EmailNoticeSection />}
    </Screen>
  );
}
