import { useTranslation } from 'react-i18next';

import { TextField } from '../form/TextField';

export function DoseField({ label }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      placeholder={t('record.hints.dose')}
      autoCapitalize="none"
      returnKeyType="done"
    />
  );
}
