import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FooterNote } from '../../components/FooterNote';
import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { Text } from '../../components/Text';
import { queryKeys } from '../../hooks/queryKeys';
import { useRecordStore } from '../../hooks/record/useRecord';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { showToast } from '../../hooks/toasts';
import { useServices } from '../../hooks/useServices';

const BLOB_OPTIONS = ['keep', 'delete'];

export function DisableSyncSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { sync } = useServices();
  const { isPaused, pendingChangeCount, areFilesSynced } = useSyncState();
  const hasPendingUploads = !isPaused && (pendingChangeCount > 0 || !areFilesSynced);
  const hasMissingFiles = useRecordStore((record) => record.missingFileIds.size > 0);
  const [blobOption, setBlobOption] = useState('keep');
  // While isPaused the blob is unreadable, so data that only the server has cannot be downloaded.
  const shouldDeleteBlob = blobOption === 'delete' && !isPaused;
  const disableMutation = useMutation({
    mutationFn: () => sync.disable({ shouldDeleteBlob }),
    onSuccess() {
      queryClient.resetQueries({ queryKey: queryKeys.sync.hasBlob });
      showToast({ title: t('sync.switchOff.success') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <BottomSheet isOpen={isOpen} title={t('sync.switchOff.title')} onClose={onClose}>
      <Text color="$textMuted">{t('sync.switchOff.message')}</Text>
      {!isPaused && (
        <CardList role="radiogroup" aria-label={t('sync.switchOff.title')}>
          {BLOB_OPTIONS.map((name) => (
            <RadioRow
              key={name}
              title={t(`sync.switchOff.${name}.title`)}
              subtitle={t(`sync.switchOff.${name}.message`)}
              isSelected={blobOption === name}
              onPress={() => setBlobOption(name)}
            />
          ))}
        </CardList>
      )}
      {hasPendingUploads && !shouldDeleteBlob && (
        <Notice tone="warning" icon={CloudAlert} message={t('sync.switchOff.pendingUploads')} />
      )}
      <ErrorNotice error={disableMutation.error} />
      <Button
        variant={shouldDeleteBlob ? 'danger' : 'primary'}
        label={t(`sync.switchOff.${shouldDeleteBlob ? 'delete' : 'keep'}.submit`)}
        isBusy={disableMutation.isPending}
        onPress={() => disableMutation.mutate()}
      />
      {!isPaused && hasMissingFiles && (
        <FooterNote>{t('sync.switchOff.downloadsFirst')}</FooterNote>
      )}
    </BottomSheet>
  );
}
