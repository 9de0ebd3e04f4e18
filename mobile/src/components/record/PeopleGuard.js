import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../EmptyView';
import { PendingRecordScreen } from './PendingRecordScreen';
import { usePeople, useRecordStatus } from '../../hooks/record/useRecord';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/** Renders an editor once the record has loaded and contains at least one person. */
export function PeopleGuard({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLoaded } = useRecordStatus();
  const people = usePeople();
  if (!isLoaded) return <PendingRecordScreen />;
  if (people.length > 0) return children;
  return (
    <Screen header={<ScreenHeader navigationType="close" />}>
      <EmptyView
        icon={UserPlus}
        title={t('reminders.noPeople.title')}
        message={t('reminders.noPeople.message')}
        action={{
          label: t('reminders.noPeople.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Record' }),
        }}
      />
    </Screen>
  );
}
