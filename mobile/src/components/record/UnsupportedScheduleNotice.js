import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

export function UnsupportedScheduleNotice() {
  const { t } = useTranslation();
  return <Notice tone="warning" icon={CircleArrowUp} message={t('medicines.unsupported')} />;
}
