import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { ListRow } from '../ListRow';

/** Render it only while sync is enabled: no other phone sees the name otherwise. */
export function DeviceNameRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useStore(useServices().deviceName.store, (state) => state.name);
  return (
    <ListRow
      icon={Smartphone}
      tone="info"
      title={t('profile.deviceName.label')}
      subtitle={name}
      onPress={() => navigation.navigate('DeviceName')}
    />
  );
}
