import { useTranslation } from 'react-i18next';

import { useMailboxActivation } from './useMailboxActivation';
import { Button } from '../../components/Button';

export function ActivateButton() {
  const { t } = useTranslation();
  const { activateMailbox, isActivating } = useMailboxActivation();
  return <Button label={t('mailbox.activate')} isBusy={isActivating} onPress={activateMailbox} />;
}
