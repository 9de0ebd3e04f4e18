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
import { isDenialCode } from '../../domain/access/denials';
import { getSignInReason } from '../../domain/access/getSignInReason';
import { signInSchema } from '../../domain/access/schemas';
import { useRecoveryActions } from '../../hooks/access/useRecoveryActions';
import { useSignIn } from '../../hooks/access/useSignIn';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

/** Explains why a phone that has an account requires a sign-in. */
function SignInReasonNotice({ isActivated }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lock, session } = useServices();
  const { supportAction } = useRecoveryActions();
  // Read once: the states change again while the sign-in completes.
  const [reason] = useState(() => {
    if (isActivated) return 'activated';
    const { status: lockStatus, hasPin, failedAttemptCount } = lock.store.getState();
    const { status: sessionStatus, denialCode } = session.store.getState();
    return getSignInReason({ sessionStatus, denialCode, lockStatus, hasPin, failedAttemptCount });
  });
  const title = reason && t(`auth.signIn.reasons.${reason}.title`);
  const message = reason && t(`auth.signIn.reasons.${reason}.message`);
  useAnnouncement(reason && `${title}. ${message}`);
  if (!reason) return null;

  const recordAction = {
    label: t('auth.signIn.openRecord'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Record' }),
  };
  const isDenied = isDenialCode(reason);
  const actions = [isDenied && supportAction, (isDenied || reason === 'refused') && recordAction];
  return (
    <Notice
      tone={isDenied || reason === 'pinBlocked' ? 'warning' : 'info'}
      icon={KeyRound}
      title={title}
      message={message}
      actions={actions.filter(Boolean)}
    />
  );
}

function SignInForm({ activatedUserId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useServices();
  const { status, account } = useSession();
  // After a sign-out, account.userId is not disclosed to the phone's next user.
  const [initialUserId] = useState(
    activatedUserId ?? (status === 'signedOut' ? '' : account.userId),
  );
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
      errorActions={{ account_locked: [supportAction], abroad_only: [supportAction] }}
    >
      {!isDenialCode(signIn.error?.code) && (
        <SignInReasonNotice isActivated={Boolean(activatedUserId)} />
      )}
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

/** The parameter `activatedUserId` names an account that was activated without signing in. */
export function SignInScreen({ route }) {
  const activatedUserId = route.params?.activatedUserId;
  return <SignInForm key={activatedUserId} activatedUserId={activatedUserId} />;
}
