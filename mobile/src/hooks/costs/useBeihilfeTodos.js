import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listUrgentClaims, sumExpectedBeihilfe } from '../../domain/costs/beihilfe';
import { getRowName } from '../../domain/submissions/labels';
import { useSubmissionRows } from '../submissions/useSubmissionRows';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

/** Home's one to-do for all invoices whose Beihilfe deadline is near. */
export function useBeihilfeTodos() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const { countedRows, isLoaded } = useSubmissionRows();
  const today = useToday();
  const rows = useMemo(() => listUrgentClaims(countedRows, today), [countedRows, today]);
  if (!isLoaded || rows.length === 0) return [];

  const { deadline } = rows[0].shares.beihilfe;
  return [
    {
      id: 'beihilfe-deadline',
      icon: CalendarClock,
      tone: 'warning',
      title: t('beihilfe.deadline.todo', { count: rows.length, name: getRowName(rows[0], t) }),
      subtitle: t('beihilfe.deadline.todoDate', { date: formatShortDate(deadline) }),
      amountCents: sumExpectedBeihilfe(rows) || null,
      dueDate: deadline,
      onPress: () => navigation.navigate('Beihilfe'),
    },
  ];
}
