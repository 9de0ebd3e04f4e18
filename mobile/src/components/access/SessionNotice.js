import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { useRecoveryActions } from '../../hooks/access/useRecoveryActions';
import { useSession } from '../../hooks/useSession';
import { Notice } from '../Notice';

/** Explains why the server features are missing while the app is not signed in. */
export function SessionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRooted, denialCode } = useSession();
  const { supportAction } = useRecoveryActions();
  const signInAction = {
    label: t('auth.welcome.signIn'),
    onPress: () => navigation.navigate('SignIn'),
  };

  if (denialCode) {
    return (
      <Notice
        tone="warning"
        icon={Lock}
        title={t(`auth.signIn.reasons.${denialCode}.title`)}
        message={t(`auth.signIn.reasons.${denialCode}.message`)}
        actions={[supportAction, signInAction]}
      />
    );
  }
  return isRooted ? (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title={t('auth.sessionNotice.rootedTitle')}
      message={t('auth.sessionNotice.rootedMessage')}
      actions={[supportAction]}
    />
  ) : (
    <Notice
      tone="info"
      icon={KeyRound}
      title={t('auth.sessionNotice.signedOutTitle')}
      message={t('auth.sessionNotice.signedOutMessage')}
      actions={[signInAction]}
    />
  );
}
