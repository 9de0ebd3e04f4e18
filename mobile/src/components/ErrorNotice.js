import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { ScrollIntoView } from './ScrollArea';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorMessage } from '../i18n/getErrorMessage';

/**
 * Shows and announces `error` and scrolls to it, or renders nothing without one. An error that
 * `isBackground` follows no action of the user, and leaves the scroll position alone.
 */
export function ErrorNotice({ error, isBackground = false, ...props }) {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(error, t) : null;
  useAnnouncement(message);
  return (
    message && (
      <ScrollIntoView trigger={!isBackground && error}>
        <Notice
          role="alert"
          tone="danger"
          icon={CircleAlert}
          titleLineCount={3}
          message={message}
          {...props}
        />
      </ScrollIntoView>
    )
  );
}
