import Building from 'lucide-react-native/icons/building';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useExternalLink } from './useExternalLink';
import { CardList } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SettingsScreen } from '../../components/SettingsScreen';
import { useServices } from '../../hooks/useServices';

export function LegalScreen({ navigation }) {
  const { t } = useTranslation();
  const { privacyPolicyUrl, imprintUrl } = useServices().adapters.config;
  const { openLink, copyNotice } = useExternalLink();
  const pages = [
    { name: 'privacyPolicy', icon: ShieldCheck, url: privacyPolicyUrl },
    { name: 'imprint', icon: Building, url: imprintUrl },
  ];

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
            onPress={() => openLink(url, url)}
          />
        ))}
        <ListRow
          icon={ScrollText}
          tone="neutral"
          title={t('profile.legal.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </CardList>
      {copyNotice}
    </SettingsScreen>
  );
}
