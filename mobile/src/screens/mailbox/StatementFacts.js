import { useTranslation } from 'react-i18next';

import { ReimbursementFigures } from './ReimbursementFigures';
import { FooterNote } from '../../components/FooterNote';
import { Column } from '../../components/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

/** The date and amounts above the PDF. A compact layout shortens them to leave it room. */
export function StatementFacts({ statement }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const isCompact = useIsCompactLayout();
  const { issuedAt, invoicedCents, reimbursedCents } = statement;
  const hasAmounts = invoicedCents !== null;

  return (
    <Column gap={isCompact ? 0 : '$md'} paddingHorizontal="$screen" paddingBottom="$md">
      <FooterNote>{t('mailbox.issuedOn', { date: formatDate(issuedAt) })}</FooterNote>
      {hasAmounts && isCompact && (
        <FooterNote>
          {t('mailbox.reimbursedOfInvoiced', {
            reimbursed: formatMoney(reimbursedCents),
            invoiced: formatMoney(invoicedCents),
          })}
        </FooterNote>
      )}
      {hasAmounts && !isCompact && (
        <ReimbursementFigures amounts={statement} formatAmount={formatMoney} fontSize={19} />
      )}
    </Column>
  );
}
