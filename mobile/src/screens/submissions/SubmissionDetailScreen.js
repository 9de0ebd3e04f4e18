import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteInvoiceButton, KeptInvoiceActions, SendKeptButton } from './KeptInvoiceActions';
import { SharesCard } from './SharesCard';
import { SubmissionActions, hasSubmissionActions } from './SubmissionActions';
import { SubmissionHistory } from './SubmissionHistory';
import { CoverPage, PageShareButton, PagesSection } from './SubmissionPages';
import { SubmissionStatusChip } from './SubmissionStatusChip';
import { SubmissionStatusNotices } from './SubmissionStatusNotices';
import { UnsentPagesNotice } from './UnsentPagesNotice';
import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyView } from '../../components/EmptyView';
import { Headline } from '../../components/Headline';
import { IconButton } from '../../components/IconButton';
import { DuplicateInvoiceNotice } from '../../components/invoices/DuplicateInvoiceNotice';
import { InvoiceDetailsSection } from '../../components/invoices/InvoiceDetailsSection';
import { MarkPaidButton, PaymentSection } from '../../components/invoices/PaymentSection';
import { Column, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/PendingScreen';
import { ConflictNotice } from '../../components/record/ConflictNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { getInvoiceTitle } from '../../domain/invoices/invoices';
import { describeAlternatives } from '../../domain/record/alternatives';
import { canHaveDetails } from '../../domain/submissions/drafts';
import { useInvoice } from '../../hooks/invoices/useInvoices';
import { useShortPersonName } from '../../hooks/record/useRecord';
import { useSubmissionRows } from '../../hooks/submissions/useSubmissionRows';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';

const LONG_TITLE_LENGTH = 24;

function SubmissionHeadline({ row, invoice }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const personName = useShortPersonName(invoice?.value.personId);
  const describe = (getText) => (invoice ? describeAlternatives(invoice, getText, t) : '');
  const formatKnownAmount = ({ amountCents }) =>
    amountCents === null ? null : formatMoney(amountCents);
  const typeLabel = t(`submissions.types.${row.type}`);
  const provider = describe(getInvoiceTitle);
  const amount = describe(formatKnownAmount) || formatKnownAmount(row);
  return (
    <Row alignItems="flex-start" gap="$md">
      <Column flex={1} gap={6}>
        <Headline
          overline={joinLabels(
            personName,
            provider && row.type !== 'invoice' && typeLabel,
            row.reference ?? t('submissions.notSent'),
          )}
          title={provider || typeLabel}
          variant={provider.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        />
        <Row flexWrap="wrap" columnGap="$md" rowGap="$xs">
          {amount ? <Text variant="heading">{amount}</Text> : null}
          <SubmissionStatusChip row={row} />
        </Row>
      </Column>
      <CoverPage row={row} />
    </Row>
  );
}

function StatusNotices({ row }) {
  const { t } = useTranslation();
  if (row.status === 'draft') {
    return <Notice tone="neutral" icon={Archive} message={t('invoices.kept.notice')} />;
  }
  if (!row.isOnOtherPhone) return <SubmissionStatusNotices row={row} />;
  return (
    <Notice
      tone="info"
      icon={Smartphone}
      title={t('invoices.otherPhone.title')}
      message={t('invoices.otherPhone.message')}
    />
  );
}

/** Sending comes before paying, whose button then moves to the payment's section. */
function getSendingActions(row) {
  if (row.status === 'draft') return <SendKeptButton row={row} />;
  return hasSubmissionActions(row) ? <SubmissionActions row={row} /> : null;
}

function SubmissionDetail({ row, onRefresh, onEdit }) {
  const { t } = useTranslation();
  const invoice = useInvoice(row.invoiceId);
  const hasDetails = canHaveDetails(row.type);
  const sendingActions = getSendingActions(row);
  const headerActions = (
    <>
      <PageShareButton row={row} />
      {hasDetails && (
        <IconButton icon={Pencil} label={t('invoices.details.edit')} onPress={onEdit} />
      )}
    </>
  );
  return (
    <Screen
      header={<ScreenHeader actions={headerActions} />}
      footer={sendingActions ?? (row.isToPay && <MarkPaidButton invoiceId={row.invoiceId} />)}
      onRefresh={onRefresh}
    >
      <SubmissionHeadline row={row} invoice={invoice} />
      <StatusNotices row={row} />
      <UnsentPagesNotice row={row} />
      <ConflictNotice entry={invoice} />
      {(row.isToPay || row.status === 'draft') && (
        <DuplicateInvoiceNotice invoiceId={row.invoiceId} value={row.invoice} />
      )}
      {invoice && row.isCounted && (
        <PaymentSection invoice={invoice} isToPay={row.isToPay}>
          {sendingActions && <MarkPaidButton invoiceId={row.invoiceId} variant="outline" />}
        </PaymentSection>
      )}
      <SharesCard row={row} />
      {hasDetails && (
        <InvoiceDetailsSection
          invoiceId={row.invoiceId}
          invoice={invoice}
          isToPay={row.isToPay}
          onEdit={onEdit}
        />
      )}
      <PagesSection row={row} />
      {row.note ? (
        <CardList>
          <DetailRow label={t('invoices.fields.note')} value={row.note} />
        </CardList>
      ) : null}
      {row.status === 'draft' && <KeptInvoiceActions row={row} />}
      {row.isOnOtherPhone && (
        <DeleteInvoiceButton row={row} message={t('invoices.otherPhone.deleteMessage')} />
      )}
      {row.status !== 'draft' && !row.isOnOtherPhone && <SubmissionHistory row={row} />}
    </Screen>
  );
}

/** A link can be newer than the index, so the screen refreshes that before it gives up. */
function MissingSubmissionScreen({ id }) {
  const { t } = useTranslation();
  const { isLoaded, query, refresh } = useSubmissionRows(id);
  const [isRefreshed, setIsRefreshed] = useState(false);
  useEffect(() => {
    refresh().then(() => setIsRefreshed(true));
  }, [refresh]);
  if (!isLoaded || !isRefreshed || query.isError) return <PendingScreen query={query} />;
  return (
    <Screen header={<ScreenHeader />} onRefresh={refresh}>
      <EmptyView
        icon={Trash}
        tone="neutral"
        title={t('invoices.missing.title')}
        message={t('invoices.missing.message')}
      />
    </Screen>
  );
}

/** The route has a submission's `id`, or an `invoiceId` for the latest submission of that invoice. */
export function SubmissionDetailScreen({ navigation, route }) {
  const { id, invoiceId } = route.params;
  const { countedRows, rowsById, refresh } = useSubmissionRows(id);
  const row = id ? rowsById.get(id) : countedRows.find((other) => other.invoiceId === invoiceId);
  if (!row) return <MissingSubmissionScreen id={id} />;
  const openEditor = () => navigation.navigate('InvoiceEditor', { invoiceId: row.invoiceId });
  return <SubmissionDetail row={row} onRefresh={refresh} onEdit={openEditor} />;
}
