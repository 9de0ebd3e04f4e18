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
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { showToast } from '../../hooks/toasts';
import { useServices } from '../../hooks/useServices';

const BLOB_OPTIONS = ['keep', 'delete'];

/** Lists what stays on one phone only. Nothing is downloaded while `isPaused`. */
function listWarnings(summary, shouldDeleteBlob, t) {
  const { status, isPaused, pendingDownloadCount, unavailableFileCount, unsentItems } = summary;
  const missingCount = unavailableFileCount + (isPaused ? pendingDownloadCount : 0);
  const unsentKey = shouldDeleteBlob ? 'sync.switchOff.unsentBeforeDeletion' : 'sync.unsent';
  return [
    unsentItems && status !== 'blobMissing' && t(unsentKey, { items: unsentItems }),
    missingCount > 0 && t('sync.switchOff.missingFiles', { count: missingCount }),
  ].filter(Boolean);
}

export function DisableSyncSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { sync } = useServices();
  const summary = useSyncSummary();
  const { isPaused, pendingDownloadCount } = summary;
  const [blobOption, setBlobOption] = useState('keep');
  // While isPaused the blob is unreadable, so data that only the server has cannot be downloaded.
  const shouldDeleteBlob = blobOption === 'delete' && !isPaused;
  const warnings = listWarnings(summary, shouldDeleteBlob, t);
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
      {warnings.length > 0 && (
        <Notice tone="warning" icon={CloudAlert} message={warnings.join(' ')} />
      )}
      <ErrorNotice error={disableMutation.error} />
      <Button
        variant={shouldDeleteBlob ? 'danger' : 'primary'}
        label={t(`sync.switchOff.${shouldDeleteBlob ? 'delete' : 'keep'}.submit`)}
        isBusy={disableMutation.isPending}
        onPress={() => disableMutation.mutate()}
      />
      {!isPaused && pendingDownloadCount > 0 && (
        <FooterNote>{t('sync.switchOff.downloadsFirst')}</FooterNote>
      )}
    </BottomSheet>
  );
}
