import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useTranslation } from 'react-i18next';

import { useRecordStore } from '../../hooks/record/useRecord';
import { Notice } from '../Notice';

/** Says that a newer app saved entries, possibly reminders, that this one cannot show. */
export function UnsupportedEntriesNotice() {
  const { t } = useTranslation();
  const count = useRecordStore((state) => state.entries.unsupported.size);
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={CircleArrowUp}
      title={t('record.unsupported.title')}
      message={t('record.unsupported.message', { count })}
    />
  );
}
