import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';
import { isUpdateRequired } from '../api/parseResponse';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorMessage } from '../i18n/getErrorMessage';

/** Takes the place of content that failed to load. */
export function ErrorView({ error, onRetry, children }) {
  const { t } = useTranslation();
  const isNetworkError = error?.code === 'network_unreachable';
  const message = getErrorMessage(error, t);
  useAnnouncement(message);
  if (isUpdateRequired(error)) {
    return (
      <EmptyView
        icon={CircleArrowUp}
        tone="warning"
        title={t('common.update.title')}
        message={message}
      >
        {children}
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon={isNetworkError ? CloudOff : CircleAlert}
      tone={isNetworkError ? 'warning' : 'accent'}
      title={t(isNetworkError ? 'common.noConnection' : 'common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    >
      {children}
    </EmptyView>
  );
}
