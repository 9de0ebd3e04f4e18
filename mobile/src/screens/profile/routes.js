import { AccountDeletedScreen } from './AccountDeletedScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ChangePinScreen } from './ChangePinScreen';
import { ConfirmAccountDeletionScreen } from './ConfirmAccountDeletionScreen';
import { ContractScreen } from './ContractScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DeviceNameScreen } from './DeviceNameScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SecurityScreen } from './SecurityScreen';

export const SETTINGS_ROUTES = [
  { name: 'Security', component: SecurityScreen },
  { name: 'ChangePin', component: ChangePinScreen },
  { name: 'Appearance', component: AppearanceScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  { name: 'DeviceName', component: DeviceNameScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'AccountDeleted', component: AccountDeletedScreen },
];

export const ACCOUNT_ROUTES = [
  { name: 'Contract', component: ContractScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'ConfirmAccountDeletion', component: ConfirmAccountDeletionScreen },
];
