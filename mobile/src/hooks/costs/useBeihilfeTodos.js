import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { listDueClaims } from '../../domain/submissions/openItems';
import { sumBy } from '../../utils/sumBy';
import { useOpenItems } from '../submissions/useOpenItems';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

/** Home's one to-do for all invoices whose Beihilfe deadline is near. */
export function useBeihilfeTodos() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const claims = listDueClaims(useOpenItems(), useToday());
  if (claims.length === 0) return [];

  const [{ provider, type, deadline }] = claims;
  const name = provider ?? t(`submissions.types.${type}`);
  return [
    {
      id: 'beihilfe-deadline',
      icon: CalendarClock,
      tone: 'warning',
      title: t('beihilfe.deadline.todo', { count: claims.length, name }),
      subtitle: t('beihilfe.deadline.todoDate', { date: formatShortDate(deadline) }),
      amountCents: sumBy(claims, ({ expectedCents }) => expectedCents) || null,
      dueDate: deadline,
      onPress: () => navigation.navigate('Beihilfe'),
    },
  ];
}
