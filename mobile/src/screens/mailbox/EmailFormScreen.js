import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/ErrorNotice';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { createEmailFormSchema } from '../../domain/mailbox/createEmailFormSchema';
import { useMailbox, useMailboxMutation } from '../../hooks/mailbox/useMailbox';
import { useFormGuard } from '../../hooks/useFormGuard';
import { useServices } from '../../hooks/useServices';

/** Submits a new address. With `isActivation`, the request also enables the mailbox. */
export function EmailFormScreen({ navigation, route }) {
  const { isActivation = false, initialEmail = '' } = route.params ?? {};
  const { t } = useTranslation();
  const currentEmail = useMailbox().data?.email;
  // The error appears below the field, not in a toast.
  const update = useMailboxMutation(useServices().mailbox.updateMailbox, { onError: undefined });
  const form = useSchemaForm({
    schema: createEmailFormSchema(currentEmail),
    defaultValues: { email: initialEmail },
    onSubmit: submitEmail,
  });
  const disableGuard = useFormGuard(form);
  const addressMode = currentEmail ? 'change' : 'add';
  const keyPrefix = `mailbox.emailForm.${isActivation ? 'activate' : addressMode}`;
  // The form checks only the address's format, and the server checks the rest.
  const errorMessageProps = update.error?.code === 'validation_failed' && {
    message: t('mailbox.emailForm.invalid'),
  };

  function showStatus() {
    disableGuard();
    navigation.replace('EmailStatus', { isActivation });
  }

  function submitEmail({ email }) {
    // A second request would invalidate the first one's link.
    if (update.isPending) return;
    update.mutate(isActivation ? { email, enabled: true } : { email }, { onSuccess: showStatus });
  }

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader />}
        footer={
          <form.SubmitButton
            label={t(isActivation ? `${keyPrefix}.submit` : 'mailbox.emailForm.submit')}
            isBusy={update.isPending}
          />
        }
      >
        <TranslatedHeadline textKey={keyPrefix} values={{ email: currentEmail }} />
        <form.AppField name="email">
          {(field) => (
            <field.TextField
              autoFocus
              label={t(currentEmail ? 'mailbox.emailForm.newLabel' : 'mailbox.emailAddress')}
              hint={t('mailbox.emailForm.hint')}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="send"
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.AppField>
        <ErrorNotice error={update.error} {...errorMessageProps} />
        <Notice icon={ShieldCheck} message={t('mailbox.emailForm.privacy')} />
      </Screen>
    </form.AppForm>
  );
}
