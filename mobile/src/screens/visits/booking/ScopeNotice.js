import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { EmergencyNumbers } from '../EmergencyNumbers';

export function ScopeNotice() {
  const { t } = useTranslation();
  return (
    <Column gap={10}>
      <Row alignItems="flex-start" gap={10}>
        <Icon icon={Info} color="$textMuted" size={18} />
        <Text variant="caption" flex={1}>
          {t('visits.time.scope')}
        </Text>
      </Row>
      <EmergencyNumbers />
    </Column>
  );
}
