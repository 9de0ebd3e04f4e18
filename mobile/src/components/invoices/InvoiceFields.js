import { useSelector } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { IbanField } from './IbanField';
import { MoneyField } from './MoneyField';
import { PersonChips } from './PersonChips';
import { formatIban } from '../../domain/invoices/iban';
import { filterProviders } from '../../domain/invoices/suggestions';
import { useToday } from '../../hooks/useToday';
import { addCalendarDays } from '../../utils/calendar';
import { Button } from '../Button';
import { Column } from '../layout';
import { SuggestionChips } from '../record/SuggestionChips';

const PAYMENT_TERM_DAY_COUNTS = [14, 30];
const NAME_INPUT_PROPS = { autoComplete: 'off', autoCorrect: false, autoCapitalize: 'words' };

const focusNext = (inputRef) => ({
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => inputRef.current.focus(),
});

function PastDateField({ form, name }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <form.AppField name={name}>
      {(field) => (
        <field.DateField label={t(`invoices.fields.${name}`)} maximumDate={today} isClearable />
      )}
    </form.AppField>
  );
}

export function InvoiceFields({ form, providers }) {
  const { t } = useTranslation();
  const amountInput = useRef(null);
  const listSuggestions = (text) =>
    filterProviders(providers, text).map(({ name }) => ({ value: name, label: name }));
  return (
    <>
      <form.AppField name="personId">
        {(field) => (
          <PersonChips hasLabel personId={field.state.value} onChange={field.handleChange} />
        )}
      </form.AppField>
      <form.AppField name="provider">
        {(field) => (
          <>
            <field.TextField
              label={t('invoices.fields.provider')}
              {...NAME_INPUT_PROPS}
              {...focusNext(amountInput)}
            />
            <SuggestionChips suggestions={listSuggestions(field.state.value)} />
          </>
        )}
      </form.AppField>
      <form.AppField name="amountCents">
        {() => <MoneyField ref={amountInput} label={t('invoices.fields.amountCents')} />}
      </form.AppField>
      <PastDateField form={form} name="invoiceDate" />
      <PastDateField form={form} name="treatmentDate" />
    </>
  );
}

function DueDateField({ form }) {
  const { t } = useTranslation();
  const invoiceDate = useSelector(form.store, ({ values }) => values.invoiceDate);
  const listTerms = () =>
    PAYMENT_TERM_DAY_COUNTS.map((count) => ({
      value: addCalendarDays(invoiceDate, count),
      label: t('invoices.form.paymentTerm', { count }),
    }));
  return (
    <form.AppField name="dueDate">
      {(field) => (
        <>
          <field.DateField label={t('invoices.fields.dueDate')} isClearable />
          {invoiceDate && !field.state.value && <SuggestionChips suggestions={listTerms()} />}
        </>
      )}
    </form.AppField>
  );
}

/** The account is offered and never filled in unasked, because a provider can change it. */
function EarlierAccountButton({ form, providers }) {
  const { t } = useTranslation();
  const provider = useSelector(form.store, ({ values }) =>
    values.iban ? undefined : providers.find(({ name }) => name === values.provider.trim()),
  );
  if (!provider?.iban) return null;

  function fillAccount() {
    form.setFieldValue('payee', (payee) => payee || (provider.payee ?? ''));
    form.setFieldValue('iban', formatIban(provider.iban));
  }

  return (
    <Button
      variant="outline"
      label={t('invoices.form.earlierAccount', { digits: provider.iban.slice(-4) })}
      onPress={fillAccount}
    />
  );
}

export function TransferFields({ form, providers }) {
  const { t } = useTranslation();
  const ibanInput = useRef(null);
  const referenceInput = useRef(null);
  return (
    <Column gap="$card">
      <DueDateField form={form} />
      <PastDateField form={form} name="paidDate" />
      <EarlierAccountButton form={form} providers={providers} />
      <form.AppField name="payee">
        {(field) => (
          <field.TextField
            label={t('invoices.fields.payee')}
            {...NAME_INPUT_PROPS}
            {...focusNext(ibanInput)}
          />
        )}
      </form.AppField>
      <form.AppField name="iban">
        {() => (
          <IbanField
            ref={ibanInput}
            label={t('invoices.fields.iban')}
            {...focusNext(referenceInput)}
          />
        )}
      </form.AppField>
      <form.AppField name="reference">
        {(field) => (
          <field.TextField
            ref={referenceInput}
            label={t('invoices.fields.reference')}
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      </form.AppField>
    </Column>
  );
}
