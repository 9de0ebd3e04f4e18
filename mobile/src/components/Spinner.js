import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useThemeColor } from '../hooks/useThemeColors';

/** `color` is a theme token. */
export function Spinner({ color = '$brand' }) {
  const { t } = useTranslation();
  const colorValue = useThemeColor(color);
  return <ActivityIndicator aria-label={t('common.loading')} color={colorValue} />;
}
