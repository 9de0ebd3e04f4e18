import { useSelector } from '@tanstack/react-form';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useFormContext } from '../../../components/form/formContext';
import { Notice } from '../../../components/Notice';
import { listDosageErrors, toDosage } from '../../../domain/record/dosageForm';
import { findEqualMedicine } from '../../../domain/record/scheduleSaves';
import { describePreviousDose, summarizeDosage } from '../../../domain/record/summarizeDosage';
import { useTextContext } from '../../../hooks/record/useRecordViews';

// At the normal font size, a text of one character per this area takes a fifth of the window.
const WINDOW_AREA_PER_CHARACTER = 1400;

function useFitsFooter() {
  const { width, height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const maxLength = (width * height) / (WINDOW_AREA_PER_CHARACTER * fontScale ** 2);
  return (text) => !isKeyboardVisible && text.length <= maxLength;
}

/**
 * States what the form will save, once its fields make a dosage. The form has one in its footer and
 * one below its fields, which shows only if the text does not fit the footer.
 */
export function DosageSummary({ openedDosage, isInFooter = false }) {
  const context = useTextContext();
  const { t, formatters, entries, today } = context;
  const fitsFooter = useFitsFooter();
  const values = useSelector(useFormContext().store, (state) => state.values);
  const medicineId = values.medicineId ?? findEqualMedicine(entries, values)?.id;
  const previousDose = useMemo(
    () => medicineId && describePreviousDose(medicineId, { t, formatters, entries, today }),
    [medicineId, t, formatters, entries, today],
  );
  if (listDosageErrors(values).length > 0) return null;

  const dosage = toDosage(values);
  const { title, lines } = summarizeDosage(dosage, { openedDosage, previousDose }, context);
  const message = lines.join('\n');
  if (fitsFooter(title + message) !== isInFooter) return null;
  return <Notice icon={CalendarCheck} title={title} message={message} />;
}
