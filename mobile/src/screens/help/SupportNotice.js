import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useRecoveryActions } from '../../hooks/access/useRecoveryActions';

export function SupportNotice() {
  const { t } = useTranslation();
  const { supportAction } = useRecoveryActions();
  return (
    <Notice
      icon={Headset}
      title={t('help.faq.moreHelp')}
      message={t('help.faq.moreHelpHint')}
      actions={[supportAction]}
    />
  );
}
