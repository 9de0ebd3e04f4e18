import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRecoveryActions } from '../../hooks/access/useRecoveryActions';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { Notice } from '../Notice';

/** Explains why the server features are missing while the app is not signed in. */
export function SessionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, isRooted, denialCode } = useSession();
  const isSyncEnabled = useStore(useServices().sync.store, (state) => state.isEnabled);
  const { supportAction } = useRecoveryActions();
  const signInAction = {
    label: t('auth.welcome.signIn'),
    onPress: () => navigation.navigate('SignIn'),
  };
  const registerAction = {
    label: t('auth.welcome.register'),
    onPress: () => navigation.navigate('Register'),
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
      message={t('auth.sessionNotice.signedOutMessage', {
        context: isSyncEnabled ? 'sync' : undefined,
      })}
      actions={account ? [signInAction] : [signInAction, registerAction]}
    />
  );
}
