import KeyRound from 'lucide-react-native/icons/key-round';

import { DeleteLocalDataButton } from './DeleteLocalDataButton';
import { IllustratedScreen } from './IllustratedScreen';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { useRecoveryActions } from '../../hooks/access/useRecoveryActions';

/** For a rooted phone, and for data that no account owns. */
export function ForgottenPinScreen() {
  const { supportAction } = useRecoveryActions();
  return (
    <IllustratedScreen
      icon={KeyRound}
      tone="warning"
      header={<ScreenHeader />}
      footer={
        <>
          <DeleteLocalDataButton />
          <Button variant="link" {...supportAction} />
        </>
      }
    >
      <TranslatedHeadline isCentered textKey="auth.forgottenPin" />
    </IllustratedScreen>
  );
}
