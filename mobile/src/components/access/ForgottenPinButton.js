import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';

/** Calls `onSignIn`, or explains the options on a phone where no sign-in can replace the PIN. */
export function ForgottenPinButton({ onSignIn }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      label={t('auth.pin.forgotten')}
      onPress={() => (session.canOwnerSignIn() ? onSignIn() : navigation.navigate('ForgottenPin'))}
    />
  );
}
