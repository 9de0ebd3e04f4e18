import { BeihilfeClaimScreen } from './BeihilfeClaimScreen';
import { BeihilfeScreen } from './BeihilfeScreen';
import { BeihilfeSettingsScreen } from './BeihilfeSettingsScreen';
import { CostInvoicesScreen } from './CostInvoicesScreen';
import { CostsScreen } from './CostsScreen';
import { InsurerPaymentScreen } from './InsurerPaymentScreen';
import { PaperClaimScreen } from './PaperClaimScreen';
import { SendOrKeepScreen } from './SendOrKeepScreen';

export const COST_ROUTES = [
  { name: 'Costs', component: CostsScreen },
  { name: 'CostInvoices', component: CostInvoicesScreen },
  { name: 'SendOrKeep', component: SendOrKeepScreen },
  { name: 'InsurerPayment', component: InsurerPaymentScreen },
  { name: 'PaperClaim', component: PaperClaimScreen },
  { name: 'Beihilfe', component: BeihilfeScreen },
  { name: 'BeihilfeClaim', component: BeihilfeClaimScreen },
  { name: 'BeihilfeSettings', component: BeihilfeSettingsScreen },
];
