import { useTranslation } from 'react-i18next';

import licenses from './licenses.json';
import { Headline } from '../../components/Headline';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function LicensesScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      header={<ScreenHeader />}
      listHeader={
        <Headline title={t('profile.legal.licenses')} subtitle={t('profile.legal.licensesHint')} />
      }
      data={licenses.packages}
      keyExtractor={({ name }) => name}
      renderItem={({ item: { name, license } }) => (
        <ListRow
          title={name}
          subtitle={license}
          onPress={() => navigation.navigate('License', { name })}
        />
      )}
    />
  );
}
