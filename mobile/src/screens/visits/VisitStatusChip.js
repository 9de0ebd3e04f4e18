import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../components/StatusChip';

const CHIP_PROPS = {
  requested: { icon: CalendarCheck, tone: 'info' },
  completed: { icon: Check, tone: 'brand' },
  referredInPerson: { icon: MapPin, tone: 'warning' },
  cancelled: { icon: X, tone: 'neutral' },
};

/** For a scheduled or a final visit. An active visit shows no chip. */
export function VisitStatusChip({ status }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`visits.status.${status}`)} {...CHIP_PROPS[status]} />;
}
