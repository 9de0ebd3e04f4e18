import Pill from 'lucide-react-native/icons/pill';

import { getMedicineAppearance } from '../../../components/record/medicineAppearance';
import { describeMedication } from '../../../domain/record/medication';
import { abbreviateNames, getEntryName } from '../../../domain/record/sections';
import { joinLabels } from '../../../utils/joinLabels';
import { MedicineDetail } from '../details/MedicineDetail';
import { MedicineEditorScreen } from '../editors/MedicineEditorScreen';

/** @type {import('../../../hooks/record/useRecordViews').KindView} */
export const medicineView = {
  sections: { medicine: { icon: Pill, tone: 'accent', Editor: MedicineEditorScreen } },
  getAppearance: getMedicineAppearance,
  describeRow: ({ name, strength, form }) => ({
    title: name,
    subtitle: joinLabels(strength, form),
  }),
  describeNote: describeMedication,
  summarizeEntries: (medicines) => abbreviateNames(medicines.map(getEntryName)),
  Detail: MedicineDetail,
};
