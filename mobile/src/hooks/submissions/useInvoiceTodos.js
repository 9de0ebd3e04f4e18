import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import { useTranslation } from 'react-i18next';

import { useSubmissionRowStore } from './useSubmissionRows';
import {
  getInvoiceTitle,
  getUndisputedValue,
  listDuePayments,
} from '../../domain/invoices/invoices';
import { getShortName } from '../../domain/record/people';
import { listUnsentPages } from '../../domain/submissions/keptInvoices';
import { countPages } from '../../domain/submissions/submissions';
import { getDayDifference } from '../../utils/calendar';
import { joinLabels } from '../../utils/joinLabels';
import { useInvoices } from '../invoices/useInvoices';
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
  const invoices = useInvoices();
  const rows = useSubmissionRowStore((state) => state.rows);

  function buildPaymentTodo(invoice) {
    const { id } = invoice;
    const value = getUndisputedValue(invoice);
    const provider = getInvoiceTitle(value);
    const person = people.find((candidate) => candidate.id === value.personId);
    return {
      id: `payment-${id}`,
      icon: Banknote,
      tone: value.dueDate < today ? 'danger' : 'warning',
      title: provider ? t('invoices.todo.pay', { provider }) : t('invoices.todo.payInvoice'),
      subtitle: joinLabels(
        person && getShortName(person, people, t),
        describeDueDate(value.dueDate, { t, formatters, today }),
      ),
      amountCents: value.amountCents,
      dueDate: value.dueDate,
      onPress: () => navigation.navigate('SubmissionDetail', { invoiceId: id }),
    };
  }

  const buildUnsentPagesTodo = (row) => ({
    id: `unsent-pages-${row.id}`,
    icon: FileExclamationPoint,
    tone: 'warning',
    title: t('invoices.unsentPages.title', { count: countPages(listUnsentPages(row)) }),
    subtitle: joinLabels(getInvoiceTitle(row.invoice), row.reference),
    onPress: () => navigation.navigate('SubmissionDetail', { id: row.id }),
  });

  return [
    ...listDuePayments(invoices, today).map(buildPaymentTodo),
    ...rows.filter((row) => listUnsentPages(row).length > 0).map(buildUnsentPagesTodo),
  ];
}
