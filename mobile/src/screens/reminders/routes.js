import { MedicationReminderEditorScreen } from './MedicationReminderEditorScreen';
import { PlanReminderScreen } from './PlanReminderScreen';
import { ReminderEditorGate } from './ReminderEditorGate';
import { RemindersScreen } from './RemindersScreen';
import { VaccinationReminderEditorScreen } from './VaccinationReminderEditorScreen';

const EDITOR_PROPS = {
  options: { animation: 'slide_from_bottom' },
  layout: ({ children }) => <ReminderEditorGate>{children}</ReminderEditorGate>,
};

export const REMINDER_ROUTES = [
  { name: 'Reminders', component: RemindersScreen },
  { name: 'PlanReminder', component: PlanReminderScreen },
  {
    name: 'MedicationReminderEditor',
    component: MedicationReminderEditorScreen,
    ...EDITOR_PROPS,
  },
  {
    name: 'VaccinationReminderEditor',
    component: VaccinationReminderEditorScreen,
    ...EDITOR_PROPS,
  },
];
