import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DuplicateInvoiceNotice } from './DuplicateInvoiceNotice';
import { IbanField } from './IbanField';
import { MoneyField } from './MoneyField';
import { PersonChips } from './PersonChips';
import {
  detailsFormSchema,
  pickChangedFields,
  toFormValues,
} from '../../domain/invoices/detailsForm';
import { formatIban } from '../../domain/invoices/iban';
import { filterProviders, listProviders } from '../../domain/invoices/suggestions';
import { useInvoices } from '../../hooks/invoices/useInvoices';
import { useFormatters } from '../../hooks/useFormatters';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useToday } from '../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { addCalendarDays } from '../../utils/calendar';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { useSchemaForm } from '../form/useSchemaForm';
import { Headline } from '../Headline';
import { Column } from '../layout';
import { Notice } from '../Notice';
import { SuggestionChips } from '../record/SuggestionChips';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Section } from '../Section';

// Storing the input of a submission's draft renders its screens, so it waits for a pause in typing.
const INPUT_SAVE_DELAY_MS = 300;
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

function InvoiceFields({ form, providers }) {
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

function PaymentFields({ form, providers }) {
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

function DuplicateWarning({ form, invoiceId }) {
  const { data } = detailsFormSchema.safeParse(useSelector(form.store, ({ values }) => values));
  return data ? <DuplicateInvoiceNotice invoiceId={invoiceId} value={data} /> : null;
}

/** Stores the input that differs from `openedInput`. A keystroke renders only this component. */
function InputPersistence({ form, openedInput, unsavedInput, saveInput }) {
  const values = useSelector(form.store, (state) => state.values);
  const input = pickChangedFields(values, openedInput);
  const isStored = isEqual(input, unsavedInput);
  const saveCurrentInput = useEffectEvent(() => saveInput(input));
  useEffect(() => {
    if (isStored) return undefined;
    const timeoutId = setTimeout(saveCurrentInput, INPUT_SAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [values, isStored]);
  return null;
}

/**
 * The form for an invoice's private details. It keeps `value` as it was on opening, and passes only
 * the fields that the user changed to `saveChanges`. Until then `saveInput(input)` stores their
 * text, which returns as `unsavedInput` after a kill. `children` precede the fields.
 */
export function InvoiceFormScreen({
  invoiceId,
  value,
  unsavedInput,
  saveInput,
  saveChanges,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const invoices = useInvoices();
  const providers = useMemo(() => listProviders(invoices), [invoices]);
  const notificationRequest = useNotificationPermission().request;
  const [openedValue] = useState(value);
  const [openedInput] = useState(() => toFormValues(value, formatters));
  const [defaultValues] = useState({ ...openedInput, ...unsavedInput });
  const form = useSchemaForm({ schema: detailsFormSchema, defaultValues, onSubmit: saveFields });
  const isChanged = useSelector(form.store, ({ values }) => !isEqual(values, openedInput));
  const [isDiscarded, setIsDiscarded] = useState(false);
  const disableGuard = useUnsavedChangesGuard(isChanged, { onDiscard: discardInput });
  const save = useMutation({
    async mutationFn(changes) {
      await saveChanges(changes);
      await saveInput({});
    },
  });
  const isSubmitted = save.isPending || save.isSuccess;

  function discardInput() {
    setIsDiscarded(true);
    saveInput({});
  }

  function saveFields(fields) {
    const changes = pickChangedFields(fields, openedValue);
    save.mutate(changes, {
      onSuccess() {
        if (changes.dueDate && !fields.paidDate) notificationRequest.mutate();
        disableGuard();
        navigation.goBack();
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <form.SubmitButton label={t('common.save')} isBusy={isSubmitted} />
    </>
  );
  return (
    <form.AppForm>
      {!isSubmitted && !isDiscarded && (
        <InputPersistence
          form={form}
          openedInput={openedInput}
          unsavedInput={unsavedInput}
          saveInput={saveInput}
        />
      )}
      <Screen header={<ScreenHeader navigationType="close" />} footer={footer}>
        <Headline title={t('invoices.details.title')} subtitle={t('invoices.form.privacy')} />
        {!isEqual(defaultValues, openedInput) && (
          <Notice
            tone="info"
            icon={RotateCcw}
            title={t('record.draft.restoredTitle')}
            message={t('record.draft.restoredMessage')}
          />
        )}
        {children}
        <InvoiceFields form={form} providers={providers} />
        <Section title={t('invoices.payment.title')}>
          <PaymentFields form={form} providers={providers} />
        </Section>
        <DuplicateWarning form={form} invoiceId={invoiceId} />
        <form.AppField name="privateNote">
          {(field) => <field.TextField label={t('invoices.fields.privateNote')} multiline />}
        </form.AppField>
      </Screen>
    </form.AppForm>
  );
}
