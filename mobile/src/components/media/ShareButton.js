import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { IconButton } from '../IconButton';

/** `baseName` names the shared file. It becomes part of a path, so it is never the user's text. */
export function ShareButton({ file, baseName }) {
  const { t } = useTranslation();
  const { media } = useServices();
  const share = useMutationWithErrorToast(() => media.shareFile(file, baseName));
  return (
    <IconButton
      icon={Share}
      label={t('media.share')}
      isBusy={share.isPending}
      onPress={share.mutate}
    />
  );
}
