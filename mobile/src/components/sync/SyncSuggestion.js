import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { useRecordStore } from '../../hooks/record/useRecord';
import { useRestoreOffer } from '../../hooks/sync/useRestoreOffer';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { useFlag } from '../../hooks/useFlag';
import { Notice } from '../Notice';

// The policyholder's entry exists in every record, so it does not count.
const selectHasUserEntries = ({ entries }) =>
  Object.values(entries).reduce((count, entriesById) => count + entriesById.size, 0) > 1;

/** Renders `fallback` while there is no reason to suggest cloud sync. */
export function SyncSuggestion({ fallback = null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUserEntries = useRecordStore(selectHasUserEntries);
  const { wasEverEnabled, command } = useSyncState();
  const { isOffered: isRestoreOffered } = useRestoreOffer();
  const [isDeclined, setIsDeclined] = useFlag('syncSuggestionDeclined');
  if (!hasUserEntries || wasEverEnabled || command || isRestoreOffered || isDeclined)
    return fallback;
  return (
    <Notice
      tone="info"
      icon={Smartphone}
      title={t('sync.suggestion.title')}
      message={t('sync.suggestion.message')}
      actions={[
        { label: t('sync.suggestion.accept'), onPress: () => navigation.navigate('Sync') },
        { label: t('sync.suggestion.decline'), onPress: () => setIsDeclined(true) },
      ]}
    />
  );
}
