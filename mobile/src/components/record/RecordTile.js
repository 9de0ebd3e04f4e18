import { useNavigation } from '@react-navigation/native';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import { useTranslation } from 'react-i18next';

import { useRecordStatus, useRecordStore } from '../../hooks/record/useRecord';
import { HomeTile } from '../HomeTile';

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
