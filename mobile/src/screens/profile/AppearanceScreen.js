import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { RadioRow } from '../../components/RadioRow';
import { Section } from '../../components/Section';
import { SettingsScreen } from '../../components/SettingsScreen';
import { usePreference } from '../../hooks/usePreference';

const LANGUAGE_OPTIONS = [{ value: 'system' }, { value: 'en' }, { value: 'de' }];
const THEME_OPTIONS = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
];

function PreferenceSection({ name, options }) {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = usePreference(name);
  const title = t(`profile.appearance.${name}.title`);
  return (
    <Section variant="overline" title={title}>
      <CardList role="radiogroup" aria-label={title}>
        {options.map(({ value, icon }) => (
          <RadioRow
            key={value}
            icon={icon}
            tone="info"
            title={t(`profile.appearance.${name}.${value}`)}
            isSelected={value === selectedValue}
            onPress={() => setSelectedValue(value)}
          />
        ))}
      </CardList>
    </Section>
  );
}

export function AppearanceScreen() {
  const { t } = useTranslation();
  return (
    <SettingsScreen title={t('profile.appearance.title')}>
      <PreferenceSection name="language" options={LANGUAGE_OPTIONS} />
      <PreferenceSection name="theme" options={THEME_OPTIONS} />
    </SettingsScreen>
  );
}
