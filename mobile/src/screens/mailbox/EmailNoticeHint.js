import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';

/** Names the address that is told of a new statement, if there is one. */
export function EmailNoticeHint({ mailbox: { enabled, email, notifyOnStatement } }) {
  const { t } = useTranslation();
  if (!enabled || !email || !notifyOnStatement) return null;
  return (
    <Text variant="caption" textAlign="center">
      {t('mailbox.noticeHint', { email })}
    </Text>
  );
}
