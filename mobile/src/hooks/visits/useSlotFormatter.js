import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../useCurrentTime';
import { useFormatters } from '../useFormatters';

const KEYS_BY_DAY_OFFSET = ['visits.slot.today', 'visits.slot.tomorrow'];

/** Returns a function that formats a slot, for example as "Tomorrow at 16:30". */
export function useSlotFormatter() {
  const { t } = useTranslation();
  const { formatPattern, formatShortDate, formatTime } = useFormatters();
  const now = useCurrentTime();
  return (slotAt) =>
    t(KEYS_BY_DAY_OFFSET[differenceInCalendarDays(slotAt, now)] ?? 'visits.slot.otherDay', {
      weekday: formatPattern(slotAt, 'EEEE'),
      date: formatShortDate(slotAt),
      time: formatTime(slotAt),
    });
}
