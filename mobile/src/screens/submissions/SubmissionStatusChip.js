import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../components/StatusChip';

const CHIP_PROPS = {
  queued: { icon: Clock, tone: 'warning' },
  uploading: { icon: CloudUpload, tone: 'warning' },
  sent: { icon: Send, tone: 'info' },
  received: { icon: Check, tone: 'brand' },
  rejected: { icon: CircleAlert, tone: 'accent' },
};

export function SubmissionStatusChip({ status }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`submissions.statuses.${status}`)} {...CHIP_PROPS[status]} />;
}
