import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

/** The main action for the current sync status. */
export function SyncOverviewAction({ summary: { status, isPaused, isSyncingBlob } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const upload = useAction(sync.allowBlobReplacement);

  if (isPaused) {
    return (
      <Button
        label={t(`sync.paused.${status}.action`)}
        isBusy={upload.isPending}
        onPress={() =>
          status === 'keyChanged' ? navigation.navigate('SyncRestore') : upload.mutate()
        }
      />
    );
  }
  return (
    <Button
      icon={RefreshCw}
      label={t(status === 'failed' ? 'common.retry' : 'sync.overview.syncNow')}
      isBusy={isSyncingBlob}
      onPress={() => sync.syncNow()}
    />
  );
}
