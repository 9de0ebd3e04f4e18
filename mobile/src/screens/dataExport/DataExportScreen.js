import { useNavigation, usePreventRemove } from '@react-navigation/native';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import Info from 'lucide-react-native/icons/info';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Mail from 'lucide-react-native/icons/mail';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { ExportResult } from './ExportResult';
import { useDataExport } from './useDataExport';
import { CurrentPinForm } from '../../components/access/CurrentPinForm';
import { Button } from '../../components/Button';
import { Card, CardList } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IdleInhibitor } from '../../components/IdleInhibitor';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLock } from '../../hooks/useLock';
import { useSession } from '../../hooks/useSession';

const CONTENTS = [
  { name: 'record', icon: FolderHeart, tone: 'brand' },
  { name: 'submissions', icon: ReceiptText, tone: 'accent' },
  { name: 'statements', icon: Mail, tone: 'info' },
  { name: 'visits', icon: Video, tone: 'info' },
];

function ExportIntroduction({ error, onContinue }) {
  const { t } = useTranslation();
  const { account, isSignedIn } = useSession();
  const isOnline = useIsOnline();
  const isHidden = { statements: !account, visits: !account?.telemedEligible };
  const signedOutKey = account ? 'signedOut' : 'noAccount';
  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label={t('dataExport.introduction.start')} onPress={onContinue} />}
    >
      <TranslatedHeadline textKey="dataExport.introduction" />
      <ErrorNotice error={error} />
      {!(isSignedIn && isOnline) && (
        <Notice
          tone="info"
          icon={Info}
          title={t('dataExport.localOnly.title')}
          message={t(`dataExport.localOnly.${isSignedIn ? 'offline' : signedOutKey}`)}
        />
      )}
      <CardList>
        {CONTENTS.filter(({ name }) => !isHidden[name]).map(({ name, ...iconProps }) => (
          <ListRow
            key={name}
            {...iconProps}
            title={t(`dataExport.names.${name}`)}
            subtitle={t(`dataExport.contents.${name}`)}
          />
        ))}
      </CardList>
      <Notice
        tone="warning"
        icon={LockKeyholeOpen}
        title={t('dataExport.unencrypted.title')}
        message={t('dataExport.unencrypted.message')}
      />
    </Screen>
  );
}

function PinStep({ onComplete, onBack }) {
  // A lock discards the form, so that no entered digit outlives it.
  const isUnlocked = useLock().status === 'unlocked';
  return (
    <Screen header={<ScreenHeader onNavigate={onBack} />}>
      {isUnlocked && <CurrentPinForm textKey="dataExport.pin" onComplete={onComplete} />}
    </Screen>
  );
}

function ExportProgress({ state: { stage, progress }, onCancel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const label = t(`dataExport.running.${stage}`, { percent: Math.floor(progress * 100) });
  useAnnouncement(t('dataExport.running.subtitle'));

  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('dataExport.leave.title'),
      message: t('dataExport.leave.message'),
      confirmLabel: t('dataExport.running.cancel'),
      cancelLabel: t('dataExport.leave.stay'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button variant="outline" label={t('dataExport.running.cancel')} onPress={onCancel} />
      }
    >
      <IdleInhibitor />
      <TranslatedHeadline textKey="dataExport.running" />
      <Card gap="$md">
        <Text variant="bodyStrong">{label}</Text>
        <ProgressBar label={label} progress={progress} />
      </Card>
    </Screen>
  );
}

export function DataExportScreen() {
  const { state, requestPin, startExport, cancelExport, shareArchive, isSharing } = useDataExport();
  switch (state.step) {
    case 'pin':
      return <PinStep onComplete={startExport} onBack={cancelExport} />;
    case 'running':
      return <ExportProgress state={state} onCancel={cancelExport} />;
    case 'ready':
      return (
        <ExportResult
          archive={state.archive}
          isSharing={isSharing}
          onShare={shareArchive}
          onRepeat={requestPin}
        />
      );
    default:
      return <ExportIntroduction error={state.error} onContinue={requestPin} />;
  }
}
