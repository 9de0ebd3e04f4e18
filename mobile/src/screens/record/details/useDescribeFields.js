import { useTranslation } from 'react-i18next';

import { describeFields } from '../../../domain/record/describeFields';
import { useRecordStore } from '../../../hooks/record/useRecord';
import { useFormatters } from '../../../hooks/useFormatters';

/** Returns a function that lists the fields of a value of `kind` in the user's language. */
export function useDescribeFields(kind) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const medicinesById = useRecordStore((state) => state.entries.medicine);
  return (value) => describeFields(kind, value, { t, formatDate, medicinesById });
}
