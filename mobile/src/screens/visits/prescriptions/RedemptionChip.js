import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../../components/StatusChip';

export const REDEMPTION_STYLES = {
  open: { icon: Clock, tone: 'warning' },
  pharmacy: { icon: Store, tone: 'info' },
  delivery: { icon: Truck, tone: 'info' },
  redeemed: { icon: Check, tone: 'brand' },
  expired: { icon: Ban, tone: 'neutral' },
};

export function RedemptionChip({ redemption }) {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`visits.redemption.${redemption}.label`)}
      {...REDEMPTION_STYLES[redemption]}
    />
  );
}
