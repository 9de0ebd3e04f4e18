import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SettingsScreen({ title, subtitle, children }) {
  return (
    <Screen header={<ScreenHeader />}>
      <Headline title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}
