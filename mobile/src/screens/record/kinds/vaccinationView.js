import Syringe from 'lucide-react-native/icons/syringe';

import { listDueDates } from '../../../domain/record/vaccinations';
import { joinLabels } from '../../../utils/joinLabels';
import { VaccinationDetail } from '../details/VaccinationDetail';
import { VaccinationEditorScreen } from '../editors/VaccinationEditorScreen';
import { VaccinationList } from '../vaccinations/VaccinationList';

function summarizeEntries(vaccinations, { t, formatters, today }) {
  const dueDates = listDueDates(vaccinations, today);
  if (dueDates.length === 0) {
    return t('record.latest', { date: formatters.formatShortDate(vaccinations[0].value.date) });
  }
  const [{ status, nextDue }] = dueDates;
  const count = dueDates.filter((dueDate) => dueDate.status === status).length;
  if (status === 'overdue') return t('record.due.overdueCount', { count });
  if (status === 'dueToday') return t('record.due.dueToday');
  return status === 'dueSoon'
    ? t('record.due.onDate', { date: formatters.formatShortDate(nextDue) })
    : t('record.due.dueLater', { month: formatters.formatMonth(nextDue) });
}

/** @type {import('../../../hooks/record/useRecordViews').KindView} */
export const vaccinationView = {
  sections: { vaccination: { icon: Syringe, tone: 'brand', Editor: VaccinationEditorScreen } },
  describeRow: ({ vaccine, date, dose }, { formatters }) => ({
    title: vaccine,
    subtitle: joinLabels(formatters.formatDate(date), dose),
  }),
  summarizeEntries,
  Detail: VaccinationDetail,
  List: VaccinationList,
};
