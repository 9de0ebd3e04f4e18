import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';

export function SymptomsRow({ symptoms }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={NotebookPen}
      tone="info"
      title={t('visits.symptoms.label')}
      subtitle={symptoms}
    />
  );
}
