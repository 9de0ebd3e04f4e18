import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { getPatientTextOptions } from '../../../domain/visits/visits';

export function SymptomsRow({ visit: { patient, symptoms } }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={NotebookPen}
      tone="info"
      title={t('visits.symptoms.label', getPatientTextOptions(patient))}
      subtitle={symptoms}
    />
  );
}
