import { DocumentDetail } from './DocumentDetail';
import { MedicineDetail } from './MedicineDetail';
import { PlanDetail } from './PlanDetail';
import { VaccinationDetail } from './VaccinationDetail';
import { UnavailableEntryScreen } from '../../../components/record/UnavailableEntryScreen';
import { useLoadedEntry } from '../../../hooks/record/useRecord';

const DETAIL_COMPONENTS = {
  vaccination: VaccinationDetail,
  medicine: MedicineDetail,
  plan: PlanDetail,
  document: DocumentDetail,
};

export function EntryScreen({ route }) {
  const { kind, entryId } = route.params;
  const entry = useLoadedEntry(kind, entryId);
  const Detail = DETAIL_COMPONENTS[kind];
  return entry ? <Detail entry={entry} /> : <UnavailableEntryScreen />;
}
