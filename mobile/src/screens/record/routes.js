import { EntryScreen } from './details/EntryScreen';
import { DoctorLetterEditorScreen, XrayEditorScreen } from './editors/DocumentEditorScreens';
import { MedicineEditorScreen } from './editors/MedicineEditorScreen';
import { PersonEditorScreen } from './editors/PersonEditorScreen';
import { PlanEditorScreen } from './editors/PlanEditorScreen';
import { PlanMedicineScreen } from './editors/PlanMedicineScreen';
import { VaccinationEditorScreen } from './editors/VaccinationEditorScreen';
import { EntryListScreen } from './EntryListScreen';
import { PersonScreen } from './PersonScreen';

const EDITOR_OPTIONS = { animation: 'slide_from_bottom' };

export const RECORD_ROUTES = [
  { name: 'Person', component: PersonScreen },
  { name: 'EntryList', component: EntryListScreen },
  { name: 'Entry', component: EntryScreen },
  { name: 'PersonEditor', component: PersonEditorScreen, options: EDITOR_OPTIONS },
  { name: 'VaccinationEditor', component: VaccinationEditorScreen, options: EDITOR_OPTIONS },
  { name: 'MedicineEditor', component: MedicineEditorScreen, options: EDITOR_OPTIONS },
  { name: 'PlanEditor', component: PlanEditorScreen, options: EDITOR_OPTIONS },
  { name: 'PlanMedicine', component: PlanMedicineScreen },
  { name: 'DoctorLetterEditor', component: DoctorLetterEditorScreen, options: EDITOR_OPTIONS },
  { name: 'XrayEditor', component: XrayEditorScreen, options: EDITOR_OPTIONS },
];
