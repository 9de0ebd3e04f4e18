import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../StatusChip';

export const CHECKUP_APPEARANCES = {
  done: { tone: 'brand', icon: Check },
  due: { tone: 'warning', icon: Clock },
  tolerated: { tone: 'warning', icon: Clock },
  upcoming: { tone: 'neutral' },
  dismissed: { tone: 'neutral' },
  unrecorded: { tone: 'neutral' },
};

export function CheckupChip({ status }) {
  const { t } = useTranslation();
  return <StatusChip {...CHECKUP_APPEARANCES[status]} label={t(`checkups.status.${status}`)} />;
}
