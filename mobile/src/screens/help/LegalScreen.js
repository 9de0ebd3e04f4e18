import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import Building from 'lucide-react-native/icons/building';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SettingsScreen } from '../../components/SettingsScreen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';

export function LegalScreen({ navigation }) {
  const { t } = useTranslation();
  const { privacyPolicyUrl, imprintUrl } = useServices().adapters.config;
  const [copyMessage, setCopyMessage] = useState(null);
  useAnnouncement(copyMessage);
  const pages = [
    { name: 'privacyPolicy', icon: ShieldCheck, url: privacyPolicyUrl },
    { name: 'imprint', icon: Building, url: imprintUrl },
  ];

  // openURL rejects on a phone whose browser is disabled.
  async function openPage(url) {
    try {
      await openURL(url);
    } catch {
      await setStringAsync(url);
      setCopyMessage(t('profile.legal.copied', { url }));
    }
  }

  return (
    <SettingsScreen title={t('profile.legal.title')}>
      <CardList>
        {pages.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            tone="neutral"
            title={t(`profile.legal.${name}`)}
            trailing={<Icon icon={ExternalLink} color="$textMuted" size={18} />}
            onPress={() => openPage(url)}
          />
        ))}
        <ListRow
          icon={ScrollText}
          tone="neutral"
          title={t('profile.legal.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </CardList>
      {copyMessage ? <Notice tone="info" icon={Copy} message={copyMessage} /> : null}
    </SettingsScreen>
  );
}
