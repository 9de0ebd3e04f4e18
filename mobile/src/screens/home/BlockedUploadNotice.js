import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useUnsentSubmissionCount } from '../../hooks/submissions/useSubmissions';
import { useSession } from '../../hooks/useSession';

/** Says which submissions wait on a phone without a session, and why. */
export function BlockedUploadNotice() {
  const { t } = useTranslation();
  const { isRooted, denialCode } = useSession();
  const count = useUnsentSubmissionCount();
  if (count === 0) return null;
  const reason = isRooted ? 'rooted' : (denialCode ?? 'signedOut');
  return (
    <Notice
      tone="danger"
      icon={CloudOff}
      title={t('auth.blockedUploads.title', { count })}
      message={t(`auth.blockedUploads.${reason}`)}
    />
  );
}
