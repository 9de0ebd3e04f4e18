import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { zLoginRequest } from '../../api/generated/schemas';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Headline } from '../../components/Headline';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';

export function SignInScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const passwordRef = useRef(null);
  const signIn = useMutation({ mutationFn: session.signIn });
  const form = useSchemaForm({
    schema: zLoginRequest,
    defaultValues: { userId: '', password: '' },
    onSubmit: signIn.mutate,
  });

  return (
    <form.AppForm>
      <Screen
        footer={<form.SubmitButton label={t('auth.signIn.submit')} isBusy={signIn.isPending} />}
      >
        <Logo size={48} />
        <Headline
          title={t('auth.signIn.title')}
          accent={t('auth.signIn.titleAccent')}
          subtitle={t('auth.signIn.subtitle')}
        />
        <form.AppField name="userId">
          {(field) => (
            <field.TextField
              label={t('auth.userId')}
              autoCapitalize="characters"
              autoComplete="username"
              autoCorrect={false}
              returnKeyType="next"
              onSubmitEditing={() => passwordRef.current.focus()}
            />
          )}
        </form.AppField>
        <form.AppField name="password">
          {(field) => (
            <field.TextField
              ref={passwordRef}
              label={t('auth.password')}
              secureTextEntry
              autoCapitalize="none"
              autoComplete="current-password"
              returnKeyType="go"
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.AppField>
        <ErrorNotice error={signIn.error} />
      </Screen>
    </form.AppForm>
  );
}
