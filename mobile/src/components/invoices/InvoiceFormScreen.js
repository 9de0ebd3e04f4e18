import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DuplicateInvoiceNotice } from './DuplicateInvoiceNotice';
import {
  detailsFormSchema,
  pickChangedFields,
  toFormValues,
} from '../../domain/invoices/detailsForm';
import { listProviders } from '../../domain/invoices/suggestions';
import { useInvoices } from '../../hooks/invoices/useInvoices';
import { useFormatters } from '../../hooks/useFormatters';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { ErrorNotice } from '../ErrorNotice';
import { useSchemaForm } from '../form/useSchemaForm';
import { Headline } from '../Headline';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Section } from '../Section';
import { InputPersistence, RestoredInputNotice } from './InputPersistence';
import { InvoiceFields, TransferFields } from './InvoiceFields';

function DuplicateWarning({ form, invoiceId }) {
  const { data } = detailsFormSchema.safeParse(useSelector(form.store, ({ values }) => values));
  return data ? <DuplicateInvoiceNotice invoiceId={invoiceId} value={data} /> : null;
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
        {!isEqual(defaultValues, openedInput) && <RestoredInputNotice />}
        {children}
        <InvoiceFields form={form} providers={providers} />
        <Section title={t('invoices.payment.title')}>
          <TransferFields form={form} providers={providers} />
        </Section>
        <DuplicateWarning form={form} invoiceId={invoiceId} />
        <form.AppField name="privateNote">
          {(field) => <field.TextField label={t('invoices.fields.privateNote')} multiline />}
        </form.AppField>
      </Screen>
    </form.AppForm>
  );
}
