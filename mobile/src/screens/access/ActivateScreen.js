import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { IdentifierField } from './IdentifierField';
import { AccessFormScreen } from '../../components/access/AccessFormScreen';
import { NewPasswordField } from '../../components/access/NewPasswordField';
import { Button } from '../../components/Button';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Column } from '../../components/layout';
import { activationSchema } from '../../domain/access/schemas';
import { useRecoveryActions } from '../../hooks/access/useRecoveryActions';
import { useSignIn } from '../../hooks/access/useSignIn';
import { useFormGuard } from '../../hooks/useFormGuard';
import { useServices } from '../../hooks/useServices';

export function ActivateScreen({ navigation }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { supportAction, newLetterAction } = useRecoveryActions();
  const codeRef = useRef(null);
  const passwordRef = useRef(null);
  const activation = useSignIn(auth.requestActivation, {
    // The code is consumed and the password is set, whatever becomes of this phone.
    onDeclined: ({ userId }) => openSignIn({ activatedUserId: userId }),
  });
  const form = useSchemaForm({
    schema: activationSchema,
    defaultValues: { userId: '', activationCode: '', password: '' },
    onSubmit: (accessData) => !activation.isPending && activation.mutate(accessData),
  });
  const disableGuard = useFormGuard(form);

  // The new letter replaces the typed code, and its confirmation can close this screen.
  function requestNewLetter() {
    disableGuard();
    newLetterAction.onPress();
  }
  const letterActions = [{ label: newLetterAction.label, onPress: requestNewLetter }];

  function openSignIn(params) {
    disableGuard();
    navigation.popTo('SignIn', params);
  }
  const signInAction = { label: t('auth.welcome.signIn'), onPress: () => openSignIn() };

  return (
    <AccessFormScreen
      form={form}
      mutation={activation}
      textKey="auth.activate"
      submitLabel={t('auth.activate.submit')}
      errorActions={{
        invalid_activation_code: [signInAction, ...letterActions],
        activation_code_expired: letterActions,
        account_locked: [supportAction],
        abroad_only: [supportAction],
      }}
    >
      <form.AppField name="userId">
        {() => (
          <IdentifierField
            label={t('auth.userId')}
            autoComplete="username"
            nextFieldRef={codeRef}
          />
        )}
      </form.AppField>
      <form.AppField name="activationCode">
        {() => (
          <IdentifierField
            ref={codeRef}
            label={t('auth.activate.code')}
            hint={t('auth.activate.codeHint')}
            nextFieldRef={passwordRef}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {() => (
          <NewPasswordField
            ref={passwordRef}
            label={t('auth.newPassword')}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <Column>
        <Button variant="link" label={t('auth.activate.lostLetter')} onPress={requestNewLetter} />
        <Button variant="link" label={t('auth.activate.signIn')} onPress={signInAction.onPress} />
      </Column>
    </AccessFormScreen>
  );
}
