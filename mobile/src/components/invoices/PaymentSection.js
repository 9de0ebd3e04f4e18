import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { formatIban } from '../../domain/invoices/iban';
import { getUndisputedValue, isPaymentDueSoon } from '../../domain/invoices/invoices';
import {
  describeAlternatives,
  listPossibleValues,
  stackAlternatives,
} from '../../domain/record/alternatives';
import { usePaymentMark } from '../../hooks/invoices/usePaymentMark';
import { showToast } from '../../hooks/toasts';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useToday } from '../../hooks/useToday';
import { getDayDifference } from '../../utils/calendar';
import { Button } from '../Button';
import { CardList } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../layout';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { StatusChip } from '../StatusChip';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TRANSFER_FIELD_NAMES = ['payee', 'iban', 'amountCents', 'reference'];
const LABEL_WIDTH = 72;

function TransferValue({ label, text, icon }) {
  const isCompact = useIsCompactLayout();
  return (
    <Row gap="$sm" minHeight={46} paddingVertical="$sm">
      <Column flex={1} columnGap="$xs" flexDirection={isCompact ? 'column' : 'row'}>
        <Text variant="caption" minWidth={LABEL_WIDTH} flexShrink={0}>
          {label}
        </Text>
        <Text variant="captionStrong" flexShrink={1}>
          {text}
        </Text>
      </Column>
      {icon && <Icon icon={icon} color="$textMuted" size={17} />}
    </Row>
  );
}

/** A value that the phones dispute is shown with its alternatives, and cannot be copied. */
function TransferRow({ invoice, name }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const formatValue = { iban: formatIban, amountCents: formatAmount }[name] ?? String;
  const label = t(`invoices.payment.labels.${name}`);
  const texts = listPossibleValues(invoice).map((value) =>
    value[name] === null ? null : formatValue(value[name]),
  );
  const [text] = texts;
  const copy = useMutationWithErrorToast(
    () => setStringAsync(name === 'iban' ? invoice.value.iban : text),
    { onSuccess: () => showToast({ title: t('invoices.payment.copied', { label }) }) },
  );
  if (new Set(texts).size > 1) {
    return <TransferValue label={label} text={stackAlternatives(texts, t)} />;
  }
  return (
    <Touchable label={t('invoices.payment.copy', { label, text })} onPress={copy.mutate}>
      <TransferValue label={label} text={text} icon={Copy} />
    </Touchable>
  );
}

function DueChip({ value }) {
  const { t } = useTranslation();
  const today = useToday();
  const dayCount = getDayDifference(value.dueDate, today);
  if (dayCount < 0) {
    const label = t('invoices.payment.overdue', { count: -dayCount });
    return <StatusChip icon={Clock} tone="danger" label={label} />;
  }
  return (
    <StatusChip
      icon={Clock}
      tone={isPaymentDueSoon(value, today) ? 'warning' : 'neutral'}
      label={t(dayCount === 0 ? 'invoices.payment.dueToday' : 'invoices.payment.dueIn', {
        count: dayCount,
      })}
    />
  );
}

export function MarkPaidButton({ invoiceId, variant }) {
  const { t } = useTranslation();
  const mark = usePaymentMark(invoiceId);
  return (
    <Button
      variant={variant}
      icon={Check}
      label={t('invoices.payment.markPaid')}
      isBusy={mark.isPending}
      onPress={() => mark.mutate(true)}
    />
  );
}

function PaidCard({ invoice: { id, value } }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const mark = usePaymentMark(id);
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const date = formatShortDate(value.paidDate);

  // Marking it again sets today's date, so an earlier one would be lost.
  async function undoPayment() {
    const isConfirmed =
      value.paidDate === today ||
      (await requestConfirmation({
        title: t('invoices.payment.undoQuestion'),
        message: t('invoices.payment.undoMessage', { date }),
        confirmLabel: t('invoices.payment.undoConfirm'),
        variant: 'primary',
      }));
    if (isConfirmed) mark.mutate(false);
  }

  return (
    <CardList>
      <ListRow
        icon={Check}
        title={t('invoices.payment.paidOn', { date })}
        badge={
          <Button
            variant="link"
            label={t('invoices.payment.undo')}
            isBusy={mark.isPending}
            onPress={undoPayment}
          />
        }
      />
    </CardList>
  );
}

/** What to transfer for the entry `invoice`, or when it was paid. `children` follow the transfer. */
export function PaymentSection({ invoice, isToPay, children }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const value = getUndisputedValue(invoice);
  if (value.paidDate) return <PaidCard invoice={invoice} />;
  if (!isToPay) return null;

  const date = describeAlternatives(
    invoice,
    ({ dueDate }) => dueDate && formatShortDate(dueDate),
    t,
  );
  const names = TRANSFER_FIELD_NAMES.filter((name) =>
    listPossibleValues(invoice).some((possibleValue) => possibleValue[name] !== null),
  );
  return (
    <Section
      title={date ? t('invoices.payment.payBy', { date }) : t('invoices.payment.toPay')}
      accessory={value.dueDate && <DueChip value={value} />}
    >
      {names.length > 0 && (
        <CardList>
          {names.map((name) => (
            <TransferRow key={name} invoice={invoice} name={name} />
          ))}
        </CardList>
      )}
      {children}
    </Section>
  );
}
