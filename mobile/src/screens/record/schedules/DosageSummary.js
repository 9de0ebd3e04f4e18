import { useSelector } from '@tanstack/react-form';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { useFormContext } from '../../../components/form/formContext';
import { Notice } from '../../../components/Notice';
import { listDosageErrors, toDosage } from '../../../domain/record/dosageForm';
import { summarizeDosage } from '../../../domain/record/summarizeDosage';
import { useTextContext } from '../../../hooks/record/useRecordViews';

/** States what the form will save, once its fields make a dosage. */
export function DosageSummary({ openedDosage }) {
  const context = useTextContext();
  const values = useSelector(useFormContext().store, (state) => state.values);
  if (listDosageErrors(values).length > 0) return null;
  const { title, lines } = summarizeDosage(toDosage(values), openedDosage, context);
  return <Notice icon={CalendarCheck} title={title} message={lines.join('\n')} />;
}
