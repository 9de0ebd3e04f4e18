import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IdentifierField } from './IdentifierField';
import { AccessFormScreen } from '../../components/access/AccessFormScreen';
import { PasswordField } from '../../components/access/PasswordField';
import { Button } from '../../components/Button';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Column } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { getSignInReason } from '../../domain/access/getSignInReason';
import { signInSchema } from '../../domain/access/schemas';
import { useRecoveryActions } from '../../hooks/access/useRecoveryActions';
import { useSignIn } from '../../hooks/access/useSignIn';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

/** Explains why a phone that has an account requires a sign-in. */
function SignInReasonNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lock, session } = useServices();
  // Read once: the states change again while the sign-in completes.
  const [reason] = useState(() => {
    const { status: lockStatus, hasPin, failedAttemptCount } = lock.store.getState();
    const { status: sessionStatus } = session.store.getState();
    return getSignInReason({ sessionStatus, lockStatus, hasPin, failedAttemptCount });
  });
  const title = reason && t(`auth.signIn.reasons.${reason}.title`);
  const message = reason && t(`auth.signIn.reasons.${reason}.message`);
  useAnnouncement(reason && `${title}. ${message}`);
  if (!reason) return null;

  const recordAction = {
    label: t('auth.signIn.openRecord'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Record' }),
  };
  return (
    <Notice
      tone={reason === 'pinBlocked' ? 'warning' : 'info'}
      icon={KeyRound}
      title={title}
      message={message}
      actions={reason === 'refused' ? [recordAction] : []}
    />
  );
}

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { status, account } = useSession();
  // After a sign-out, account.userId is not disclosed to the phone's next user.
  const [initialUserId] = useState(status === 'signedOut' ? '' : account.userId);
  const { supportAction, newLetterAction } = useRecoveryActions();
  const passwordRef = useRef(null);
  const signIn = useSignIn(auth.requestSignIn);
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { userId: initialUserId, password: '' },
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
