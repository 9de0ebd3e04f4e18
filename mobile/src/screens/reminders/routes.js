import { AppointmentEditorScreen } from './AppointmentEditorScreen';
import { RemindersScreen } from './RemindersScreen';
import { PeopleGuard } from '../../components/record/PeopleGuard';

export const REMINDER_ROUTES = [
  { name: 'Reminders', component: RemindersScreen },
  {
    name: 'AppointmentEditor',
    component: AppointmentEditorScreen,
    options: { animation: 'slide_from_bottom' },
    layout: ({ children }) => <PeopleGuard>{children}</PeopleGuard>,
  },
];
