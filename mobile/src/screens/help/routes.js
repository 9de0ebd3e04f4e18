import { FaqScreen } from './FaqScreen';
import { FaqTopicScreen } from './FaqTopicScreen';
import { LegalScreen } from './LegalScreen';
import { LicenseScreen } from './LicenseScreen';
import { LicensesScreen } from './LicensesScreen';
import { SupportScreen } from './SupportScreen';

export const HELP_ROUTES = [
  { name: 'Faq', component: FaqScreen },
  { name: 'FaqTopic', component: FaqTopicScreen },
  { name: 'Support', component: SupportScreen },
  { name: 'Legal', component: LegalScreen },
  { name: 'Licenses', component: LicensesScreen },
  { name: 'License', component: LicenseScreen },
];
