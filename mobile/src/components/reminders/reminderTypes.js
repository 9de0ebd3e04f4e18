import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';

export const REMINDER_TYPES = {
  medication: { icon: Pill, tone: 'accent', routeName: 'MedicationReminderEditor' },
  planItem: { icon: Pill, tone: 'accent', routeName: 'PlanReminder' },
  vaccination: { icon: Syringe, tone: 'brand', routeName: 'AppointmentEditor' },
  checkup: { icon: Stethoscope, tone: 'info', routeName: 'AppointmentEditor' },
  visit: { icon: CalendarClock, tone: 'info', routeName: 'AppointmentEditor' },
};
