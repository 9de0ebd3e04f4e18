import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hospital from 'lucide-react-native/icons/hospital';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { usePatientLabel } from './usePatientLabel';
import { useCurrentVisits } from './useVisits';
import { canBookVisits } from '../../domain/record/patients';
import { getVisitTime } from '../../domain/visits/visits';
import { joinLabels } from '../../utils/joinLabels';
import { sortByKey } from '../../utils/sortByKey';
import { useFormatters } from '../useFormatters';
import { useSession } from '../useSession';

// Home may have room for only one row.
const STATUS_ORDER = ['referredInPerson', 'cancelled', 'completed'];
const STYLES_BY_STATUS = {
  cancelled: { icon: CalendarX, tone: 'warning' },
  referredInPerson: { icon: Hospital, tone: 'warning' },
  completed: { icon: Stethoscope, tone: 'info' },
};

/** Returns a row for each visit that ended without the user having seen how. */
export function useVisitTodos() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const getPatientLabel = usePatientLabel();
  const visits = useCurrentVisits().data?.items ?? [];
  const canBook = canBookVisits(useSession().account, new Date());

  const unreadVisits = visits.filter(({ isOutcomeUnread }) => isOutcomeUnread);
  return sortByKey(unreadVisits, ({ status }) => STATUS_ORDER.indexOf(status)).map((visit) => {
    const { id, status, cancellationReason, patient } = visit;
    const keyPrefix = cancellationReason
      ? `visits.cancelled.${cancellationReason}`
      : `visits.outcome.${status}`;
    const nextStepKey =
      cancellationReason && !canBook ? 'visits.cancelled.seeWhy' : `${keyPrefix}.nextStep`;
    return {
      id,
      ...STYLES_BY_STATUS[status],
      isUrgent: true,
      title: t(`${keyPrefix}.title`),
      subtitle: joinLabels(
        getPatientLabel(patient),
        t(nextStepKey),
        formatDateTime(getVisitTime(visit)),
      ),
      onPress: () => navigation.navigate('Visit', { id }),
    };
  });
}
