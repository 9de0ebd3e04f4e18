import { FaqScreen } from './FaqScreen';
import { FaqTopicScreen } from './FaqTopicScreen';
import { SupportScreen } from './SupportScreen';

export const HELP_ROUTES = [
  { name: 'Faq', component: FaqScreen },
  { name: 'FaqTopic', component: FaqTopicScreen },
  { name: 'Support', component: SupportScreen },
];
