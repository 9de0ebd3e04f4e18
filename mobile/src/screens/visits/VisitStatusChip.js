import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../components/StatusChip';
import { getStatusName } from '../../domain/visits/visits';

const CHIP_PROPS = {
  requested: { icon: CalendarCheck, tone: 'info' },
  completed: { icon: Check, tone: 'brand' },
  referredInPerson: { icon: MapPin, tone: 'warning' },
  cancelled: { icon: X, tone: 'neutral' },
  notBooked: { icon: X, tone: 'neutral' },
  noSummary: { icon: FileX, tone: 'neutral' },
};

/** For a scheduled or a final visit. An active visit shows no chip. */
export function VisitStatusChip({ visit }) {
  const { t } = useTranslation();
  const name = getStatusName(visit);
  return <StatusChip label={t(`visits.status.${name}`)} {...CHIP_PROPS[name]} />;
}
