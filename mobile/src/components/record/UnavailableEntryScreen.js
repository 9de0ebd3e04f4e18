import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../EmptyView';
import { PendingRecordScreen } from './PendingRecordScreen';
import { useRecordStatus } from '../../hooks/record/useRecord';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/** The fallback for a screen whose entry is still loading, unreadable or deleted. */
export function UnavailableEntryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLoaded } = useRecordStatus();
  if (!isLoaded) return <PendingRecordScreen />;
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyView
        icon={Trash}
        tone="neutral"
        title={t('record.deleted.title')}
        message={t('record.deleted.message')}
        action={{
          label: t('record.deleted.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Record' }),
        }}
      />
    </Screen>
  );
}
