import Pill from 'lucide-react-native/icons/pill';

import { getMedicineAppearance } from '../../../components/record/medicineAppearance';
import { describeMedication, getMedication } from '../../../domain/record/medication';
import { abbreviateNames, getEntryName } from '../../../domain/record/sections';
import { joinLabels } from '../../../utils/joinLabels';
import { MedicineDetail } from '../details/MedicineDetail';
import { MedicineEditorScreen } from '../editors/MedicineEditorScreen';

/** Names only the current medicines, because the row does not show which have ended. */
function summarizeEntries(medicines, { t, entries, today }) {
  const currentMedicines = medicines.filter(
    (medicine) => getMedication(entries, medicine, today).isCurrent,
  );
  return abbreviateNames(currentMedicines.map(getEntryName)) || t('record.noneCurrent');
}

/** @type {import('../../../hooks/record/useRecordViews').KindView} */
export const medicineView = {
  sections: { medicine: { icon: Pill, tone: 'accent', Editor: MedicineEditorScreen } },
  getAppearance: getMedicineAppearance,
  describeRow: ({ name, strength, form }) => ({
    title: name,
    subtitle: joinLabels(strength, form),
  }),
  describeNote: describeMedication,
  summarizeEntries,
  Detail: MedicineDetail,
};
