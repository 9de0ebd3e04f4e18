import { FaqScreen, FaqTopicScreen } from './FaqScreen';
import { SupportScreen } from './SupportScreen';

export const HELP_ROUTES = [
  { name: 'Faq', component: FaqScreen },
  { name: 'FaqTopic', component: FaqTopicScreen },
  { name: 'Support', component: SupportScreen },
];
