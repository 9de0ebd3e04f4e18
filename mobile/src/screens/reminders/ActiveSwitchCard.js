import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { SwitchRow } from '../../components/Switch';

export function ActiveSwitchCard({ isActive, onChange }) {
  const { t } = useTranslation();
  return (
    <CardList>
      <SwitchRow
        title={t('reminders.fields.isActive')}
        subtitle={t('reminders.editor.privacy')}
        isOn={isActive}
        onChange={onChange}
      />
    </CardList>
  );
}
