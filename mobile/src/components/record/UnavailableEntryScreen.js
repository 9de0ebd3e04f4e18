import { useNavigation, useRoute } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../EmptyView';
import { PendingRecordScreen } from './PendingRecordScreen';
import { getRedirectedIds, replaceFormerIds } from '../../domain/record/formerIds';
import { useAllEntries, useRecordStatus } from '../../hooks/record/useRecord';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/** Moves the route on to the person or medicine that its own was merged into, and says if it does. */
function useMergeRedirect() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const redirectedParams = replaceFormerIds(params, getRedirectedIds(useAllEntries()));
  const isRedirecting = !isEqual(redirectedParams, params);
  useEffect(() => {
    if (isRedirecting) navigation.setParams(redirectedParams);
  }, [isRedirecting, navigation, redirectedParams]);
  return isRedirecting;
}

/** The fallback for a screen whose entry is still loading, unreadable, merged or deleted. */
export function UnavailableEntryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLoaded } = useRecordStatus();
  const isRedirecting = useMergeRedirect();
  if (!isLoaded || isRedirecting) return <PendingRecordScreen />;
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
