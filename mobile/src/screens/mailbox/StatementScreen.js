import { useTranslation } from 'react-i18next';

import { ReimbursementAmounts } from './ReimbursementAmounts';
import { FooterNote } from '../../components/FooterNote';
import { Column } from '../../components/layout';
import { FileViewer } from '../../components/media/FileViewer';
import { ShareButton } from '../../components/media/ShareButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getStatementYear } from '../../domain/mailbox/statements';
import { useMarkAsRead, useStatement, useStatements } from '../../hooks/mailbox/useStatements';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useServices } from '../../hooks/useServices';

/** The date and amounts above the PDF. A compact layout shortens them to enlarge the viewer. */
function StatementDetails({ statement }) {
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
        <ReimbursementAmounts amounts={statement} formatAmount={formatMoney} fontSize={19} />
      )}
    </Column>
  );
}

export function StatementScreen({ route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const file = useServices().statements.getFile(id);
  const { data: statement } = useStatement(id);
  const markAsRead = useMarkAsRead();
  // Caches the year's list, so that a statement opened from another screen is listed offline.
  useStatements(statement && getStatementYear(statement));

  function handlePdfLoad() {
    if (!statement?.read) markAsRead.mutate(id);
  }

  const shareButton = statement && (
    <ShareButton file={file} baseName={`${t('mailbox.statement')}-${statement.issuedAt}`} />
  );

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={statement?.title ?? t('mailbox.statement')} actions={shareButton} />
      }
    >
      {statement && <StatementDetails statement={statement} />}
      <FileViewer file={file} onPdfLoad={handlePdfLoad} />
    </ScreenFrame>
  );
}
