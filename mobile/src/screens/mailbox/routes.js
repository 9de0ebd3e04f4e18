import { EmailFormScreen } from './EmailFormScreen';
import { EmailStatusScreen } from './EmailStatusScreen';
import { StatementScreen } from './StatementScreen';
import { StatementSearchScreen } from './StatementSearchScreen';

export const MAILBOX_ROUTES = [
  { name: 'Statement', component: StatementScreen },
  { name: 'StatementSearch', component: StatementSearchScreen, options: { animation: 'fade' } },
  { name: 'EmailForm', component: EmailFormScreen },
  { name: 'EmailStatus', component: EmailStatusScreen },
];
