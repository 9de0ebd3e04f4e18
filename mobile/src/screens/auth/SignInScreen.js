import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessFormScreen } from './AccessFormScreen';
import { IdentifierField } from './IdentifierField';
import { PasswordField } from './PasswordField';
import { SignInReasonNotice } from './SignInReasonNotice';
import { useRecoveryActions } from './useRecoveryActions';
import { Button } from '../../components/Button';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Column } from '../../components/layout';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSignIn } from '../../hooks/useSignIn';
import { signInSchema } from '../../utils/accessSchemas';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { status, account } = useSession();
  // After a sign-out, the next person to hold the phone learns nothing about its account.
  const [knownUserId] = useState(status === 'signedOut' ? '' : account.userId);
  const { supportAction, newLetterAction } = useRecoveryActions();
  const passwordRef = useRef(null);
  const signIn = useSignIn(auth.requestSignIn);
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { userId: knownUserId, password: '' },
    onSubmit: (credentials) => !signIn.isPending && signIn.mutate(credentials),
  });

  return (
    <AccessFormScreen
      form={form}
      mutation={signIn}
      textKey="auth.signIn"
      submitLabel={t('auth.signIn.submit')}
      errorActions={{ account_locked: [supportAction] }}
    >
      <SignInReasonNotice />
      <form.AppField name="userId">
        {() => (
          <IdentifierField
            label={t('auth.userId')}
            autoComplete="username"
            nextFieldRef={passwordRef}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {() => (
          <PasswordField
            ref={passwordRef}
            label={t('auth.password')}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <Column>
        <Button
          variant="link"
          label={t('auth.signIn.forgotten')}
          onPress={newLetterAction.onPress}
        />
        <Button
          variant="link"
          label={t('auth.signIn.activate')}
          onPress={() => navigation.navigate('Activate')}
        />
      </Column>
    </AccessFormScreen>
  );
}
