import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ExplanationList } from './ExplanationList';
import { SyncHeader } from './SyncHeader';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { useConfirmation } from '../../hooks/useConfirmation';

const REENCRYPTION_EXPLANATION = { name: 'copyReencrypted', icon: CloudUpload, tone: 'warning' };
const DELETION_EXPLANATION = { name: 'copyDeleted', icon: Trash, tone: 'danger' };
const DEVICE_EXPLANATIONS = [
  { name: 'phoneKept', icon: Smartphone, tone: 'brand' },
  { name: 'otherPhones', icon: Users, tone: 'info' },
];

export function LostKeyScreen({ navigation }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { isEnabled, isPaused } = useSyncState();
  const canReadBlob = isEnabled && !isPaused;
  const command = canReadBlob ? 'rotateKey' : 'resetBlob';
  const blobExplanation = canReadBlob ? REENCRYPTION_EXPLANATION : DELETION_EXPLANATION;

  async function openKeySetup() {
    const isConfirmed =
      canReadBlob ||
      (await requestConfirmation({
        title: t('sync.lostKey.confirmTitle'),
        message: t('sync.lostKey.confirmMessage'),
        confirmLabel: t('sync.lostKey.confirm'),
      }));
    if (isConfirmed) navigation.navigate('SyncSetup', { command });
  }

  return (
    <Screen
      header={<SyncHeader step={1} />}
      footer={
        <Button
          label={t(canReadBlob ? 'sync.lostKey.createKey' : 'sync.lostKey.startFresh')}
          onPress={openKeySetup}
        />
      }
    >
      <Headline
        title={t('sync.lostKey.title')}
        accent={t('sync.lostKey.titleAccent')}
        subtitle={t('sync.lostKey.subtitle', { context: command })}
      />
      {!canReadBlob && (
        <Notice
          tone="warning"
          icon={KeyRound}
          title={t('sync.lostKey.otherPhoneTitle')}
          message={t('sync.lostKey.otherPhoneMessage')}
        />
      )}
      <ExplanationList explanations={[blobExplanation, ...DEVICE_EXPLANATIONS]} />
    </Screen>
  );
}
