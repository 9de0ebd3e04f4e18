import { LostKeyScreen } from './LostKeyScreen';
import { RestoreScreen } from './RestoreScreen';
import { SyncScreen } from './SyncScreen';
import { SyncSetupScreen } from './SyncSetupScreen';

export const SYNC_ROUTES = [
  { name: 'Sync', component: SyncScreen },
  { name: 'SyncSetup', component: SyncSetupScreen },
  { name: 'SyncRestore', component: RestoreScreen },
  { name: 'SyncLostKey', component: LostKeyScreen },
];
