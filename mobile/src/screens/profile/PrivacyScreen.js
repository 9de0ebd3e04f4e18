import Bug from 'lucide-react-native/icons/bug';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SettingsScreen } from '../../components/SettingsScreen';
import { SwitchRow } from '../../components/Switch';
import { Text } from '../../components/Text';
import { usePreference } from '../../hooks/usePreference';

const DATA_CATEGORY_ICONS = { record: FolderHeart, submissions: ReceiptText, visits: Video };

export function PrivacyScreen() {
  const { t } = useTranslation();
  const [isReportingEnabled, setIsReportingEnabled] = usePreference('isCrashReportingEnabled');
  return (
    <SettingsScreen title={t('profile.privacy.title')}>
      <Section variant="overline" title={t('profile.privacy.visibility')}>
        <CardList>
          {Object.entries(DATA_CATEGORY_ICONS).map(([category, icon]) => (
            <ListRow
              key={category}
              icon={icon}
              title={t(`profile.privacy.${category}.title`)}
              subtitle={t(`profile.privacy.${category}.message`)}
            />
          ))}
        </CardList>
      </Section>
      <Section variant="overline" title={t('profile.privacy.improvement')}>
        <CardList>
          <SwitchRow
            icon={Bug}
            tone="info"
            title={t('profile.privacy.crashReports')}
            isOn={isReportingEnabled}
            onChange={setIsReportingEnabled}
          />
        </CardList>
        <Text variant="caption">{t('profile.privacy.crashReportsHint')}</Text>
      </Section>
    </SettingsScreen>
  );
}
