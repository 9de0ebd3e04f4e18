import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ExplanationList } from './ExplanationList';
import { SyncHeader } from './SyncHeader';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Headline } from '../../components/Headline';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useHasSyncBlob } from '../../hooks/sync/useHasSyncBlob';

const EXPLANATIONS = [
  { name: 'newPhone', icon: Smartphone, tone: 'info' },
  { name: 'twoPhones', icon: Users, tone: 'accent' },
  { name: 'encrypted', icon: LockKeyhole, tone: 'brand' },
  { name: 'oneKey', icon: KeyRound, tone: 'warning' },
];

function IntroductionActions({ blobQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restoreAction = {
    label: t('sync.restore.action'),
    onPress: () => navigation.navigate('SyncRestore'),
  };

  if (blobQuery.isError) {
    return (
      <Button
        label={t('common.retry')}
        isBusy={blobQuery.isFetching}
        onPress={() => blobQuery.refetch()}
      />
    );
  }
  return blobQuery.data ? (
    <>
      <Button {...restoreAction} />
      <Button
        variant="link"
        label={t('sync.lostKey.action')}
        onPress={() => navigation.navigate('SyncLostKey')}
      />
    </>
  ) : (
    <>
      <Button
        label={t('sync.introduction.createKey')}
        isBusy={blobQuery.isPending}
        onPress={() => navigation.navigate('SyncSetup', { command: 'enable' })}
      />
      <Button variant="link" {...restoreAction} />
    </>
  );
}

export function SyncIntroduction() {
  const { t } = useTranslation();
  const blobQuery = useHasSyncBlob();
  const hasBlob = blobQuery.data === true;
  return (
    <Screen
      header={<SyncHeader step={hasBlob ? undefined : 1} />}
      footer={<IntroductionActions blobQuery={blobQuery} />}
    >
      <Headline
        title={t('sync.introduction.title')}
        accent={t('sync.introduction.titleAccent')}
        subtitle={t('sync.introduction.subtitle')}
      />
      <ErrorNotice isBackground error={blobQuery.error} />
      {hasBlob && (
        <Notice
          tone="info"
          icon={CloudDownload}
          title={t('sync.offer.title')}
          message={t('sync.offer.message')}
        />
      )}
      <ExplanationList explanations={EXPLANATIONS} />
    </Screen>
  );
}
