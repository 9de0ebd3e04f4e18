import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

/** Leads back to a details form that has unsaved `input`. */
export function UnsavedDetailsNotice({ input, onContinue }) {
  const { t } = useTranslation();
  if (Object.keys(input).length === 0) return null;
  return (
    <Notice
      tone="info"
      icon={PencilLine}
      title={t('record.draft.unfinished')}
      message={t('invoices.details.title')}
      actions={[{ label: t('common.continue'), onPress: onContinue }]}
    />
  );
}
