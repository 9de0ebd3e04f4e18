import { useSelector } from '@tanstack/react-form';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useFormContext } from '../../../components/form/formContext';
import { Notice } from '../../../components/Notice';
import { toDosage } from '../../../domain/record/dosageForm';
import { listDosageErrors, scheduleFormSchema } from '../../../domain/record/dosageValidation';
import { findEqualMedicine } from '../../../domain/record/medicineNames';
import { describePreviousDose, summarizeDosage } from '../../../domain/record/summarizeDosage';
import { useTextContext } from '../../../hooks/record/useRecordViews';
import { useConfirmation } from '../../../hooks/useConfirmation';

// What the header, the button and a few fields need of the window's height.
const RESERVED_HEIGHT = 300;
// With this much of the remaining area for each character, the text covers about a third of it.
const AREA_PER_CHARACTER = 780;

function useMaxFooterLength() {
  const { width, height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const area = width * (height - keyboardHeight - RESERVED_HEIGHT);
  return area / (AREA_PER_CHARACTER * fontScale ** 2);
}

/** Returns what the form will save as `{ title, message, fitsFooter }`, or null while it is invalid. */
function useDosageSummary(openedDosage) {
  const context = useTextContext();
  const { t, formatters, entries, today } = context;
  const maxFooterLength = useMaxFooterLength();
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
  return { title, message, fitsFooter: title.length + message.length <= maxFooterLength };
}

const SummaryNotice = ({ summary: { title, message } }) => (
  <Notice icon={CalendarCheck} title={title} message={message} />
);

/** The summary below the fields, when it does not fit the footer. */
export function InlineSummary({ openedDosage }) {
  const summary = useDosageSummary(openedDosage);
  return summary && !summary.fitsFooter ? <SummaryNotice summary={summary} /> : null;
}

/** The summary above the submit button. One that does not fit there is confirmed in a sheet. */
export function SummaryFooter({ openedDosage, submitLabel, isBusy }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const requestConfirmation = useConfirmation();
  const summary = useDosageSummary(openedDosage);

  async function submitForm() {
    const isValid = scheduleFormSchema.safeParse(form.state.values).success;
    if (isValid && !summary.fitsFooter) {
      const isConfirmed = await requestConfirmation({
        title: t('medicines.summary.question'),
        message: `${summary.title}\n\n${summary.message}`,
        confirmLabel: t('medicines.summary.confirm'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
        variant: 'primary',
      });
      if (!isConfirmed) return;
    }
    await form.handleSubmit();
  }

  return (
    <>
      {summary?.fitsFooter && <SummaryNotice summary={summary} />}
      <form.SubmitButton label={submitLabel} isBusy={isBusy} onPress={submitForm} />
    </>
  );
}
