import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { MAX_PIN_ATTEMPT_COUNT } from '../../constants/accessLimits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';

function getSignInReason({ session, lock }) {
  const sessionStatus = session.store.getState().status;
  const { status, hasPin, failedAttemptCount } = lock.store.getState();
  if (sessionStatus === 'signedOut') return null;
  if (status === 'unlocked') return sessionStatus === 'refused' ? 'refused' : null;
  if (!hasPin) return 'unfinishedSetup';
  return failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT ? 'pinBlocked' : 'forgottenPin';
}

/** Says why a phone that has an account asks for a sign-in. */
export function SignInReasonNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  // Read once: the states change again while the sign-in completes.
  const [reason] = useState(() => getSignInReason(services));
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
