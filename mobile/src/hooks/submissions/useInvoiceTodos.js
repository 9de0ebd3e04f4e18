import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import { useTranslation } from 'react-i18next';

import { useOpenItems } from './useOpenItems';
import { getShortName } from '../../domain/record/people';
import { listDuePayments } from '../../domain/submissions/openItems';
import { getDayDifference } from '../../utils/calendar';
import { capitalizeText } from '../../utils/capitalizeText';
import { joinLabels } from '../../utils/joinLabels';
import { usePeople } from '../record/useRecord';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

const WEEK_DAY_COUNT = 7;

function describeDueDate(dueDate, { t, formatters, today }) {
  const dayCount = getDayDifference(dueDate, today);
  if (dayCount < 0) return t('invoices.payment.overdue', { count: -dayCount });
  if (dayCount <= 1)
    return t(dayCount === 0 ? 'invoices.todo.dueToday' : 'invoices.todo.dueTomorrow');
  const date =
    dayCount < WEEK_DAY_COUNT
      ? formatters.formatPattern(dueDate, 'EEEE')
      : formatters.formatShortDate(dueDate);
  return t('invoices.todo.dueOn', { date });
}

/** Home's to-dos for payments that are due soon, and for pages that a sent invoice lacks. */
export function useInvoiceTodos() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useToday();
  const people = usePeople();
  const openItems = useOpenItems();

  function buildPaymentTodo({ id, provider, personId, amountCents, dueDate }) {
    const person = people.find((candidate) => candidate.id === personId);
    return {
      id: `payment-${id}`,
      icon: Banknote,
      tone: dueDate < today ? 'danger' : 'warning',
      title: provider ? t('invoices.todo.pay', { provider }) : t('invoices.todo.payInvoice'),
      subtitle: capitalizeText(
        joinLabels(
          person && getShortName(person, people, t),
          describeDueDate(dueDate, { t, formatters, today }),
        ),
      ),
      amountCents,
      dueDate,
      onPress: () => navigation.navigate('SubmissionDetail', { invoiceId: id }),
    };
  }

  const buildUnsentPagesTodo = ({ id, provider, reference, pageCount }) => ({
    id: `unsent-pages-${id}`,
    icon: FileExclamationPoint,
    tone: 'warning',
    title: t('invoices.unsentPages.title', { count: pageCount }),
    subtitle: joinLabels(provider, reference),
    onPress: () => navigation.navigate('SubmissionDetail', { id }),
  });

  return [
    ...listDuePayments(openItems, today).map(buildPaymentTodo),
    ...openItems.unsentPages.map(buildUnsentPagesTodo),
  ];
}
