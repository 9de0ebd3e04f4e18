import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../../components/StatusChip';
import { getRedemptionState } from '../../../domain/visits/prescriptions';

export const REDEMPTION_STYLES = {
  open: { icon: Clock, tone: 'warning' },
  pending: { icon: Hourglass, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
  unconfirmed: { icon: CircleAlert, tone: 'neutral' },
  pharmacy: { icon: Store, tone: 'info' },
  delivery: { icon: Truck, tone: 'info' },
  redeemed: { icon: Check, tone: 'brand' },
  expired: { icon: Ban, tone: 'neutral' },
};

export function RedemptionChip({ prescription }) {
  const { t } = useTranslation();
  const state = getRedemptionState(prescription);
  return <StatusChip label={t(`visits.redemption.${state}.label`)} {...REDEMPTION_STYLES[state]} />;
}
