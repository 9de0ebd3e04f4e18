import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

export function UpdateNotice({ message }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={CircleArrowUp}
      title={t('common.update.title')}
      message={message}
    />
  );
}

/** Reports a response's `unsupportedItemCount`, or renders nothing without such items. */
export function UnsupportedItemsNotice({ count }) {
  const { t } = useTranslation();
  return count > 0 && <UpdateNotice message={t('common.update.unsupportedItems', { count })} />;
}
