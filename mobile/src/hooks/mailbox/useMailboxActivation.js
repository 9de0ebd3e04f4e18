import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMailbox, useMailboxMutation } from './useMailbox';
import { showToast } from '../toasts';
import { useServices } from '../useServices';

/** `activateMailbox` switches the loaded mailbox on, and first asks for an address if it has none. */
export function useMailboxActivation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: mailbox } = useMailbox();
  const activation = useMailboxMutation(useServices().mailbox.updateMailbox, {
    onSuccess: () => showToast({ title: t('mailbox.activated') }),
  });

  function activateMailbox() {
    if (mailbox.email || mailbox.pendingEmail) activation.mutate({ enabled: true });
    else navigation.navigate('EmailForm', { isActivation: true });
  }

  return { activateMailbox, isActivating: activation.isPending };
}
