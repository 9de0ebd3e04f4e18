import { Headline } from './Headline';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export function SettingsScreen({ title, subtitle, children }) {
  return (
    <Screen header={<ScreenHeader />}>
      <Headline title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}
