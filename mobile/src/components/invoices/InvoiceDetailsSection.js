import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { PrivateLabel } from './PrivateLabel';
import { UnsavedDetailsNotice } from './UnsavedDetailsNotice';
import { formatIban } from '../../domain/invoices/iban';
import { describeAlternatives } from '../../domain/record/alternatives';
import { useUnsavedInvoiceInput } from '../../hooks/invoices/useUnsavedInvoiceInput';
import { useFormatters } from '../../hooks/useFormatters';
import { CardList } from '../Card';
import { DetailRow } from '../DetailRow';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

/** The details of the entry `invoice` that the headline and the payment do not show. */
export function InvoiceDetailsSection({ invoiceId, invoice, isToPay, onEdit }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const unsavedInput = useUnsavedInvoiceInput(invoiceId);

  function listRows() {
    const transferFormats = {
      dueDate: formatDate,
      payee: String,
      iban: formatIban,
      reference: String,
    };
    const formats = {
      invoiceDate: formatDate,
      treatmentDate: formatDate,
      ...(!isToPay && transferFormats),
      privateNote: String,
    };
    return Object.entries(formats)
      .map(([name, formatValue]) => ({
        name,
        text: describeAlternatives(invoice, (value) => value[name] && formatValue(value[name]), t),
      }))
      .filter(({ text }) => text);
  }

  const rows = invoice ? listRows() : [];
  return (
    <Section
      title={t('invoices.details.title')}
      accessory={<PrivateLabel>{t('invoices.details.private')}</PrivateLabel>}
    >
      <UnsavedDetailsNotice input={unsavedInput} onContinue={onEdit} />
      <CardList>
        {rows.map(({ name, text }) => (
          <DetailRow key={name} label={t(`invoices.fields.${name}`)} value={text} />
        ))}
        {rows.length === 0 && (
          <ListRow
            icon={PencilLine}
            title={t('invoices.details.add')}
            subtitle={t(invoice ? 'invoices.details.addMoreHint' : 'invoices.details.addHint')}
            onPress={onEdit}
          />
        )}
      </CardList>
    </Section>
  );
}
