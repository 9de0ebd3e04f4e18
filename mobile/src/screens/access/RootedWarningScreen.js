import Ban from 'lucide-react-native/icons/ban';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { DeleteLocalDataButton } from './DeleteLocalDataButton';
import { IllustratedScreen } from './IllustratedScreen';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { useRecoveryActions } from '../../hooks/access/useRecoveryActions';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

/** Replaces Welcome on a rooted phone. The data of a signed-out account cannot be opened there. */
export function RootedWarningScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { account } = useSession();
  const { supportAction } = useRecoveryActions();

  return (
    <IllustratedScreen
      icon={ShieldAlert}
      tone="warning"
      footer={
        <>
          {account ? (
            <DeleteLocalDataButton />
          ) : (
            <Button label={t('auth.rooted.continue')} onPress={auth.continueWithoutAccount} />
          )}
          <Button variant="link" label={t('auth.rooted.support')} onPress={supportAction.onPress} />
        </>
      }
    >
      <TranslatedHeadline isCentered textKey="auth.rooted" />
      <CardList>
        <ListRow
          icon={FolderHeart}
          title={t('auth.rooted.localFeatures')}
          subtitle={t(account ? 'auth.rooted.signedOutData' : 'auth.rooted.localFeaturesHint')}
        />
        <ListRow
          icon={Ban}
          tone="accent"
          title={t('auth.rooted.serverFeatures')}
          subtitle={t('auth.rooted.serverFeaturesHint')}
        />
      </CardList>
    </IllustratedScreen>
  );
}
