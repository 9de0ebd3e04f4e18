import { MedicationReminderEditorScreen } from './MedicationReminderEditorScreen';
import { PlanReminderScreen } from './PlanReminderScreen';
import { RemindersScreen } from './RemindersScreen';
import { VaccinationReminderEditorScreen } from './VaccinationReminderEditorScreen';

const EDITOR_OPTIONS = { animation: 'slide_from_bottom' };

export const REMINDER_ROUTES = [
  { name: 'Reminders', component: RemindersScreen },
  { name: 'PlanReminder', component: PlanReminderScreen },
  {
    name: 'MedicationReminderEditor',
    component: MedicationReminderEditorScreen,
    options: EDITOR_OPTIONS,
  },
  {
    name: 'VaccinationReminderEditor',
    component: VaccinationReminderEditorScreen,
    options: EDITOR_OPTIONS,
  },
];
