import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorMessage } from '../utils/getErrorMessage';

/** Shows and announces `error`, or renders nothing without one. */
export function ErrorNotice({ error, ...props }) {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(error, t) : null;
  useAnnouncement(message);
  return (
    message && <Notice role="alert" tone="danger" icon={CircleAlert} message={message} {...props} />
  );
}
