import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../components/StatusChip';

export function ConflictChip() {
  const { t } = useTranslation();
  return <StatusChip tone="warning" icon={Split} label={t('record.conflict.badge')} />;
}
