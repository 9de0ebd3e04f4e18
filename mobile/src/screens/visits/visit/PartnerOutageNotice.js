import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

export function PartnerOutageNotice() {
  const { t } = useTranslation();
  const title = t('visits.outage.title');
  useAnnouncement(title);
  return (
    <Notice tone="warning" icon={CloudOff} title={title} message={t('visits.outage.message')} />
  );
}
