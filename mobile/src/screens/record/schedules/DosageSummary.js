import { useSelector } from '@tanstack/react-form';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo } from 'react';

import { useFormContext } from '../../../components/form/formContext';
import { Notice } from '../../../components/Notice';
import { listDosageErrors, toDosage } from '../../../domain/record/dosageForm';
import { findEqualMedicine } from '../../../domain/record/scheduleSaves';
import { describePreviousDose, summarizeDosage } from '../../../domain/record/summarizeDosage';
import { useTextContext } from '../../../hooks/record/useRecordViews';

/** States what the form will save, once its fields make a dosage. */
export function DosageSummary({ openedDosage }) {
  const context = useTextContext();
  const values = useSelector(useFormContext().store, (state) => state.values);
  const { t, formatters, entries, today } = context;
  const medicineId = values.medicineId ?? findEqualMedicine(entries, values)?.id;
  const previousDose = useMemo(
    () => medicineId && describePreviousDose(medicineId, { t, formatters, entries, today }),
    [medicineId, t, formatters, entries, today],
  );
  if (listDosageErrors(values).length > 0) return null;
  const { title, lines } = summarizeDosage(
    toDosage(values),
    { openedDosage, previousDose },
    context,
  );
  return <Notice icon={CalendarCheck} title={title} message={lines.join('\n')} />;
}
