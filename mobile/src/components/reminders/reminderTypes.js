import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';

export const REMINDER_TYPES = {
  medication: { icon: Pill, tone: 'accent', routeName: 'MedicationReminderEditor' },
  planItem: { icon: Pill, tone: 'accent', routeName: 'PlanReminder' },
  vaccination: { icon: Syringe, tone: 'brand', routeName: 'VaccinationReminderEditor' },
};
