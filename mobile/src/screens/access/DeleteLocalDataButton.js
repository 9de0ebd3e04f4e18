import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useLocalDataDeletion } from '../../hooks/access/useSessionEnd';

export function DeleteLocalDataButton() {
  const { t } = useTranslation();
  const deletion = useLocalDataDeletion();
  return (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        variant="danger"
        icon={Trash}
        label={t('profile.deleteData.label')}
        isBusy={deletion.isPending}
        onPress={deletion.confirmAction}
      />
    </>
  );
}
