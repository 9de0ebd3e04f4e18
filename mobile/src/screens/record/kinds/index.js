import { documentView } from './documentView';
import { medicineView } from './medicineView';
import { planView } from './planView';
import { vaccinationView } from './vaccinationView';

/** The view of each kind that has a section in a person's record. */
export const KIND_VIEWS = {
  vaccination: vaccinationView,
  medicine: medicineView,
  plan: planView,
  document: documentView,
};
