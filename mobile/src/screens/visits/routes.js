import { BookingNavigator } from './booking/BookingNavigator';
import { PastVisitsScreen } from './PastVisitsScreen';
import { DeliveryScreen } from './prescriptions/DeliveryScreen';
import { PharmacyPickerScreen } from './prescriptions/PharmacyPickerScreen';
import { PrescriptionScreen } from './prescriptions/PrescriptionScreen';
import { PrescriptionsScreen } from './prescriptions/PrescriptionsScreen';
import { VisitScreen } from './visit/VisitScreen';

export const VISIT_ROUTES = [
  { name: 'BookVisit', component: BookingNavigator, options: { animation: 'slide_from_bottom' } },
  { name: 'Visit', component: VisitScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'PastVisits', component: PastVisitsScreen },
  { name: 'Prescriptions', component: PrescriptionsScreen },
  { name: 'Prescription', component: PrescriptionScreen },
  { name: 'PharmacyPicker', component: PharmacyPickerScreen },
  { name: 'Delivery', component: DeliveryScreen },
];
