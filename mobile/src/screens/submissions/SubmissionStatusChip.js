import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Repeat from 'lucide-react-native/icons/repeat';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '../../components/StatusChip';

const CHIP_PROPS = {
  kept: { icon: Archive, tone: 'neutral' },
  otherPhone: { icon: Smartphone, tone: 'warning' },
  queued: { icon: Clock, tone: 'warning' },
  uploading: { icon: CloudUpload, tone: 'warning' },
  sent: { icon: Send, tone: 'info' },
  received: { icon: Check, tone: 'info' },
  rejected: { icon: CircleAlert, tone: 'accent' },
  resent: { icon: Repeat, tone: 'neutral' },
  reimbursed: { icon: Check, tone: 'brand' },
  reduced: { icon: CircleAlert, tone: 'warning' },
  refused: { icon: CircleAlert, tone: 'accent' },
  settled: { icon: CheckCheck, tone: 'brand' },
};

export function SubmissionStatusChip({ row: { state } }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`submissions.statuses.${state}`)} {...CHIP_PROPS[state]} />;
}
