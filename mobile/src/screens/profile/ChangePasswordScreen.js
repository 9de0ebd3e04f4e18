import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessFormScreen } from '../../components/access/AccessFormScreen';
import { NewPasswordField } from '../../components/access/NewPasswordField';
import { PasswordField } from '../../components/access/PasswordField';
import { Button } from '../../components/Button';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { passwordChangeSchema } from '../../domain/access/schemas';
import { showToast } from '../../hooks/toasts';
import { useFormGuard } from '../../hooks/useFormGuard';
import { useServices } from '../../hooks/useServices';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const newPasswordRef = useRef(null);
  const passwordChange = useMutation({ mutationFn: auth.changePassword });
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: (passwords) =>
      !passwordChange.isPending && passwordChange.mutate(passwords, { onSuccess: handleSuccess }),
  });
  const disableGuard = useFormGuard(form);

  function handleSuccess() {
    showToast({
      title: t('profile.changePassword.success'),
      message: t('profile.changePassword.successHint'),
    });
    disableGuard();
    navigation.goBack();
  }

  function startRecovery() {
    disableGuard();
    navigation.replace('Register', { isRecovery: true });
  }

  return (
    <AccessFormScreen
      form={form}
      mutation={passwordChange}
      textKey="profile.changePassword"
      submitLabel={t('profile.changePassword.label')}
    >
      <form.AppField name="currentPassword">
        {() => (
          <PasswordField
            label={t('profile.changePassword.current')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => newPasswordRef.current.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="newPassword">
        {() => (
          <NewPasswordField
            ref={newPasswordRef}
            label={t('auth.newPassword')}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <Button
        variant="link"
        label={t('profile.changePassword.forgotten')}
        onPress={startRecovery}
      />
    </AccessFormScreen>
  );
}
