import { ActivateScreen } from './ActivateScreen';
import { BiometricsOfferScreen } from './BiometricsOfferScreen';
import { ForgottenPinScreen } from './ForgottenPinScreen';
import { LetterScreen } from './LetterScreen';
import { PinSetupScreen } from './PinSetupScreen';
import { RegisterScreen } from './RegisterScreen';
import { RootedWarningScreen } from './RootedWarningScreen';
import { SignInScreen } from './SignInScreen';
import { UnlockScreen } from './UnlockScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const WELCOME_ROUTE = { name: 'Welcome', component: WelcomeScreen };
export const ROOTED_WARNING_ROUTE = { name: 'RootedWarning', component: RootedWarningScreen };
export const UNLOCK_ROUTE = { name: 'Unlock', component: UnlockScreen };
export const FORGOTTEN_PIN_ROUTE = { name: 'ForgottenPin', component: ForgottenPinScreen };

export const SIGN_IN_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'Register', component: RegisterScreen },
  { name: 'Letter', component: LetterScreen },
  { name: 'Activate', component: ActivateScreen },
];

export const PIN_SETUP_ROUTES = [
  { name: 'PinSetup', component: PinSetupScreen },
  { name: 'BiometricsOffer', component: BiometricsOfferScreen },
];
