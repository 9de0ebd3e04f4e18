import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { Notice } from '../../components/Notice';
import { lacksPostalPayment } from '../../domain/invoices/insurerPayments';
import { listPostalRows } from '../../domain/mailbox/statements';
import { getRowName } from '../../domain/submissions/labels';
import { useSubmissionRows } from '../../hooks/submissions/useSubmissionRows';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';

/** Says that the year's totals lack the statements that went by post, and leads to their invoices. */
export function PostalStatementNotice({ yearTotals: { year, postalCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const postalRows = listPostalRows(useSubmissionRows().countedRows, year);
  const rows = postalRows.filter((row) => row.shares && lacksPostalPayment(row));
  const isComplete = postalRows.length > 0 && rows.length === 0;

  // A statement need not name its submissions, and the user then finds them in the list.
  function chooseInvoice() {
    if (rows.length > 0) setIsSheetOpen(true);
    else navigation.navigate('Submissions', { filter: 'open' });
  }

  return (
    <>
      <Notice
        tone="info"
        icon={Mail}
        title={t('mailbox.postal.title', { count: postalCount })}
        message={
          isComplete
            ? t('mailbox.postal.entered')
            : t('mailbox.postal.message', { count: postalCount })
        }
        actions={isComplete ? [] : [{ label: t('mailbox.postal.enter'), onPress: chooseInvoice }]}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('mailbox.postal.question')}
        actions={rows.map((row) => ({
          title: getRowName(row, t),
          subtitle: joinLabels(
            row.reference,
            t('mailbox.postal.issuedOn', { date: formatShortDate(row.postalStatementOn) }),
          ),
          onPress: () => navigation.navigate('InsurerPayment', { id: row.id }),
        }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
