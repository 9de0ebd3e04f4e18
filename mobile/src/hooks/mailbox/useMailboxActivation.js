import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMailbox, useMailboxMutation } from './useMailbox';
import { hasEmailAddress } from '../../domain/mailbox/mailbox';
import { showToast } from '../toasts';
import { useServices } from '../useServices';

/** `activateMailbox` enables the loaded mailbox, or opens EmailForm if it has no address. */
export function useMailboxActivation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: mailbox } = useMailbox();
  const activation = useMailboxMutation(useServices().mailbox.updateMailbox, {
    onSuccess: () => showToast({ title: t('mailbox.activated') }),
  });

  function activateMailbox() {
    if (hasEmailAddress(mailbox)) activation.mutate({ enabled: true });
    else navigation.navigate('EmailForm', { isActivation: true });
  }

  return { activateMailbox, isActivating: activation.isPending };
}
