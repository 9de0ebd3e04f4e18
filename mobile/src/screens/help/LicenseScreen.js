import licenses from './licenses.json';
import { SettingsScreen } from '../../components/SettingsScreen';
import { Text } from '../../components/Text';

export function LicenseScreen({ route }) {
  const { name, license, paragraphIndexes } = licenses.packages.find(
    (candidate) => candidate.name === route.params.name,
  );
  return (
    <SettingsScreen title={name} subtitle={license}>
      <Text variant="caption" color="$text">
        {paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n')}
      </Text>
    </SettingsScreen>
  );
}
