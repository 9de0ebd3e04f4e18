import { useNavigation } from '@react-navigation/native';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '../../components/HomeTile';
import { useRecordStatus, useRecordStore } from '../../hooks/useRecord';

export function RecordTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isScheduleLoaded, error } = useRecordStatus();
  const personCount = useRecordStore((state) => state.entries.person.size);

  function getSubtitle() {
    if (error) return t('common.loadFailed');
    if (!isScheduleLoaded) return t('common.loading');
    return personCount > 0
      ? t('record.counts.person', { count: personCount })
      : t('record.getStarted');
  }

  return (
    <HomeTile
      icon={FolderHeart}
      tone="brand"
      title={t('record.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Record')}
    />
  );
}
