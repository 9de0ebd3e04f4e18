import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/ErrorNotice';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../hooks/toasts';
import { useFormGuard } from '../../hooks/useFormGuard';

/** A form that closes its screen after `saveValues`. `closeScreen` does so after another action. */
export function useSavingForm({ schema, initialValues, saveValues, savedMessage }) {
  const navigation = useNavigation();
  // A sync while the form is open must not reset it.
  const [defaultValues] = useState(initialValues);
  const saving = useMutation({ mutationFn: (values) => saveValues(values) });
  const form = useSchemaForm({
    schema,
    defaultValues,
    onSubmit: (values) =>
      !saving.isPending && saving.mutate(values, { onSuccess: () => closeScreen(savedMessage) }),
  });
  const disableGuard = useFormGuard(form);

  function closeScreen(message) {
    disableGuard();
    navigation.goBack();
    showToast({ title: message });
  }

  return { form, saving, closeScreen };
}

export function SavingFormScreen({ form, saving, headline, children }) {
  const { t } = useTranslation();
  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader />}
        footer={<form.SubmitButton label={t('common.save')} isBusy={saving.isPending} />}
      >
        {headline}
        <ErrorNotice error={saving.error} />
        {children}
      </Screen>
    </form.AppForm>
  );
}
