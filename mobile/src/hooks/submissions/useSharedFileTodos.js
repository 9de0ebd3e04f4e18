import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../useServices';

export function useSharedFileTodos() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useStore(
    useServices().sharedFiles.store,
    (state) => state.sharedFiles.filter(({ error }) => !error).length,
  );
  if (count === 0) return [];
  return [
    {
      id: 'sharedFiles',
      icon: FileInput,
      tone: 'info',
      title: t('sharedFiles.todo', { count }),
      subtitle: t('sharedFiles.todoHint'),
      onPress: () => navigation.navigate('SharedFiles'),
    },
  ];
}
