import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { DatePickerDialog } from '../../components/form/DatePickerDialog';
import { DuplicateInvoiceNotice } from '../../components/invoices/DuplicateInvoiceNotice';
import { PersonChips } from '../../components/invoices/PersonChips';
import { PrivateLabel } from '../../components/invoices/PrivateLabel';
import { UnsavedDetailsNotice } from '../../components/invoices/UnsavedDetailsNotice';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { StatusChip } from '../../components/StatusChip';
import { SwitchRow } from '../../components/Switch';
import { Text } from '../../components/Text';
import { getInvoiceTitle } from '../../domain/invoices/invoices';
import { useDraftInvoice, useSubmissionDraft } from '../../hooks/submissions/useSubmissionDraft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { toCalendarDate, toLocalDate } from '../../utils/dates';

function PaymentCodeLabel() {
  const { t } = useTranslation();
  const label = t('invoices.details.scanned');
  useAnnouncement(label);
  return (
    <Row paddingVertical="$md">
      <StatusChip tone="brand" icon={QrCode} label={label} />
    </Row>
  );
}

function InvoiceRow({ value }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatShortDate } = useFormatters();
  const { amountCents, invoiceDate, reference } = value;
  const title = getInvoiceTitle(value);
  const subtitle = invoiceDate
    ? t('invoices.details.invoiceOf', { date: formatShortDate(invoiceDate) })
    : reference;
  return (
    <ListRow
      isClamped
      title={
        title ?? t(amountCents === null ? 'invoices.details.empty' : 'invoices.fields.amountCents')
      }
      subtitle={subtitle}
      badge={amountCents !== null && <Text variant="figure">{formatMoney(amountCents)}</Text>}
      onPress={() => navigation.navigate('SubmitDetails')}
    />
  );
}

function DueDateRow({ value: { dueDate, invoiceDate }, onChange }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const notificationRequest = useNotificationPermission().request;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('invoices.fields.dueDate');

  function confirmDate(date) {
    onChange({ dueDate: toCalendarDate(date) });
    notificationRequest.mutate();
  }

  return (
    <>
      <ListRow
        title={label}
        badge={
          <Text color={dueDate ? '$text' : '$textMuted'}>
            {dueDate ? formatShortDate(dueDate) : t('common.chooseDate')}
          </Text>
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerDialog
          mode="date"
          title={label}
          initialDate={toLocalDate(dueDate ?? today, '12:00')}
          minimumDate={invoiceDate ? toLocalDate(invoiceDate) : undefined}
          onConfirm={confirmDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** The date decides the year of a tax return, so it is shown. A pharmacy is paid on its receipt's. */
function PaidRow({ value: { paidDate, invoiceDate }, onChange }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const isReceipt = useSubmissionDraft().type === 'prescription';
  const defaultDate = (isReceipt && invoiceDate) || today;
  return (
    <SwitchRow
      title={t('invoices.details.alreadyPaid')}
      subtitle={paidDate && t('invoices.payment.paidOn', { date: formatShortDate(paidDate) })}
      isOn={paidDate !== null}
      onChange={(isOn) => onChange({ paidDate: isOn ? defaultDate : null })}
    />
  );
}

/** The draft's private details on the review screen. */
export function DraftDetails() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submissionDraft } = useServices();
  const { invoiceId, value, unsavedInput, isScanned, hasDifferentCodes } = useDraftInvoice();
  const { mutate: setDetails } = useMutationWithErrorToast(submissionDraft.setDetails);
  return (
    <>
      <DuplicateInvoiceNotice invoiceId={invoiceId} value={value} isRevealed />
      <UnsavedDetailsNotice
        input={unsavedInput}
        onContinue={() => navigation.navigate('SubmitDetails')}
      />
      {hasDifferentCodes && (
        <Notice tone="warning" icon={QrCode} message={t('invoices.details.differentCodes')} />
      )}
      <Section
        title={t('invoices.details.title')}
        accessory={<PrivateLabel>{t('invoices.details.optional')}</PrivateLabel>}
      >
        <PersonChips personId={value.personId} onChange={(personId) => setDetails({ personId })} />
        <CardList>
          {isScanned && <PaymentCodeLabel />}
          <InvoiceRow value={value} />
          <DueDateRow value={value} onChange={setDetails} />
          <PaidRow value={value} onChange={setDetails} />
        </CardList>
      </Section>
    </>
  );
}
