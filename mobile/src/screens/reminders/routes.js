import { AppointmentEditorScreen } from './AppointmentEditorScreen';
import { CareLogScreen } from './careLog/CareLogScreen';
import { IntakeEditorScreen } from './careLog/IntakeEditorScreen';
import { MedicineDayScreen } from './careLog/MedicineDayScreen';
import { TemperatureEditorScreen } from './careLog/TemperatureEditorScreen';
import { RemindersScreen } from './RemindersScreen';
import { StockEditorScreen } from './stock/StockEditorScreen';
import { StockScreen } from './stock/StockScreen';
import { PeopleGuard } from '../../components/record/PeopleGuard';

const EDITOR_OPTIONS = { animation: 'slide_from_bottom' };

export const REMINDER_ROUTES = [
  { name: 'Reminders', component: RemindersScreen },
  {
    name: 'AppointmentEditor',
    component: AppointmentEditorScreen,
    options: EDITOR_OPTIONS,
    layout: ({ children }) => <PeopleGuard>{children}</PeopleGuard>,
  },
  { name: 'CareLog', component: CareLogScreen },
  { name: 'MedicineDay', component: MedicineDayScreen },
  { name: 'Stock', component: StockScreen },
  { name: 'IntakeEditor', component: IntakeEditorScreen, options: EDITOR_OPTIONS },
  { name: 'TemperatureEditor', component: TemperatureEditorScreen, options: EDITOR_OPTIONS },
  { name: 'StockEditor', component: StockEditorScreen, options: EDITOR_OPTIONS },
];
