import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../useCurrentTime';
import { useFormatters } from '../useFormatters';
import { useSyncState } from './useSyncState';

/** The sync state with `lastSyncTime`, such as "2 minutes ago", which is null before any sync. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const now = useCurrentTime();
  const state = useSyncState();
  const formatSyncTime = (time) =>
    now - new Date(time) < millisecondsInMinute ? t('sync.justNow') : formatRelativeTime(time, now);
  return { ...state, lastSyncTime: state.lastSyncAt && formatSyncTime(state.lastSyncAt) };
}
