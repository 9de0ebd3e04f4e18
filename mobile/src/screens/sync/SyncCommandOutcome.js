import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisableSyncSheet } from './DisableSyncSheet';
import { SyncHeader } from './SyncHeader';
import { useRestoredReminderPermission } from './useRestoredReminderPermission';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Headline } from '../../components/Headline';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import {
  APPEARANCE_BY_COMMAND_STATUS,
  useCommandTexts,
} from '../../components/sync/SyncCommandNotice';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

function PendingActions({ command, onDisable }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { isEnabled, isSyncingBlob } = useSyncState();
  const isOnline = useIsOnline();
  const cancelMutation = useMutationWithErrorToast(sync.cancelRestore);
  return (
    <>
      {isOnline && (
        <Button label={t('common.retry')} isBusy={isSyncingBlob} onPress={() => sync.syncNow()} />
      )}
      {isEnabled && (
        <Button variant="link" label={t('sync.switchOff.action')} onPress={onDisable} />
      )}
      {!isEnabled && command.name === 'restore' && (
        <Button
          variant="link"
          label={t('syncKeys.restore.cancel')}
          isBusy={cancelMutation.isPending}
          onPress={() => cancelMutation.mutate()}
        />
      )}
    </>
  );
}

function OutcomeAction({ command: { name, status, errorCode } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const requestPermission = useRestoredReminderPermission();
  const needsKey = errorCode === 'sync_key_mismatch';
  const dismissMutation = useMutationWithErrorToast(sync.dismissOutcome, {
    onSuccess() {
      if (needsKey) navigation.navigate('SyncRestore');
      if (name === 'restore' && status === 'succeeded') requestPermission();
    },
  });
  const keyLabelKey = name === 'restore' ? 'syncKeys.restore.enterKey' : 'syncKeys.newKey.enterKey';
  return (
    <Button
      label={t(needsKey ? keyLabelKey : 'common.continue')}
      isBusy={dismissMutation.isPending}
      onPress={() => dismissMutation.mutate()}
    />
  );
}

/** Shows a setup, key change or restore that did not succeed while the user waited for it. */
export function SyncCommandOutcome({ command }) {
  const { title, accent, message } = useCommandTexts(command);
  const { blobError } = useSyncState();
  const [isDisableSheetOpen, setIsDisableSheetOpen] = useState(false);
  const { name, status, errorCode } = command;
  // This screen is also mounted below the form whose command is running.
  useAnnouncement(useIsFocused() ? `${title} ${accent}` : null);

  return (
    <Screen
      header={<SyncHeader />}
      footer={
        status === 'pending' ? (
          <PendingActions command={command} onDisable={() => setIsDisableSheetOpen(true)} />
        ) : (
          <OutcomeAction command={command} />
        )
      }
    >
      <Illustration size={132} {...APPEARANCE_BY_COMMAND_STATUS[status]} />
      <Headline isCentered title={title} accent={accent} subtitle={message} />
      {status === 'pending' && blobError?.code !== 'network_unreachable' && (
        <ErrorNotice isBackground error={blobError} />
      )}
      {status === 'failed' && name === 'restore' && (
        <ErrorNotice isBackground error={{ code: errorCode }} />
      )}
      <DisableSyncSheet isOpen={isDisableSheetOpen} onClose={() => setIsDisableSheetOpen(false)} />
    </Screen>
  );
}
