import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';

/** Names the support contacts on a screen from which Help cannot be opened. */
export function SupportHint() {
  const { t } = useTranslation();
  const { supportPhone, supportEmail } = useServices().adapters.config;
  return (
    <Text variant="caption" textAlign="center" userSelect="text">
      {t('common.supportHint', { supportPhone, supportEmail })}
    </Text>
  );
}
