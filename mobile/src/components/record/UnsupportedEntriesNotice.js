import { useTranslation } from 'react-i18next';

import { useRecordStore } from '../../hooks/record/useRecord';
import { UpdateNotice } from '../UpdateNotice';

/** Says that a newer app saved entries, possibly reminders, that this one cannot show. */
export function UnsupportedEntriesNotice() {
  const { t } = useTranslation();
  const count = useRecordStore((state) => state.entries.unsupported.size);
  return count > 0 && <UpdateNotice message={t('record.unsupported', { count })} />;
}
