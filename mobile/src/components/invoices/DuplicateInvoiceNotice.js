import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { getInvoiceTitle } from '../../domain/invoices/invoices';
import { findDuplicateInvoice } from '../../domain/invoices/suggestions';
import { useInvoices } from '../../hooks/invoices/useInvoices';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';
import { Notice } from '../Notice';
import { ScrollIntoView } from '../ScrollArea';

/** Warns if an invoice other than `invoiceId` seems to be the one that `value` describes. */
export function DuplicateInvoiceNotice({ invoiceId, value, isRevealed = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatShortDate } = useFormatters();
  const duplicate = findDuplicateInvoice(useInvoices(), { invoiceId, value });
  useAnnouncement(duplicate && t('invoices.duplicate.title'));
  if (!duplicate) return null;

  const { amountCents, reference, paidDate } = duplicate.value;
  const notice = (
    <Notice
      role="alert"
      tone="warning"
      icon={Copy}
      title={t('invoices.duplicate.title')}
      message={joinLabels(
        getInvoiceTitle(duplicate.value),
        formatMoney(amountCents),
        reference,
        paidDate && t('invoices.duplicate.paid', { date: formatShortDate(paidDate) }),
      )}
      actions={[
        {
          label: t('invoices.duplicate.open'),
          onPress: () => navigation.push('SubmissionDetail', { invoiceId: duplicate.id }),
        },
      ]}
    />
  );
  return isRevealed ? <ScrollIntoView>{notice}</ScrollIntoView> : notice;
}
