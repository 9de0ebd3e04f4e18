import { VIEWER_SCREEN_OPTIONS } from '../components/media/FileViewer';
import { COST_ROUTES } from '../screens/costs/routes';
import { DataExportScreen } from '../screens/dataExport/DataExportScreen';
import { INVOICE_ROUTES } from '../screens/invoices/routes';
import { MAILBOX_ROUTES } from '../screens/mailbox/routes';
import { RECORD_ROUTES } from '../screens/record/routes';
import { REMINDER_ROUTES } from '../screens/reminders/routes';
import { SUBMISSION_ROUTES } from '../screens/submissions/routes';
import { SYNC_ROUTES } from '../screens/sync/routes';
import { ViewerScreen } from '../screens/viewer/ViewerScreen';
import { VISIT_ROUTES } from '../screens/visits/routes';

/** Stack screens that need only the PIN. */
export const LOCAL_ROUTES = [
  { name: 'Viewer', component: ViewerScreen, options: VIEWER_SCREEN_OPTIONS },
  { name: 'DataExport', component: DataExportScreen },
  ...RECORD_ROUTES,
  ...REMINDER_ROUTES,
];

/** Stack screens that need a session as well. */
export const SERVER_ROUTES = [
  ...INVOICE_ROUTES,
  ...SUBMISSION_ROUTES,
  ...MAILBOX_ROUTES,
  ...COST_ROUTES,
  ...VISIT_ROUTES,
  ...SYNC_ROUTES,
];
