import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '../hooks/useThemeColors';

/** `color` is a theme token. */
export function Spinner({ color = '$brand' }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color.slice(1)]} />;
}
