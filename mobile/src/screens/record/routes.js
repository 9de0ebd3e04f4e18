import { CheckupEditorScreen } from './checkups/CheckupEditorScreen';
import { CheckupsScreen } from './checkups/CheckupsScreen';
import { EntryScreen } from './details/EntryScreen';
import { PersonEditorScreen } from './editors/PersonEditorScreen';
import { EntryListScreen } from './EntryListScreen';
import { KIND_VIEWS } from './kinds';
import { PersonScreen } from './PersonScreen';
import { ScheduleEditorScreen } from './schedules/ScheduleEditorScreen';
import { getEditorRouteName } from '../../hooks/record/useRecordNavigation';

const buildEditorRoute = (section, component) => ({
  name: getEditorRouteName(section),
  component,
  options: { animation: 'slide_from_bottom' },
});

export const RECORD_ROUTES = [
  { name: 'Person', component: PersonScreen },
  { name: 'EntryList', component: EntryListScreen },
  { name: 'Entry', component: EntryScreen },
  { name: 'Checkups', component: CheckupsScreen },
  buildEditorRoute('checkup', CheckupEditorScreen),
  buildEditorRoute('schedule', ScheduleEditorScreen),
  buildEditorRoute('person', PersonEditorScreen),
  ...Object.values(KIND_VIEWS)
    .flatMap(({ sections }) => Object.entries(sections))
    .map(([section, { Editor }]) => buildEditorRoute(section, Editor)),
];
