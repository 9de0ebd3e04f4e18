import { AppointmentEditorScreen } from './AppointmentEditorScreen';
import { ReminderEditorGuard } from './ReminderEditorGuard';
import { RemindersScreen } from './RemindersScreen';

const EDITOR_ROUTE_PROPS = {
  options: { animation: 'slide_from_bottom' },
  layout: ({ children }) => <ReminderEditorGuard>{children}</ReminderEditorGuard>,
};

export const REMINDER_ROUTES = [
  { name: 'Reminders', component: RemindersScreen },
  {
    name: 'AppointmentEditor',
    component: AppointmentEditorScreen,
    ...EDITOR_ROUTE_PROPS,
  },
];
