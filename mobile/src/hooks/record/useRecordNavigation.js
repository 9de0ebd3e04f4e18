import { useNavigation } from '@react-navigation/native';

import { getSection } from '../../domain/record/sections';

const EDITOR_ROUTE_NAMES = {
  person: 'PersonEditor',
  vaccination: 'VaccinationEditor',
  medicine: 'MedicineEditor',
  plan: 'PlanEditor',
  doctorLetter: 'DoctorLetterEditor',
  xray: 'XrayEditor',
};

export function useRecordNavigation() {
  const { navigate, popTo, push } = useNavigation();

  function openEntry({ kind, id }) {
    if (kind === 'person') push('Person', { personId: id });
    else if (kind === 'reminder') navigate('Reminders');
    else push('Entry', { kind, entryId: id });
  }

  return {
    openEntry,
    openEditor: (entry) => navigate(EDITOR_ROUTE_NAMES[getSection(entry)], { entryId: entry.id }),
    openNewEditor: (section, params) => navigate(EDITOR_ROUTE_NAMES[section], params),
    returnMedicineToPlan: (chosenMedicineId) =>
      popTo('PlanEditor', { chosenMedicineId }, { merge: true }),
  };
}
